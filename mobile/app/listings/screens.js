import MyListingsScreen from './MyListingsScreen';
import SavedScreen from './SavedScreen';

export const LISTING_SCREENS = [
  { name: 'Saved', component: SavedScreen, path: 'saved' },
  { name: 'MyListings', component: MyListingsScreen, path: 'my-listings' },
];
