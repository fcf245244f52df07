export { default as EmptyFeed } from './EmptyFeed';
export { default as FeedFilters } from './FeedFilters';
export { default as HomeTitle } from './HomeTitle';
export { default as QueuedListings } from './QueuedListings';
