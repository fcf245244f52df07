import { DAY_MS, MINUTE_MS } from '@stoopside/domain/durations';
import { addToWallClock, getWallClockDate } from '@stoopside/domain/wallClock';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parse } from 'date-fns/parse';

// The formats have spaces where a cell has any separator.
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'MMMM d yyyy', 'd MMMM yyyy', 'd MMMM yy'];
const FORMATS_BY_DATE_ORDER = {
  mdy: ['M d yyyy', 'M d yy'],
  dmy: ['d M yyyy', 'd M yy'],
  ymd: ['yy M d'],
};
export const DATE_ORDERS = Object.keys(FORMATS_BY_DATE_ORDER);

const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'ha', 'h:mma', 'h:mm:ssa'];
// date-fns reads a two-digit year within 50 years of this date, which has no daylight saving change.
const REFERENCE_DATE = new Date(2050, 0, 15);

// Days since SPREADSHEET_EPOCH, which is how a spreadsheet exports a cell without a date format.
const SERIAL_DATE = /^[4-6]\d{4}$/;
const SERIAL_DATE_TIME = /^[4-6]\d{4}[.,]\d+$/;
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_PATTERN = String.raw`\d{1,2}(?:[:h]\d\d){1,2}(?: ?[ap]m)?|\d{1,2}(?:\.\d\d)? ?[ap]m`;
const OFFSET_PATTERN = String.raw`z|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?`;
const CELL_PARTS = new RegExp(
  `^(?:(?<dateText>.*?)[ t,])??(?<timeText>${TIME_PATTERN}) ?(?<offsetText>${OFFSET_PATTERN})?$`,
);

// Outside the ISO form, 10:00-12:00 is more likely a range than a time with an offset.
const TIME_RANGE =
  /(?:^|\s)(?:\d{1,2}(?:[:h.]\d\d)?|\d:\d\d:\d\d)\s?(?:[ap]\.?\s?m\.?\s?)?-\d\d(?::\d\d)?$/i;

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

const UNREADABLE = { error: 'Must be a date with its year and a time, such as 2027-03-14 18:30.' };

function normalizeCell(cell) {
  return cell
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/(?<=[\d ])([ap])\. ?m\.?/, '$1m')
    .replace(/(?:12 )?\bnoon\b/, '12pm')
    .replace(/(?<=:\d\d:\d\d)[.,]\d+/, '')
    .replace(/(?:utc|gmt)$/, 'z')
    .replace(/(?:utc|gmt)(?=[+-])/, '');
}

function normalizeDate(dateText) {
  return dateText
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b|\b(?:at|of|de|a las?)\b/g, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s,./@–-]+/g, ' ')
    .trim();
}

/** Lists each distinct 'YYYY-MM-DD' in this century that `dateText` can mean. */
function listDateReadings(dateText, dateOrder) {
  if (SERIAL_DATE.test(dateText)) {
    return [getWallClockDate(readSerialNumber(dateText))];
  }
  const normalizedText = normalizeDate(dateText);
  const numericFormats =
    FORMATS_BY_DATE_ORDER[dateOrder] ?? Object.values(FORMATS_BY_DATE_ORDER).flat();
  const readings = [...UNAMBIGUOUS_FORMATS, ...numericFormats]
    .flatMap((dateFormat) =>
      [enUS, es].map((locale) => parse(normalizedText, dateFormat, REFERENCE_DATE, { locale })),
    )
    .filter((date) => date.getFullYear() >= 2000 && date.getFullYear() < 2100)
    .map((date) => format(date, 'yyyy-MM-dd'));
  return [...new Set(readings)];
}

/** Returns 'HH:mm', or undefined for a time that does not exist. */
function readTime(timeText) {
  const normalizedText = timeText.replace(/[.h]/, ':').replace(' ', '');
  const times = TIME_FORMATS.map((timeFormat) => parse(normalizedText, timeFormat, REFERENCE_DATE));
  const time = times.find(isValid);
  return time && format(time, 'HH:mm');
}

/** Returns '', 'Z' or an offset such as '-05:00'. */
function readOffset(offsetText = '') {
  return offsetText
    .toUpperCase()
    .replace(/^([+-]\d\d):?(\d\d)?$/, (match, hours, minutes = '00') => `${hours}:${minutes}`);
}

/** Returns an error message if `dateText` starts with a weekday on which `date` does not fall. */
function describeWrongWeekday(dateText, date) {
  const writtenWeekday = dateText.match(WEEKDAY)?.[1] ?? '';
  const actualWeekday = format(parse(date, 'yyyy-MM-dd', REFERENCE_DATE), 'EEEE');
  return actualWeekday.toLowerCase().startsWith(writtenWeekday)
    ? undefined
    : `The weekday does not match the date: ${date} is a ${actualWeekday}.`;
}

function readSerialNumber(cell) {
  const minuteCount = Math.round((Number(cell.replace(',', '.')) * DAY_MS) / MINUTE_MS);
  return addToWallClock(SPREADSHEET_EPOCH, minuteCount * MINUTE_MS);
}

/**
 * Reads a date and time as spreadsheets and people write them. Returns `{ isoText }`, which has an
 * offset only if the cell has one, or `{ error }`. A cell with only a time takes `defaultDate`.
 * `dateOrder`, one of DATE_ORDERS, decides a date such as 03/04/2027, which is otherwise an error.
 */
export function parseDateTimeCell(cell, { dateOrder, defaultDate } = {}) {
  if (SERIAL_DATE_TIME.test(cell)) {
    return { isoText: readSerialNumber(cell) };
  }
  const {
    dateText = defaultDate,
    timeText,
    offsetText,
  } = normalizeCell(cell).match(CELL_PARTS)?.groups ?? {};
  if (!dateText || !timeText || TIME_RANGE.test(cell)) {
    return UNREADABLE;
  }
  const dates = listDateReadings(dateText, dateOrder);
  if (dates.length > 1) {
    return {
      error:
        `The date is ambiguous: it can mean ${dates.join(' or ')}. ` +
        `Write it as YYYY-MM-DD, or pass --date-order ${DATE_ORDERS.join('|')}.`,
    };
  }
  const time = readTime(timeText);
  if (!dates[0] || !time) {
    return UNREADABLE;
  }
  const error = describeWrongWeekday(dateText, dates[0]);
  return error ? { error } : { isoText: `${dates[0]}T${time}${readOffset(offsetText)}` };
}
