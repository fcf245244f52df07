export { default as ListingMatchesSection } from './ListingMatchesSection';
export { default as MatchHint } from './MatchHint';
export { default as SwapSuggestionCard } from './SwapSuggestionCard';
