import { randomUUID } from 'node:crypto';
import { addEventAttendee, createEvent } from '@stoopside/dev/testing/factories/events';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import {
  createOrganization,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const MARCH_TIMES = { startsAt: '2027-03-14T10:00', endsAt: '2027-03-14T12:00' };
const server = setUpTestServer();

async function createAttendedEvent() {
  const event = await createEvent(server, MARCH_TIMES);
  const attendee = await createActiveProfile(server);
  await addEventAttendee(event, attendee);
  return { ...event, attendee };
}

describe('POST /events', () => {
  it("reads wall-clock times in the organization's zone", async () => {
    expect(await createEvent(server, MARCH_TIMES)).toMatchObject({
      startsAt: '2027-03-14T14:00:00.000Z',
      startsAtLocal: '2027-03-14T10:00',
    });
  });

  it("prefers the event's own zone", async () => {
    const event = await createEvent(server, { ...MARCH_TIMES, timeZone: 'America/Chicago' });

    expect(event.startsAt).toBe('2027-03-14T15:00:00.000Z');
  });

  it('records the steward as hostId', async () => {
    const { hostId, steward } = await createEvent(server);

    expect(hostId).toBe(steward.id);
  });

  it('accepts an ISO instant', async () => {
    const event = await createEvent(server, {
      ...MARCH_TIMES,
      startsAt: '2027-03-14T07:00:00-07:00',
    });

    expect(event.startsAtLocal).toBe('2027-03-14T10:00');
  });

  it.each([
    [{ startsAt: '2027-03-14T02:30' }, 'startsAt: Clocks skip that time'],
    [{ startsAt: '2027-02-30T10:00' }, 'startsAt: '],
    [{ startsAt: '0000-01-01T10:00' }, 'startsAt: Enter a valid date'],
    [{ endsAt: '2027-03-14T10:00' }, 'endsAt: The end must be after the start'],
    [
      { startsAt: '2027-01-05T10:00', endsAt: '2027-01-05T12:00' },
      'endsAt: Choose a time in the future',
    ],
  ])('refuses %j', async (times, expectedError) => {
    await expect(createEvent(server, { ...MARCH_TIMES, ...times })).rejects.toThrow(expectedError);
  });

  it('refuses a member who is not a steward', async () => {
    const organization = await createOrganization(server);
    const { api } = await createOrgMember(server, organization);
    const fields = { orgId: organization.id, title: 'Potluck', placeText: 'Yard', ...MARCH_TIMES };

    expect((await api.post('/events', fields)).body.code).toBe('not_org_steward');
  });

  it("refuses another member's upload as the flyer", async () => {
    const flyerUrl = await createUpload(await createActiveProfile(server));

    await expect(createEvent(server, { flyerUrl })).rejects.toThrow('unknown_photo');
  });

  it('stores one event for two concurrent requests with the same id', async () => {
    const fields = { organization: await createOrganization(server), id: randomUUID() };

    await Promise.all([createEvent(server, fields), createEvent(server, fields)]);

    expect((await fields.organization.steward.api.get('/events')).body.items).toHaveLength(1);
  });

  it("refuses the id of another organization's event", async () => {
    const { id } = await createEvent(server);

    await expect(createEvent(server, { id })).rejects.toThrow('id_conflict');
  });
});

describe('PATCH /events/:id', () => {
  it('changes only the given fields', async () => {
    const { id, steward } = await createEvent(server, { ...MARCH_TIMES, kind: 'workshop' });

    const { body } = await steward.api.patch(`/events/${id}`, { endsAt: '2027-03-14T13:00' });

    expect(body).toMatchObject({
      kind: 'workshop',
      startsAtLocal: '2027-03-14T10:00',
      endsAtLocal: '2027-03-14T13:00',
    });
  });

  it('notifies an attendee once when the same change is sent twice', async () => {
    const { id, steward, attendee } = await createAttendedEvent();
    const moveEvent = () =>
      requireSuccess(steward.api.patch(`/events/${id}`, { placeText: 'School gym' }));

    await Promise.all([moveEvent(), moveEvent()]);

    expect(await listStoredNotifications(server, attendee)).toEqual([
      { type: 'event_changed', path: `events/${id}`, params: { title: 'Repair café' } },
    ]);
  });

  it('does not notify the steward who made the change', async () => {
    const event = await createEvent(server);
    await addEventAttendee(event, event.steward);

    await requireSuccess(event.steward.api.patch(`/events/${event.id}`, { title: 'Repair day' }));

    expect(await listStoredNotifications(server, event.steward)).toEqual([]);
  });

  it('refuses an attendee', async () => {
    const { id, attendee } = await createAttendedEvent();

    expect((await attendee.api.patch(`/events/${id}`, { title: 'Mine now' })).status).toBe(403);
  });

  it('refuses a cancelled event', async () => {
    const { id, steward } = await createEvent(server);
    await steward.api.post(`/events/${id}/cancel`);

    const { body } = await steward.api.patch(`/events/${id}`, { title: 'Repair day' });

    expect(body.code).toBe('event_cancelled');
  });
});

describe('POST /events/:id/cancel', () => {
  it('notifies an attendee once after a double tap', async () => {
    const { id, steward, attendee } = await createAttendedEvent();
    const cancelEvent = () => requireSuccess(steward.api.post(`/events/${id}/cancel`));

    await Promise.all([cancelEvent(), cancelEvent()]);

    expect(await listStoredNotifications(server, attendee)).toMatchObject([
      { type: 'event_cancelled' },
    ]);
  });

  it('keeps the flyer page, marked as cancelled', async () => {
    const { id, steward, attendee } = await createAttendedEvent();

    await steward.api.post(`/events/${id}/cancel`);

    expect((await attendee.api.get(`/events/${id}`)).body.isCancelled).toBe(true);
  });

  it('refuses an attendee', async () => {
    const { id, attendee } = await createAttendedEvent();

    expect((await attendee.api.post(`/events/${id}/cancel`)).status).toBe(403);
  });
});
