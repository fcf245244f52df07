import { HOUR_MS } from '@stoopside/domain/durations';
import { eventFieldsSchema } from '@stoopside/domain/schemas/events';
import { withMessage } from '@stoopside/domain/validationMessages';
import { addToWallClock, parseWallClock } from '@stoopside/domain/wallClock';
import { getTomorrowNoon } from './timeZones';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;

/** Both times are wall-clock text in one zone, so they compare as strings. */
export const eventFormSchema = eventFieldsSchema
  .omit({ timeZone: true })
  .loose()
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
    ...withMessage('endBeforeStart'),
    path: ['endsAt'],
  });

export function getNewEventValues({ id: orgId, timeZone, lat, lng }, now) {
  const startsAt = getTomorrowNoon(now);
  const endsAt = addToWallClock(startsAt, DEFAULT_DURATION_MS);
  const emptyFields = { title: '', description: '', placeText: '', photos: [] };
  return { ...emptyFields, orgId, kind: 'event', startsAt, endsAt, timeZone, lat, lng };
}

export function getEventValues(event) {
  const { id, kind, title, description, timeZone, placeText, lat, lng } = event;
  return {
    id,
    kind,
    title,
    description,
    timeZone,
    placeText,
    lat,
    lng,
    startsAt: event.startsAtLocal,
    endsAt: event.endsAtLocal,
    photos: event.flyerUrl ? [{ url: event.flyerUrl }] : [],
  };
}

/** Returns the end that keeps the event's length when its start moves to `newStartsAt`. */
export function getShiftedEnd({ startsAt, endsAt }, newStartsAt) {
  const durationMs = parseWallClock(endsAt) - parseWallClock(startsAt);
  return addToWallClock(newStartsAt, durationMs > 0 ? durationMs : DEFAULT_DURATION_MS);
}
