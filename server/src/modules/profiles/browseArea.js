import { ApiError } from '../../errors.js';

export function assertHasHome(viewer) {
  if (viewer.homeLat === null) {
    throw new ApiError(409, 'home_required');
  }
}

/** Returns the viewer's "nearby" as an area `{ lat, lng, radiusM }`. */
export function getBrowseArea(viewer) {
  assertHasHome(viewer);
  return { lat: viewer.homeLat, lng: viewer.homeLng, radiusM: viewer.browseRadiusM };
}
