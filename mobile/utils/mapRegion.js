// A region is `{ lat, lng, latDelta, lngDelta }`: a map's center, and its height and width in degrees.
import { getBoundingBox } from '@stoopside/domain/geo';

/** Returns the region that shows `radiusM` around `center`. */
export function createRegion(center, radiusM) {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(center, radiusM);
  return { lat: center.lat, lng: center.lng, latDelta: maxLat - minLat, lngDelta: maxLng - minLng };
}
