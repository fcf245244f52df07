export { default as ChatRow } from './ChatRow';
export { default as ListingPickerSheet } from './ListingPickerSheet';
export { default as MessageList } from './MessageList';
export { default as ThreadFooter } from './ThreadFooter';
export { default as ThreadMenu } from './ThreadMenu';
export { default as ThreadSkeleton } from './ThreadSkeleton';
export { default as ThreadTitle } from './ThreadTitle';
