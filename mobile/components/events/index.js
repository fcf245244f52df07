export { default as EventFlyer } from './EventFlyer';
export { default as EventForm } from './EventForm';
export { default as EventsTab } from './EventsTab';
