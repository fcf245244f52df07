import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCornerPath, hasShortMapLink, parseLocationLink } from './locationLink.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };
const PIN = { lat: 45.52306, lng: -122.67639 };

const matchCoordinates = ({ lat, lng }) => ({
  lat: expect.closeTo(lat, 4),
  lng: expect.closeTo(lng, 4),
});

describe('parseLocationLink', () => {
  it.each([
    'https://stoopside.example.org/l/corner?lat=45.52306&lng=-122.67639',
    'stoopside://corner?lng=-122.67639&lat=45.52306',
    'https://www.google.com/maps/@45.52306,-122.67639,16z',
    'google.co.uk/maps?q=45.52306,-122.67639',
    'https://www.google.com/maps/search/?api=1&query=45.52306%2C-122.67639',
    'https://www.google.com/maps/search/45.52306,+-122.67639?entry=tts',
    'https://maps.google.com/maps?q=N45.52306,W122.67639',
    'https://maps.apple.com/?q=Bench&ll=45.52306,-122.67639',
    'https://maps.apple.com/place?name=Bench&coordinate=45.52306%2C-122.67639',
    'https://maps.apple.com/frame?span=0.01234,0.04321&center=45.52306,-122.67639',
    'https://www.openstreetmap.org/#map=19/45.52306/-122.67639',
    'https://www.waze.com/live-map/directions?to=ll.45.52306%2C-122.67639',
    'geo:45.52306,-122.67639;u=15',
    'geo:0,0?q=45.52306,-122.67639(Desk)',
    '45.52306, -122.67639',
    '(45.52306 −122.67639)',
    '45,52306; -122,67639',
    'Lat: 45.52306, Long: -122.67639',
    '45.52306°\u00A0N, 122.67639°\u00A0W',
    '122°40′35″W 45°31′23″N',
    '45°31\'23", -122°40\'35"',
    "N 45° 31.384' W 122° 40.583'",
    'Rug, 60.5, 84.25 in (see https://maps.google.com/?q=45.52306,-122.67639).',
    'Free desk at 45.52306, -122.67639 in front of the bakery',
  ])('reads %s', (text) => {
    expect(parseLocationLink(text)).toEqual(matchCoordinates(PIN));
  });

  it.each([
    'https://www.google.com/maps/place/Bench/@45.5,-122.6,13z/data=!4m2!3d45.52306!4d-122.67639',
    'https://www.google.com/maps/place/45.52306,-122.67639/@45.5,-122.6,13z',
    'https://www.openstreetmap.org/?mlat=45.52306&mlon=-122.67639#map=12/45.5/-122.6',
    'https://www.google.com/maps/@45.5,-122.6,13z\n45.52306, -122.67639',
  ])('prefers the pin to the viewport in %s', (text) => {
    expect(parseLocationLink(text)).toEqual(PIN);
  });

  it.each([
    'https://www.google.com/maps/dir/45.51111,-122.61111/45.52306,-122.67639/@45.5,-122.6,14z',
    'https://www.google.com/maps/dir/?api=1&origin=45.51111,-122.61111&destination=45.52306,-122.67639',
    'https://maps.apple.com/?saddr=45.51111,-122.61111&daddr=45.52306+-122.67639',
    'https://www.openstreetmap.org/directions?route=45.51111%2C-122.61111%3B45.52306%2C-122.67639',
  ])('prefers the destination to the origin in %s', (text) => {
    expect(parseLocationLink(text)).toEqual(PIN);
  });

  it.each([
    '',
    'https://maps.app.goo.gl/Zy9XwVu8',
    'https://www.google.com/maps/search/?api=1&query=tool+library+97211',
    'https://www.google.com/maps/dir/45.51111,-122.61111/Main+Library/@45.5,-122.6,14z',
    'https://shop.example.com/maps?q=45.52306,-122.67639',
    'geo:0,0?q=Alberta+St',
    '95.52306, -122.67639',
    '45°75\'23"N 122°40\'35"W',
    '45.52306 N, 42.67639 S',
    '45.52306, 122.67639 W',
    '45.52306, -122.67639 or 45.61234, -122.51234',
    'Shelf is 31.125, 11.75',
    'Meet at 80 S 100 E',
    'Call 503.555.0117, 971.555.0163',
  ])('returns null for %j', (text) => {
    expect(parseLocationLink(text)).toBeNull();
  });

  it('reads back every corner link', () => {
    const coordinates = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(coordinates, fc.lorem(), (corner, message) => {
        const text = `${message}\nhttps://stoopside.example.org/l/${createCornerPath(corner)}`;

        expect(parseLocationLink(text)).toEqual(matchCoordinates(corner));
      }),
      PROPERTY_OPTIONS,
    );
  });

  // Catastrophic backtracking on a long repetition would exceed the test's timeout.
  it('returns null or valid coordinates for arbitrary and repetitive text', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('1', '95.1234', ',', ' ', '-', '°', "'", 'N', 'W', '%', '/@', '?q=', '!3d'),
      fc.constantFrom('geo:', 'https://www.google.com/maps/place/', 'https://maps.apple.com/'),
    );

    fc.assert(
      fc.property(fc.array(fragment), fc.integer({ min: 1, max: 300 }), (fragments, count) => {
        const { lat = 0, lng = 0 } = parseLocationLink(fragments.join('').repeat(count)) ?? {};

        return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('hasShortMapLink', () => {
  it.each([
    ['Look: https://maps.app.goo.gl/Zy9XwVu8', true],
    ['https://www.google.com/maps/search/bakery', false],
  ])('for %s returns %s', (text, expected) => {
    expect(hasShortMapLink(text)).toBe(expected);
  });
});
