export { default as ContactCard } from './ContactCard';
export { default as FaqItem } from './FaqItem';
export { default as PolicyView } from './PolicyView';
export { default as RulesRow } from './RulesRow';
