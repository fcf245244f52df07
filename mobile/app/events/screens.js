import { COMPOSER_OPTIONS } from '../screenOptions';
import ComposeEventScreen from './ComposeEventScreen';
import EditEventScreen from './EditEventScreen';
import EventAttendeesScreen from './EventAttendeesScreen';
import EventDetailScreen from './EventDetailScreen';

export const EVENT_SCREENS = [
  { name: 'EventDetail', component: EventDetailScreen, path: 'events/:eventId' },
  { name: 'EventAttendees', component: EventAttendeesScreen },
  { name: 'ComposeEvent', component: ComposeEventScreen, options: COMPOSER_OPTIONS },
  { name: 'EditEvent', component: EditEventScreen, options: COMPOSER_OPTIONS },
];
