import { describe, expect, it } from 'vitest';
import { parseEventCsv } from './eventCsv.js';

const CELLS = {
  title: 'Repair café',
  starts_at: '2027-03-14 10:00',
  ends_at: '2027-03-14 13:00',
  time_zone: 'America/New_York',
  place_text: "St Mark's Library",
  lat: '40.68',
  lng: '-73.97',
};

function createCsv(...rowOverrides) {
  const rows = rowOverrides.map((overrides) => ({ ...CELLS, ...overrides }));
  return [Object.keys(rows[0]), ...rows.map(Object.values)].join('\n');
}

describe('parseEventCsv', () => {
  it("reads a time without an offset in the row's zone", () => {
    const [{ startsAt }] = parseEventCsv(createCsv({}));

    expect(startsAt).toEqual(new Date('2027-03-14T14:00Z'));
  });

  it('reads a spreadsheet export like a clean file', () => {
    const text = [
      'Spring events;;;',
      'Name;Date;Start;End;Time Zone;Venue;Latitude;Longitude',
      ';;;',
      "Repair\u00a0café;14.03.2027;10 AM;1 PM;america/new york;St Mark's Library;40,68;-73,97",
    ].join('\r\n');

    expect(parseEventCsv(text)).toEqual(parseEventCsv(createCsv({})));
  });

  it('reads a serial date beside a time column', () => {
    const events = parseEventCsv(createCsv({ starts_at: '46460', start_time: '10:00' }));

    expect(events).toEqual(parseEventCsv(createCsv({})));
  });

  it('reads any spelling of a kind', () => {
    expect(parseEventCsv(createCsv({ kind: 'Skill-share' }))[0].kind).toBe('skill_share');
  });

  it('keeps the import key when an apostrophe becomes curly', () => {
    const [{ importKey }] = parseEventCsv(createCsv({ place_text: 'St Mark’s Library' }));

    expect(importKey).toBe(parseEventCsv(createCsv({}))[0].importKey);
  });

  it('names the row, column and value of an ambiguous date', () => {
    expect(() => parseEventCsv(createCsv({ starts_at: '03/04/2027 10:00' }))).toThrow(
      'Row 2, column starts_at, value "03/04/2027 10:00": The date is ambiguous',
    );
  });

  it('reports every error of every row', () => {
    const text = createCsv({ time_zone: 'EST', ends_at: 'later' }, { lat: '95' });

    expect(() => parseEventCsv(text)).toThrow(
      /Row 2, column time_zone.*\nRow 2, column ends_at.*\nRow 3, column lat/,
    );
  });

  it('refuses a time that daylight saving skips', () => {
    expect(() => parseEventCsv(createCsv({ starts_at: '2027-03-14 02:30' }))).toThrow(
      'Daylight saving time skips 2027-03-14T02:30 in America/New_York',
    );
  });

  it('refuses an end before the start', () => {
    expect(() => parseEventCsv(createCsv({ ends_at: '1:00' }))).toThrow(
      'column ends_at, value "1:00": The end must be after the start',
    );
  });

  it('refuses a start that can be AM or PM before an end that says PM', () => {
    const text = createCsv({ starts_at: '2027-03-14 6:30', ends_at: '8 PM' });

    expect(() => parseEventCsv(text)).toThrow('The time is ambiguous');
  });

  it.each([
    ['10:00', '1 PM'],
    ['06:30', '8 PM'],
    ['6:30 AM', '8 PM'],
    ['6:30', '20:00'],
  ])('accepts the start %s before the end %s', (startTime, endTime) => {
    const text = createCsv({ starts_at: `2027-03-14 ${startTime}`, ends_at: endTime });

    expect(parseEventCsv(text)).toHaveLength(1);
  });

  it('refuses the coordinates 0, 0', () => {
    expect(() => parseEventCsv(createCsv({ lat: '0', lng: '0' }))).toThrow('Row 2, column lat');
  });

  it('keeps one of two identical rows', () => {
    expect(parseEventCsv(createCsv({}, {}))).toHaveLength(1);
  });

  it('refuses two different rows with one uid', () => {
    const text = createCsv({ uid: 'a' }, { uid: 'a', title: 'Seed swap' });

    expect(() => parseEventCsv(text)).toThrow(/Row 3: Has the uid.* of Row 2/);
  });
});
