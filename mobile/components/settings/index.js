export { default as BrowseRadiusSheet } from './BrowseRadiusSheet';
