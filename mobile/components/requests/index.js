export { default as RequestSheet } from './RequestSheet';
