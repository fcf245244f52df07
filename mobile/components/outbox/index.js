export { default as OutboxCard } from './OutboxCard';
