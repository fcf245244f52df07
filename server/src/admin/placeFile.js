import { PLACE_TYPES } from '@stoopside/domain/places';
import { createTextSchema, descriptionSchema } from '@stoopside/domain/schemas/common';
import * as z from 'zod';
import { normalizeName, parseCsvTable } from './csvTable.js';
import { parseGeoJsonRows } from './geoJsonRows.js';
import {
  latCellSchema,
  lngCellSchema,
  nonZeroCoordinatesCheck,
  validateRows,
} from './importRows.js';

const MAX_NAME_LENGTH = 200;
const OPENSTREETMAP_ID = /^(node|way|relation)\/\d{1,20}$/;

const PROPERTY_COLUMNS = [
  { name: 'name', aliases: ['place name', 'title'], isRequired: true },
  { name: 'type', aliases: ['place type', 'category', 'amenity', 'garden:type'], isRequired: true },
  { name: 'notes', aliases: ['description', 'note'] },
  { name: 'id' },
  { name: 'amenity' },
  { name: 'gardenType' },
  { name: 'openingHours' },
];
const COORDINATE_COLUMNS = [
  { name: 'lat', aliases: ['latitude'], isRequired: true },
  { name: 'lng', aliases: ['longitude', 'lon', 'long'], isRequired: true },
];

const TYPE_BY_AMENITY = new Map([
  ['public_bookcase', 'free_library'],
  ['give_box', 'shelf'],
  ['food_sharing', 'fridge'],
  ['freeshop', 'free_store'],
]);
// Each is also accepted as a `type`, and names an OpenStreetMap feature that has no name.
const LABEL_BY_TYPE = {
  garden: 'Community garden',
  fridge: 'Community fridge',
  free_library: 'Free library',
  free_store: 'Free store',
  shelf: 'Sidewalk shelf',
};
const TYPE_BY_SPELLING = new Map(
  PLACE_TYPES.flatMap((type) => [
    [normalizeName(type), type],
    [normalizeName(LABEL_BY_TYPE[type]), type],
  ]),
);

// The name is part of the import key, so names that look the same must be stored the same.
const normalizeText = (text) => text.normalize().replace(/\s+/g, ' ');

const placeRowSchema = z
  .object({
    name: createTextSchema({ min: 1, max: MAX_NAME_LENGTH }).overwrite(normalizeText),
    type: z.enum(PLACE_TYPES),
    lat: latCellSchema,
    lng: lngCellSchema,
    notes: descriptionSchema,
    openStreetMapId: z.string().optional(),
  })
  .check(nonZeroCoordinatesCheck);

/** Returns null for an OpenStreetMap feature of another kind, such as a bench. */
function resolvePlaceValues({ id, amenity, gardenType, openingHours, ...values }) {
  const openStreetMapId = OPENSTREETMAP_ID.test(id) ? id : undefined;
  const taggedType =
    TYPE_BY_AMENITY.get(amenity) ?? (gardenType === 'community' ? 'garden' : undefined);
  const type = TYPE_BY_SPELLING.get(normalizeName(values.type)) ?? taggedType;
  if (!type && openStreetMapId) {
    return null;
  }
  return {
    ...values,
    openStreetMapId,
    type: type ?? values.type,
    name: values.name || (LABEL_BY_TYPE[taggedType] ?? ''),
    notes: [values.notes, openingHours].filter(Boolean).join('\n'),
  };
}

/** Parses CSV or GeoJSON into `{ places, skippedCount }`, or throws an OperatorError. */
export function parsePlaceFile(text) {
  const rows = /^\s*[{[]\s*["{]/.test(text)
    ? parseGeoJsonRows(text, PROPERTY_COLUMNS)
    : parseCsvTable(text, [...PROPERTY_COLUMNS, ...COORDINATE_COLUMNS]);
  const placeRows = rows
    .map((row) => ({ ...row, values: resolvePlaceValues(row.values) }))
    .filter(({ values }) => values);
  return {
    places: validateRows(placeRows, placeRowSchema),
    skippedCount: rows.length - placeRows.length,
  };
}
