export { default as CompassCard } from './CompassCard';
export { default as DirectionsMap } from './DirectionsMap';
export { default as DirectionsSummary } from './DirectionsSummary';
