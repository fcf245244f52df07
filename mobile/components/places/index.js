export { default as PlaceDetail } from './PlaceDetail';
export { default as PlaceRow } from './PlaceRow';
export { default as PlacesTab } from './PlacesTab';
