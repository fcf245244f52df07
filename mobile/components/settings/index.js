export { default as BrowseRadiusSheet } from './BrowseRadiusSheet';
export { default as DisplaySettings } from './DisplaySettings';
export { default as NeighborhoodSettings } from './NeighborhoodSettings';
