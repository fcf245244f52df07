import { addDuration, DAY_MS, HOUR_MS } from '@stoopside/domain/durations';
import { createOrganization } from './organizations.js';
import { requireSuccess } from './responses.js';

/**
 * Resolves to the event plus its `organization` and that organization's `steward`.
 * Unless `fields` has times, it starts after `startsInMs` and lasts two hours.
 */
export async function createEvent(server, { organization, startsInMs = DAY_MS, ...fields } = {}) {
  organization ??= await createOrganization(server);
  const { id: orgId, steward } = organization;
  const startsAt = addDuration(server.clock.now(), startsInMs);
  const event = await requireSuccess(
    steward.api.post('/events', {
      orgId,
      title: 'Repair café',
      placeText: 'Library annex',
      startsAt: startsAt.toISOString(),
      endsAt: addDuration(startsAt, 2 * HOUR_MS).toISOString(),
      ...fields,
    }),
  );
  return { ...event, organization, steward };
}

export function addEventAttendee(event, member) {
  return requireSuccess(member.api.post(`/events/${event.id}/attendees`));
}
