export { default as NotificationBell } from './NotificationBell';
export { default as NotificationRow } from './NotificationRow';
export { default as NotificationSettings } from './NotificationSettings';
