import { OperatorError } from '../errors.js';
import { normalizeName } from './csvTable.js';

function parseFeatures(text) {
  let document;
  try {
    document = JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`The file is not valid JSON: ${error.message}`);
  }
  const features = document.type === 'Feature' ? [document] : document.features;
  if (!Array.isArray(features)) {
    throw new OperatorError('A JSON file must be a GeoJSON FeatureCollection or Feature');
  }
  return features;
}

function listPositions(coordinates) {
  if (!Array.isArray(coordinates)) {
    return [];
  }
  return Array.isArray(coordinates[0]) ? coordinates.flatMap(listPositions) : [coordinates];
}

function getMidrange(values) {
  const sortedValues = values.toSorted((first, second) => first - second);
  return (sortedValues[0] + sortedValues.at(-1)) / 2;
}

/** A point is itself; a line or an area is the center of its bounding box. */
function getCenter(geometry) {
  const positions = listPositions(geometry?.coordinates);
  if (positions.length <= 1) {
    const [lng, lat] = positions[0] ?? [];
    return { lat, lng };
  }
  return {
    lat: getMidrange(positions.map(([, lat]) => lat)),
    lng: getMidrange(positions.map(([lng]) => lng)),
  };
}

/** Null and a nested object have no text. */
function formatProperty(value) {
  return typeof value === 'object' && !Array.isArray(value) ? '' : String(value).trim();
}

function readProperties(feature, columns) {
  // Some OpenStreetMap converters nest the tags.
  const properties = { ...feature?.properties, ...feature?.properties?.tags };
  const valueByName = new Map(
    Object.entries({ ...properties, ...(feature?.id && { id: feature.id }) }).map(
      ([name, value]) => [normalizeName(name), formatProperty(value)],
    ),
  );
  return Object.fromEntries(
    columns.map(({ name, aliases = [] }) => [
      name,
      [name, ...aliases].map((alias) => valueByName.get(normalizeName(alias))).find(Boolean) ?? '',
    ]),
  );
}

/** Parses GeoJSON into the same rows as `parseCsvTable`; `lat` and `lng` come from the geometry. */
export function parseGeoJsonRows(text, columns) {
  return parseFeatures(text).map((feature, index) => ({
    label: `Feature ${index + 1}`,
    values: { ...readProperties(feature, columns), ...getCenter(feature?.geometry) },
  }));
}
