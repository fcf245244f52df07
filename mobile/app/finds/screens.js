import { COMPOSER_OPTIONS } from '../screenOptions';
import ComposeFindScreen from './ComposeFindScreen';
import DirectionsScreen from './DirectionsScreen';
import FindDetailScreen from './FindDetailScreen';
import PlaceDetailScreen from './PlaceDetailScreen';

export const FIND_SCREENS = [
  {
    name: 'ComposeFind',
    component: ComposeFindScreen,
    path: 'corner',
    options: COMPOSER_OPTIONS,
  },
  { name: 'Directions', component: DirectionsScreen },
  { name: 'FindDetail', component: FindDetailScreen, path: 'finds/:findId' },
  { name: 'PlaceDetail', component: PlaceDetailScreen, path: 'places/:placeId' },
];
