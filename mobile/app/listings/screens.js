import { COMPOSER_OPTIONS } from '../screenOptions';
import ComposeListingScreen from './ComposeListingScreen';
import ListingDetailScreen from './ListingDetailScreen';
import MyListingsScreen from './MyListingsScreen';
import SavedScreen from './SavedScreen';

export const LISTING_SCREENS = [
  { name: 'ListingDetail', component: ListingDetailScreen, path: 'listings/:listingId' },
  {
    name: 'ComposeListing',
    component: ComposeListingScreen,
    path: 'compose-listing',
    options: COMPOSER_OPTIONS,
  },
  { name: 'Saved', component: SavedScreen, path: 'saved' },
  { name: 'MyListings', component: MyListingsScreen, path: 'my-listings' },
];
