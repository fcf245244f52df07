import NotificationsScreen from './NotificationsScreen';

export const CHAT_SCREENS = [
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
];
