const EARTH_RADIUS_M = 6_371_000;
const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;
const PRIVACY_CELL_SIZE_M = 400;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Returns the haversine distance between two `{ lat, lng }` points. */
export function getDistanceM(from, to) {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing, clockwise from north, in [0, 360). */
export function getBearingDegrees(from, to) {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lngDelta = toRadians(to.lng - from.lng);
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** Uses a flat projection, which is accurate over a few kilometers. */
export function offsetCoordinates({ lat, lng }, { northM = 0, eastM = 0 }) {
  return {
    lat: lat + northM / METERS_PER_DEGREE,
    lng: lng + eastM / (METERS_PER_DEGREE * Math.cos(toRadians(lat))),
  };
}

/** Returns a box around the circle. Near the antimeridian, `minLng` or `maxLng` passes ±180. */
export function getBoundingBox({ lat, lng }, radiusM) {
  const latDelta = radiusM / METERS_PER_DEGREE;
  const poleSideLat = Math.min(89, Math.abs(lat) + latDelta);
  const lngDelta = latDelta / Math.cos(toRadians(poleSideLat));
  return {
    minLat: Math.max(-90, lat - latDelta),
    maxLat: Math.min(90, lat + latDelta),
    minLng: lng - lngDelta,
    maxLng: lng + lngDelta,
  };
}

function getIntervalCenter(value, { min, span, intervalCount }) {
  const intervalSize = span / intervalCount;
  const index = Math.min(intervalCount - 1, Math.floor((value - min) / intervalSize));
  return min + (index + 0.5) * intervalSize;
}

/**
 * Returns the center of the fixed grid cell, about 400 m wide, that contains the point.
 * Every distance that another member can observe is measured to this center.
 */
export function getPrivacyCellCenter(coordinates) {
  const rowCount = Math.round((180 * METERS_PER_DEGREE) / PRIVACY_CELL_SIZE_M);
  const lat = getIntervalCenter(coordinates.lat, { min: -90, span: 180, intervalCount: rowCount });
  const columnCount = Math.ceil(2 * rowCount * Math.cos(toRadians(lat)));
  const lng = getIntervalCenter(coordinates.lng, {
    min: -180,
    span: 360,
    intervalCount: columnCount,
  });
  return { lat, lng };
}
