export { default as ProfileCard } from './ProfileCard';
export { default as SharedInterestBadge } from './SharedInterestBadge';
export { default as SimilarProfileRow } from './SimilarProfileRow';
