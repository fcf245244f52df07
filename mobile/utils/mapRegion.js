// A region is `{ lat, lng, latDelta, lngDelta }`: a map's center, and its height and width in degrees.
// An area is `{ lat, lng, radiusM }`: the circle that the server is asked for.
import { getBoundingBox, getDistanceM } from '@stoopside/domain/geo';
import { MAX_AREA_RADIUS_M } from '@stoopside/domain/schemas/areas';

const FIT_SCALE = 1.6;
const FIT_MARGIN_DEGREES = 0.001;
const AREA_STEPS_PER_DEGREE = 200;
const AREA_RADIUS_STEP_M = 2000;
const MAX_AREA_OFFSET_M = 500;

export const getHomeCoordinates = (profile) => ({ lat: profile.homeLat, lng: profile.homeLng });

/** Returns the region that shows `radiusM` around `center`. */
export function createRegion(center, radiusM) {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(center, radiusM);
  return { lat: center.lat, lng: center.lng, latDelta: maxLat - minLat, lngDelta: maxLng - minLng };
}

function fitAxis(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return [(min + max) / 2, Math.min(90, (max - min) * FIT_SCALE + FIT_MARGIN_DEGREES)];
}

/** Returns the region that shows all of `points` with a margin. */
export function fitRegion(points) {
  const [lat, latDelta] = fitAxis(points.map((point) => point.lat));
  const [lng, lngDelta] = fitAxis(points.map((point) => point.lng));
  return { lat, lng, latDelta, lngDelta };
}

/** Returns how far from the center of its load area a point of `region` can be. */
export function getCoverageRadiusM({ lat, lng, latDelta = 0, lngDelta = 0 }) {
  const corner = { lat: lat + latDelta / 2, lng: lng + lngDelta / 2 };
  return getDistanceM({ lat, lng }, corner) + MAX_AREA_OFFSET_M;
}

const snapDegrees = (degrees) =>
  Math.round(degrees * AREA_STEPS_PER_DEGREE) / AREA_STEPS_PER_DEGREE;

/**
 * Returns the area to load for a region or a point. It changes in steps, so a small pan sends no
 * request, and near home it is always the browse area, which the offline cache then holds.
 */
export function getLoadArea(profile, region) {
  const home = getHomeCoordinates(profile);
  const center =
    getDistanceM(home, region) <= MAX_AREA_OFFSET_M
      ? home
      : { lat: snapDegrees(region.lat), lng: snapDegrees(region.lng) };
  const coverageRadiusM = getCoverageRadiusM(region);
  const radiusM =
    coverageRadiusM <= profile.browseRadiusM
      ? profile.browseRadiusM
      : Math.ceil(coverageRadiusM / AREA_RADIUS_STEP_M) * AREA_RADIUS_STEP_M;
  return { ...center, radiusM: Math.min(radiusM, MAX_AREA_RADIUS_M) };
}

/** Returns `items` nearest first, each with its `distanceM` from `origin`. */
export function sortByDistance(items, origin) {
  return items
    .map((item) => ({ ...item, distanceM: getDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}
