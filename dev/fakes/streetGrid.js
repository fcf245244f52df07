// A simplified Prospect Heights, which the preview's map draws and on which the seed puts its pins.
// A grid point is `{ column, row }`, counted in blocks from Dean St & Carlton Ave.
import { offsetCoordinates } from '@stoopside/domain/geo';

export const GRID_ORIGIN = { lat: 40.6806, lng: -73.9713 };
export const GRID_ROTATION_DEGREES = 14;
export const BLOCK_WIDTH_M = 290;
export const BLOCK_HEIGHT_M = 82;

// From north to south, and from west to east.
const STREETS = [
  'DeKalb Ave',
  'Lafayette Ave',
  'Greene Ave',
  'Gates Ave',
  'Hanson Pl',
  'Fulton St',
  'Lefferts Pl',
  'Atlantic Ave',
  'Pacific St',
  'Dean St',
  'Bergen St',
  'St Marks Ave',
  'Prospect Pl',
  'Park Pl',
  'Sterling Pl',
  'St Johns Pl',
  'Lincoln Pl',
  'Eastern Pkwy',
];
const AVENUES = [
  '4th Ave',
  '5th Ave',
  '6th Ave',
  'Carlton Ave',
  'Vanderbilt Ave',
  'Underhill Ave',
  'Washington Ave',
  'Classon Ave',
];
const ORIGIN_STREET_INDEX = STREETS.indexOf('Dean St');
const ORIGIN_AVENUE_INDEX = AVENUES.indexOf('Carlton Ave');

const ROTATION_SIN = Math.sin((GRID_ROTATION_DEGREES * Math.PI) / 180);
const ROTATION_COS = Math.cos((GRID_ROTATION_DEGREES * Math.PI) / 180);
const ONE_METER_NORTHEAST = offsetCoordinates(GRID_ORIGIN, { northM: 1, eastM: 1 });

export const LAT_PER_METER = ONE_METER_NORTHEAST.lat - GRID_ORIGIN.lat;
export const LNG_PER_METER = ONE_METER_NORTHEAST.lng - GRID_ORIGIN.lng;

export const getStreetName = (row) => STREETS[ORIGIN_STREET_INDEX + row];
export const getAvenueName = (column) => AVENUES[ORIGIN_AVENUE_INDEX + column];

export function toGridPoint({ lat, lng }) {
  const eastM = (lng - GRID_ORIGIN.lng) / LNG_PER_METER;
  const southM = (GRID_ORIGIN.lat - lat) / LAT_PER_METER;
  return {
    column: (eastM * ROTATION_COS + southM * ROTATION_SIN) / BLOCK_WIDTH_M,
    row: (southM * ROTATION_COS - eastM * ROTATION_SIN) / BLOCK_HEIGHT_M,
  };
}

export function fromGridPoint({ column, row }) {
  const alongStreetM = column * BLOCK_WIDTH_M;
  const alongAvenueM = row * BLOCK_HEIGHT_M;
  return offsetCoordinates(GRID_ORIGIN, {
    eastM: alongStreetM * ROTATION_COS - alongAvenueM * ROTATION_SIN,
    northM: -(alongStreetM * ROTATION_SIN + alongAvenueM * ROTATION_COS),
  });
}

/** Returns the nearest intersection, such as "Dean St & Carlton Ave"; '' outside the neighborhood. */
export function getCornerLabel(coordinates) {
  const { column, row } = toGridPoint(coordinates);
  const street = getStreetName(Math.round(row));
  const avenue = getAvenueName(Math.round(column));
  return street && avenue ? `${street} & ${avenue}` : '';
}
