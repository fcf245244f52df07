import { MAX_TITLE_LENGTH } from '@stoopside/domain/limits';
import { createTextSchema } from '@stoopside/domain/schemas/common';
import { EVENT_KINDS, eventFieldsSchema } from '@stoopside/domain/schemas/events';
import { timeZoneSchema } from '@stoopside/domain/schemas/time';
import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod';
import { normalizeName, parseCsvTable } from './csvTable.js';
import { readEventTimes } from './eventTimes.js';
import {
  assertNoRowErrors,
  latCellSchema,
  lngCellSchema,
  nonZeroCoordinatesCheck,
  validateRows,
} from './importRows.js';

const MAX_UID_LENGTH = 200;

const COLUMNS = [
  {
    name: 'title',
    aliases: ['name', 'event', 'event name', 'event title', 'subject'],
    isRequired: true,
  },
  {
    name: 'starts_at',
    aliases: ['start date', 'date', 'start', 'starts', 'start time'],
    isRequired: true,
  },
  { name: 'start_time', aliases: ['start', 'starts', 'time'] },
  { name: 'ends_at', aliases: ['end date', 'end', 'ends', 'end time'], isRequired: true },
  { name: 'end_time', aliases: ['end', 'ends'] },
  { name: 'time_zone', aliases: ['zone', 'tz'], isRequired: true },
  { name: 'place_text', aliases: ['place', 'location', 'venue', 'address'], isRequired: true },
  { name: 'lat', aliases: ['latitude'], isRequired: true },
  { name: 'lng', aliases: ['longitude', 'lon', 'long'], isRequired: true },
  { name: 'description', aliases: ['details', 'notes'] },
  { name: 'kind', aliases: ['type'] },
  { name: 'host', aliases: ['host name', 'organizer'] },
  { name: 'status' },
  { name: 'uid' },
];

/** Accepts any spelling of one of `choices`. An empty cell is the first choice. */
function createChoiceCellSchema(choices) {
  const findChoice = (cell) =>
    choices.find((choice) => normalizeName(choice) === normalizeName(cell));
  return z.preprocess((cell) => (cell ? (findChoice(cell) ?? cell) : choices[0]), z.enum(choices));
}

const singleLineSchema = z.string().overwrite((cell) => cell.replace(/\s+/g, ' '));

const cellsSchema = z.looseObject({
  title: singleLineSchema.pipe(eventFieldsSchema.shape.title),
  time_zone: z.preprocess((cell) => cell.replace(/\s/g, '_'), timeZoneSchema),
  place_text: singleLineSchema.pipe(eventFieldsSchema.shape.placeText),
  lat: latCellSchema,
  lng: lngCellSchema,
  description: eventFieldsSchema.shape.description,
  kind: createChoiceCellSchema(EVENT_KINDS),
  host: singleLineSchema.pipe(createTextSchema({ max: MAX_TITLE_LENGTH })),
  status: createChoiceCellSchema(['confirmed', 'canceled', 'cancelled']),
  uid: createTextSchema({ max: MAX_UID_LENGTH }),
});

function readTimes(cells, dateOrder) {
  const timeZone = cellsSchema.shape.time_zone.safeParse(cells.time_zone).data;
  return readEventTimes(cells, { timeZone, dateOrder });
}

const instantSchema = z.any().transform(({ instant, error }, context) => {
  if (error) {
    context.addIssue(error);
  }
  return instant;
});

/** Ignores case, spacing and punctuation, which a spreadsheet's autocorrection changes. */
function getImportKey({ uid, title, starts_at: startsAt, place_text: placeText }) {
  const names = [title, placeText].map((text) => normalizeName(text.normalize('NFKC')));
  return uid ? `uid:${uid}` : [startsAt.toISOString(), ...names].join(':');
}

function createEvent(cells) {
  return {
    importKey: getImportKey(cells),
    kind: cells.kind,
    title: cells.title,
    description: cells.description,
    startsAt: cells.starts_at,
    endsAt: cells.ends_at,
    timeZone: cells.time_zone,
    placeText: cells.place_text,
    lat: cells.lat,
    lng: cells.lng,
    hostName: cells.host || null,
    isCancelled: cells.status !== 'confirmed',
  };
}

/** Keeps one of several identical rows, and refuses rows that describe one event differently. */
function removeDuplicates(events, rows) {
  const firstByKey = new Map();
  const errors = [];
  for (const [index, event] of events.entries()) {
    const { label } = rows[index];
    const first = firstByKey.get(event.importKey);
    if (!first) {
      firstByKey.set(event.importKey, { event, label });
    } else if (!isDeepStrictEqual(event, first.event)) {
      errors.push(
        `${label}: Has the uid, or the title, starts_at and place_text, of ${first.label}, but other values.`,
      );
    }
  }
  assertNoRowErrors(errors);
  return Array.from(firstByKey.values(), ({ event }) => event);
}

/** Returns the events of a CSV file, or throws an OperatorError that lists every error in it. */
export function parseEventCsv(text, dateOrder) {
  const rows = parseCsvTable(text, COLUMNS);
  const rowSchema = z.preprocess(
    (cells) => ({ ...cells, ...readTimes(cells, dateOrder) }),
    cellsSchema
      .extend({ starts_at: instantSchema, ends_at: instantSchema })
      .check(nonZeroCoordinatesCheck),
  );
  return removeDuplicates(validateRows(rows, rowSchema).map(createEvent), rows);
}
