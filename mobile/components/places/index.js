export { default as PlaceDetail } from './PlaceDetail';
export { default as PlacesTab } from './PlacesTab';
