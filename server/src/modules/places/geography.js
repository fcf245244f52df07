import { getBearingDegrees, getDistanceM } from '@stoopside/domain/geo';
import { getBrowseArea } from '../profiles/browseArea.js';

/** Returns the area that a query of areaQuerySchema names, with its defaults applied. */
export function getQueryArea(viewer, { lat, lng, radiusM = viewer.browseRadiusM }) {
  return lat === undefined ? { ...getBrowseArea(viewer), radiusM } : { lat, lng, radiusM };
}

export function getStraightLineDirections(origin, destination) {
  return {
    distanceM: Math.round(getDistanceM(origin, destination)),
    bearingDegrees: Math.round(getBearingDegrees(origin, destination)) % 360,
  };
}
