import { describe, expect, it } from 'vitest';
import { parsePlaceFile } from './placeFile.js';

const HEADER = 'name,type,lat,lng,notes';
const ROW = 'Elm Library,free_library,41.8812,-87.6235,By the gate';
const PLACE = {
  name: 'Elm Library',
  type: 'free_library',
  lat: 41.8812,
  lng: -87.6235,
  notes: 'By the gate',
};
const POINT = { type: 'Point', coordinates: [PLACE.lng, PLACE.lat] };

function parseFeature(feature) {
  const features = [{ type: 'Feature', geometry: POINT, ...feature }];
  return parsePlaceFile(JSON.stringify({ type: 'FeatureCollection', features }));
}

describe('a CSV file of places', () => {
  it.each([
    ['the default format', `${HEADER}\n${ROW}\n`],
    [
      'semicolons and decimal commas',
      'name;type;lat;lng;notes\nElm Library;free_library;41,8812;-87,6235;By the gate',
    ],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['CRLF', `${HEADER}\r\n${ROW}\r\n`],
    ['other column names', `Name, Type, Latitude, Longitude, Description\n${ROW}`],
    ['empty rows', `\n${HEADER}\n,,,,\n${ROW}\n\n`],
    ['a title row', `Places; spring list,,,,\n${HEADER}\n${ROW}`],
    ['a type in words', `${HEADER}\n${ROW.replace('free_library', 'Free Library')}`],
  ])('is read with %s', (_, text) => {
    expect(parsePlaceFile(text).places).toEqual([PLACE]);
  });

  it('names the row and column of each error', () => {
    const text = `Title\n${HEADER}\nOak,pond,41.8,-87.6,\n\nAsh,shelf,141.8,-87.6,`;

    expect(() => parsePlaceFile(text)).toThrow(
      /^Row 3, column type, value "pond": .*\nRow 5, column lat, value "141.8": /,
    );
  });

  it('does not read an empty coordinate as 0', () => {
    expect(() => parsePlaceFile(`${HEADER}\nOak,shelf,41.8,,`)).toThrow('Row 2, column lng');
  });

  it('refuses a row that unquoted decimal commas have shifted', () => {
    expect(() => parsePlaceFile(`${HEADER}\nOak,shelf,41,88,-87,62,`)).toThrow(
      'Row 2: Has 7 cells',
    );
  });

  it('refuses a shifted row whose extra cell is empty', () => {
    const text = `${HEADER}\nElm,shelf,41.87,-87.61,\nOak,shelf,41,88,-87.62,`;

    expect(() => parsePlaceFile(text)).toThrow('Row 3: Has 6 cells');
  });

  it('refuses the coordinates 0, 0', () => {
    expect(() => parsePlaceFile(`${HEADER}\nOak,shelf,0,0,`)).toThrow('Row 2, column lat');
  });

  it('names a column that the header repeats', () => {
    expect(() => parsePlaceFile(`${HEADER},Lat\n${ROW},40.7`)).toThrow(/more than once: lat$/);
  });

  it('names a missing column', () => {
    expect(() => parsePlaceFile('name,type,lat\nOak,shelf,41.8')).toThrow(/columns: lng$/);
  });
});

describe('a GeoJSON file of places', () => {
  it('reads a point as longitude, then latitude', () => {
    const { name, type, notes } = PLACE;

    expect(parseFeature({ properties: { name, type, notes } }).places).toEqual([PLACE]);
  });

  it.each([
    [{ amenity: 'public_bookcase' }, 'free_library', 'Free library'],
    [{ amenity: 'give_box' }, 'shelf', 'Sidewalk shelf'],
    [{ amenity: 'food_sharing' }, 'fridge', 'Community fridge'],
    [{ 'garden:type': 'community', type: 'multipolygon' }, 'garden', 'Community garden'],
  ])('maps the OpenStreetMap tags %j to %s', (properties, type, name) => {
    expect(parseFeature({ id: 'node/7', properties }).places).toMatchObject([{ type, name }]);
  });

  it('skips an OpenStreetMap feature of another kind', () => {
    const result = parseFeature({ id: 'node/7', properties: { amenity: 'bench' } });

    expect(result).toEqual({ places: [], skippedCount: 1 });
  });

  it("takes the center of an area's bounding box", () => {
    const ring = [
      [10, 50],
      [12, 50],
      [12, 51],
      [10, 50],
    ];

    const { places } = parseFeature({
      properties: PLACE,
      geometry: { type: 'Polygon', coordinates: [ring] },
    });

    expect(places).toMatchObject([{ lat: 50.5, lng: 11 }]);
  });

  it('does not read an object as a name', () => {
    const properties = { ...PLACE, name: { en: 'Elm Library' } };

    expect(() => parseFeature({ properties })).toThrow('Feature 1, column name');
  });

  it('names a feature without a geometry', () => {
    expect(() => parseFeature({ properties: PLACE, geometry: null })).toThrow(
      'Feature 1, column lat',
    );
  });
});
