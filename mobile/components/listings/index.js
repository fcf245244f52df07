export { default as CheckInSheet } from './CheckInSheet';
export { default as MyListingsSection } from './MyListingsSection';
export { default as OwnListingRow } from './OwnListingRow';
export { default as SavedSection } from './SavedSection';
