export { default as EventFlyer } from './EventFlyer';
export { default as EventForm } from './EventForm';
export { default as EventRow } from './EventRow';
export { default as EventsTab } from './EventsTab';
