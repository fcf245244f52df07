import { GRID_ORIGIN, LAT_PER_METER, LNG_PER_METER } from '../../fakes/streetGrid';

const MAX_LAT_DELTA = 1;
const NEIGHBORHOOD_REGION = { ...GRID_ORIGIN, latDelta: 0.004, lngDelta: 0.004 };

/** Fits `requestedRegion` into a view of `size` less its `padding`, as the phone's map does. */
export function createViewport(requestedRegion, size, { top = 0, bottom = 0 } = {}) {
  // Only one neighborhood is drawn, so it stands in for a view of the whole country.
  const region = requestedRegion.latDelta > MAX_LAT_DELTA ? NEIGHBORHOOD_REGION : requestedRegion;
  const innerHeight = Math.max(100, size.height - top - bottom);
  const center = { x: size.width / 2, y: top + innerHeight / 2 };
  const pixelsPerMeter = Math.min(
    size.width / (region.lngDelta / LNG_PER_METER),
    innerHeight / (region.latDelta / LAT_PER_METER),
  );
  const latPerPixel = LAT_PER_METER / pixelsPerMeter;
  const lngPerPixel = LNG_PER_METER / pixelsPerMeter;

  return {
    size,
    center,
    pixelsPerMeter,
    region: { ...region, latDelta: innerHeight * latPerPixel, lngDelta: size.width * lngPerPixel },
    toPixel: ({ lat, lng }) => ({
      x: center.x + (lng - region.lng) / lngPerPixel,
      y: center.y - (lat - region.lat) / latPerPixel,
    }),
    toCoordinates: ({ x, y }) => ({
      lat: region.lat - (y - center.y) * latPerPixel,
      lng: region.lng + (x - center.x) * lngPerPixel,
    }),
  };
}
