import { assert, double, property, record } from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  getBearingDegrees,
  getBoundingBox,
  getDistanceM,
  getPrivacyCellCenter,
  offsetCoordinates,
} from './geo.js';

const BROOKLYN = { lat: 40.68, lng: -73.97 };
const coordinatesArbitrary = record({
  lat: double({ min: -90, max: 90, noNaN: true }),
  lng: double({ min: -180, max: 180, noNaN: true }),
});

describe('getDistanceM', () => {
  it('returns 111,195 m for one degree of latitude', () => {
    expect(getDistanceM({ lat: 40, lng: -74 }, { lat: 41, lng: -74 })).toBeCloseTo(111_195, 0);
  });

  it('returns the shorter arc across the antimeridian', () => {
    expect(getDistanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222, 0);
  });
});

describe('getBearingDegrees', () => {
  it.each([
    [{ northM: 100 }, 0],
    [{ eastM: 100 }, 90],
    [{ northM: -100 }, 180],
    [{ eastM: -100 }, 270],
  ])('for the offset %j returns %i', (offset, expected) => {
    expect(getBearingDegrees(BROOKLYN, offsetCoordinates(BROOKLYN, offset))).toBeCloseTo(
      expected,
      1,
    );
  });
});

describe('getBoundingBox', () => {
  it('contains the easternmost point of the circle', () => {
    const easternmost = offsetCoordinates(BROOKLYN, { eastM: 8000 });

    expect(getBoundingBox(BROOKLYN, 8000).maxLng).toBeGreaterThan(easternmost.lng);
  });
});

describe('getPrivacyCellCenter', () => {
  it('is within 400 m of any point', () => {
    const isNearCenter = (point) => getDistanceM(point, getPrivacyCellCenter(point)) < 400;

    assert(property(coordinatesArbitrary, isNearCenter), { seed: 1 });
  });

  it('is the same for two homes in one cell', () => {
    const center = getPrivacyCellCenter(BROOKLYN);
    const otherHome = offsetCoordinates(center, { northM: 150, eastM: -150 });

    expect(getPrivacyCellCenter(otherHome)).toEqual(center);
  });
});
