import { describe, expect, it } from 'vitest';
import { convertToInstant, convertToWallClock } from './timeZones.js';
import { searchTimeZones } from './timeZoneSearch.js';

describe('convertToInstant', () => {
  it.each([
    ['2027-03-14T01:59', 'America/New_York', '2027-03-14T06:59Z'],
    ['2027-03-14T03:00', 'America/New_York', '2027-03-14T07:00Z'],
    ['2027-03-14T10:00', 'Asia/Kathmandu', '2027-03-14T04:15Z'],
    ['2027-03-14T10:00:00-07:00', 'America/New_York', '2027-03-14T17:00Z'],
  ])('reads %s in %s as %s', (isoText, timeZone, expected) => {
    expect(convertToInstant(isoText, timeZone)).toEqual(new Date(expected));
  });

  it('returns null for a skipped time', () => {
    expect(convertToInstant('2027-03-14T02:30', 'America/New_York')).toBeNull();
  });

  it('returns the first occurrence of a repeated time', () => {
    const instant = convertToInstant('2027-11-07T01:30', 'America/New_York');

    expect(instant).toEqual(new Date('2027-11-07T05:30Z'));
  });
});

describe('convertToWallClock', () => {
  it("returns the zone's date when it differs from the UTC date", () => {
    expect(convertToWallClock('2027-01-11T01:30Z', 'America/New_York')).toBe('2027-01-10T20:30');
  });
});

describe('searchTimeZones', () => {
  it('ignores case, accents and spaces', () => {
    expect(searchTimeZones('são paulo').items).toEqual([{ id: 'America/Sao_Paulo' }]);
  });
});
