import { describe, expect, it } from 'vitest';
import { parseDateTimeCell } from './dateTimeCell.js';

describe('parseDateTimeCell', () => {
  it.each([
    '2027-03-14T18:30',
    '2027-03-14 18:30:00',
    '2027-03-14 18:30:00.000',
    '2027/3/14 18:30',
    '3/14/2027 6:30 PM',
    '3/14/2027, 6:30:00\u202fPM',
    '3/14/27 18:30',
    '14/03/2027 18:30',
    '14.03.2027 18h30',
    '14-Mar-27 18:30',
    '14 March 2027 6.30pm',
    'March 14, 2027 at 6:30 p.m.',
    'Sunday, Mar. 14th, 2027 @ 6:30pm',
    '14 de marzo de 2027 a las 18:30',
    '46460.7708333333',
    '46460,7708333333',
  ])('reads %j', (cell) => {
    expect(parseDateTimeCell(cell)).toEqual({ isoText: '2027-03-14T18:30' });
  });

  it.each([
    ['Sept 5, 2027 10am', '2027-09-05T10:00'],
    ['August 5, 2027 noon', '2027-08-05T12:00'],
    ['2027-03-14 12:15 AM', '2027-03-14T00:15'],
    ['4/4/2027 9:00', '2027-04-04T09:00'],
    ['2027-03-14T14:00:00Z', '2027-03-14T14:00Z'],
    ['2027-03-14 14:00 UTC', '2027-03-14T14:00Z'],
    ['2027-03-14T10:00:00-04:00', '2027-03-14T10:00-04:00'],
    ['2027-03-14 10:00:00 +0530', '2027-03-14T10:00+05:30'],
    ['2027-03-14 10:00:00-04', '2027-03-14T10:00-04:00'],
  ])('reads %j as %s', (cell, isoText) => {
    expect(parseDateTimeCell(cell)).toEqual({ isoText });
  });

  it.each([
    '',
    '2027-03-14',
    '18:30',
    'March 14 6pm',
    '2027-02-30 10:00',
    '2027-03-14 25:00',
    '2027-03-14 13:00 PM',
    '2027-03-14 10:00 EST',
    '2027-03-14 10:00-12:00',
    '2027-03-14 10am-12',
    '2027-03-14 9:30 a.m.-11:00',
    '2027-03-14 9h30-11',
    '2027-03-14 9:30:00-11:00',
    '1927-03-14 10:00',
  ])('refuses %j', (cell) => {
    expect(parseDateTimeCell(cell).error).toMatch(/^Must be a date/);
  });

  it('refuses a weekday that does not match the date', () => {
    expect(parseDateTimeCell('Sat, March 14, 2027 10am').error).toContain('2027-03-14 is a Sunday');
  });

  it('names both readings of an ambiguous date', () => {
    expect(parseDateTimeCell('03/04/2027 10:00').error).toContain(
      'ambiguous: it can mean 2027-03-04 or 2027-04-03',
    );
  });

  it.each([
    ['mdy', '2027-03-04T10:00'],
    ['dmy', '2027-04-03T10:00'],
  ])('reads an ambiguous date in dateOrder %s', (dateOrder, isoText) => {
    expect(parseDateTimeCell('03/04/2027 10:00', { dateOrder })).toEqual({ isoText });
  });

  it('gives defaultDate to a cell with only a time', () => {
    const { isoText } = parseDateTimeCell('2 PM', { defaultDate: '2027-03-14' });

    expect(isoText).toBe('2027-03-14T14:00');
  });
});
