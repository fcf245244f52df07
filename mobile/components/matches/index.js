export { default as SwapSuggestionCard } from './SwapSuggestionCard';
