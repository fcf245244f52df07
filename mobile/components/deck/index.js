export { default as Deck } from './Deck';
