import { addEventAttendee, createEvent } from '@stoopside/dev/testing/factories/events';
import {
  createOrganization,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import {
  createActiveProfile,
  createPendingProfile,
  offsetFromHome,
} from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { moderateTarget, suspendProfile } from '@stoopside/dev/testing/factories/safety';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const listTitles = ({ items }) => items.map(({ title }) => title);

async function listAllPages(api, limit) {
  const pages = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await requireSuccess(api.get(`/events?limit=${limit}&cursor=${cursor}`));
    pages.push(page);
    cursor = page.nextCursor;
  }
  return pages;
}

describe('GET /events', () => {
  it.each([1, 2, 3, 20])('lists upcoming events, then past ones, in pages of %i', async (limit) => {
    const organization = await createOrganization(server);
    for (const day of [5, 1, 3, 4, 2]) {
      await createEvent(server, { organization, title: `Day ${day}`, startsInMs: day * DAY_MS });
    }
    server.clock.advance(3.5 * DAY_MS);
    const { api } = await createPendingProfile(server);

    const titles = (await listAllPages(api, limit)).flatMap(listTitles);

    expect(titles).toEqual(['Day 4', 'Day 5', 'Day 3', 'Day 2', 'Day 1']);
  });

  it.each([
    ['2027-01-11T01:30:00.000Z', false],
    ['2027-01-11T02:59:59.999Z', false],
    ['2027-01-11T03:00:00.000Z', true],
  ])(
    'at %s gives a New York event that ends on Sunday at 22:00 isPast %s',
    async (time, isPast) => {
      const { steward } = await createEvent(server, {
        startsAt: '2027-01-10T19:00',
        endsAt: '2027-01-10T22:00',
      });

      server.clock.freezeAt(time);

      expect((await steward.api.get('/events')).body.items).toMatchObject([{ isPast }]);
    },
  );

  it('leaves out an event beyond the browse radius', async () => {
    await createEvent(server, offsetFromHome({ northM: 4000 }));
    const { api } = await createActiveProfile(server);

    expect((await api.get('/events')).body.items).toEqual([]);
  });

  it('lists a distant event that the viewer attends', async () => {
    const event = await createEvent(server, offsetFromHome({ northM: 40_000 }));
    const attendee = await createActiveProfile(server);
    await addEventAttendee(event, attendee);

    expect((await attendee.api.get('/events')).body.items).toMatchObject([{ id: event.id }]);
  });

  it('filters by orgId', async () => {
    await createEvent(server);
    const { id, orgId, steward } = await createEvent(server);

    expect((await steward.api.get(`/events?orgId=${orgId}`)).body.items).toMatchObject([{ id }]);
  });

  it.each([
    ['it is removed', (event) => moderateTarget(server, 'remove', 'event', event)],
    [
      'its organization is removed',
      ({ organization }) => moderateTarget(server, 'remove', 'organization', organization),
    ],
    ['its host is suspended', ({ steward }) => suspendProfile(server, steward)],
  ])('leaves out an event once %s', async (_, moderateEvent) => {
    await moderateEvent(await createEvent(server));
    const { api } = await createActiveProfile(server);

    expect((await api.get('/events')).body.items).toEqual([]);
  });
});

describe('/events/:id/attendees', () => {
  it('counts a double tap once', async () => {
    const event = await createEvent(server);
    const neighbor = await createActiveProfile(server);

    const responses = await Promise.all([
      addEventAttendee(event, neighbor),
      addEventAttendee(event, neighbor),
    ]);

    expect(responses).toMatchObject([{ goingCount: 1 }, { goingCount: 1 }]);
  });

  it('withdraws an attendee', async () => {
    const event = await createEvent(server);
    await addEventAttendee(event, event.steward);

    const { body } = await event.steward.api.delete(`/events/${event.id}/attendees`);

    expect(body).toMatchObject({ isGoing: false, goingCount: 0 });
  });

  it('refuses an attendee for a past event', async () => {
    const event = await createEvent(server);
    server.clock.advance(2 * DAY_MS);

    await expect(addEventAttendee(event, event.steward)).rejects.toThrow('event_past');
  });

  it('refuses an attendee for a cancelled event', async () => {
    const event = await createEvent(server);
    await event.steward.api.post(`/events/${event.id}/cancel`);

    await expect(addEventAttendee(event, event.steward)).rejects.toThrow('event_cancelled');
  });

  it('lists the attendees for a steward', async () => {
    const event = await createEvent(server);
    const attendee = await createActiveProfile(server);
    await addEventAttendee(event, attendee);

    const { body } = await event.steward.api.get(`/events/${event.id}/attendees`);

    expect(body.items).toMatchObject([{ id: attendee.id }]);
  });

  it('refuses that list to a member who is not a steward', async () => {
    const { id, organization } = await createEvent(server);
    const { api } = await createOrgMember(server, organization);

    expect((await api.get(`/events/${id}/attendees`)).status).toBe(403);
  });
});
