export { default as CheckInSheet } from './CheckInSheet';
export { default as ListingComposer } from './ListingComposer';
export { default as ListingDetail } from './ListingDetail';
export { default as MyListingsSection } from './MyListingsSection';
export { default as OwnListingRow } from './OwnListingRow';
export { default as SavedSection } from './SavedSection';
