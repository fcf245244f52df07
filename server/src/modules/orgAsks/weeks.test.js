import { createOrgAsk, createOrgAskResponse } from '@stoopside/dev/testing/factories/organizations';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function listWeeks({ orgId, steward }) {
  const { items } = await requireSuccess(steward.api.get(`/org-asks?orgId=${orgId}`));
  return items.map(({ weekOf }) => weekOf);
}

function renewAt(time) {
  server.clock.freezeAt(time);
  return server.runScheduledJob('renew-org-asks');
}

describe("an ask's week", () => {
  it("defaults to the current week in the organization's zone", async () => {
    server.clock.freezeAt('2027-01-11T01:30Z');

    expect((await createOrgAsk(server)).weekOf).toBe('2027-01-04');
  });

  it('starts on the Monday before the given day', async () => {
    expect((await createOrgAsk(server, { weekOf: '2027-01-17' })).weekOf).toBe('2027-01-11');
  });

  it('cannot be over already', async () => {
    await expect(createOrgAsk(server, { weekOf: '2026-12-28' })).rejects.toThrow(
      'org_ask_week_over',
    );
  });

  it.each([
    ['2027-01-11T01:30:00.000Z', false],
    ['2027-01-11T04:59:59.999Z', false],
    ['2027-01-11T05:00:00.000Z', true],
  ])('of 2027-01-04 in New York has, at %s, isPast %s', async (time, isPast) => {
    const { id, steward } = await createOrgAsk(server, { weekOf: '2027-01-04' });

    server.clock.freezeAt(time);

    expect((await steward.api.get(`/org-asks/${id}`)).body.isPast).toBe(isPast);
  });

  it("follows a change of the organization's zone", async () => {
    const { id, orgId, steward } = await createOrgAsk(server);

    await steward.api.patch(`/organizations/${orgId}`, { timeZone: 'America/Los_Angeles' });

    expect((await steward.api.get(`/org-asks/${id}`)).body.endsAt).toBe('2027-01-11T08:00:00.000Z');
  });
});

describe('the renew-org-asks job', () => {
  it.each([
    ['2027-01-11T04:59:59.999Z', '2027-01-04'],
    ['2027-01-11T05:00:00.000Z', '2027-01-11'],
    ['2027-02-03T12:00:00.000Z', '2027-02-01'],
  ])('at %s leaves a repeating ask in the week of %s', async (time, weekOf) => {
    const orgAsk = await createOrgAsk(server, { repeats: true });

    await renewAt(time);

    expect(await listWeeks(orgAsk)).toEqual([weekOf]);
  });

  it('renews once when two processes run it', async () => {
    const orgAsk = await createOrgAsk(server, { repeats: true });

    await Promise.all([renewAt('2027-01-12T12:00Z'), renewAt('2027-01-12T12:00Z')]);

    expect(await listWeeks(orgAsk)).toEqual(['2027-01-11']);
  });

  it('creates a repeating ask with nobody in', async () => {
    const orgAsk = await createOrgAsk(server, { repeats: true });
    await createOrgAskResponse(orgAsk, orgAsk.steward);

    await renewAt('2027-01-12T12:00Z');

    const { body } = await orgAsk.steward.api.get('/org-asks');
    expect(body.items).toMatchObject([{ repeats: true, goingCount: 0 }]);
  });

  it('does not renew a one-time ask', async () => {
    const orgAsk = await createOrgAsk(server);

    await renewAt('2027-01-12T12:00Z');

    expect(await listWeeks(orgAsk)).toEqual([]);
  });

  it('does not renew an ask that a steward ended', async () => {
    const orgAsk = await createOrgAsk(server, { repeats: true });
    await orgAsk.steward.api.post(`/org-asks/${orgAsk.id}/end`);

    await renewAt('2027-01-12T12:00Z');

    expect(await listWeeks(orgAsk)).toEqual([]);
  });
});
