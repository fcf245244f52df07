import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';
import { sendFindAlerts } from './alertService.js';

const server = setUpTestServer();

const createSubscriber = (fields) => createActiveProfile(server, { stoopAlerts: true, ...fields });

async function countAlertsAfterJobs(member) {
  await server.runQueuedJobs();
  return (await listStoredNotifications(server, member)).length;
}

describe('find alerts', () => {
  it('names the find and links to it', async () => {
    const member = await createSubscriber();
    const find = await createFind(server);

    await server.runQueuedJobs();

    expect(await listStoredNotifications(server, member)).toEqual([
      { type: 'find_alert', path: `finds/${find.id}`, params: { title: find.title } },
    ]);
  });

  it.each([
    { alertRadiusM: 500, offset: { northM: 499 }, expectedCount: 1 },
    { alertRadiusM: 500, offset: { northM: 501 }, expectedCount: 0 },
    { alertRadiusM: 500, offset: { northM: 400, eastM: 400 }, expectedCount: 0 },
    { alertRadiusM: 200, offset: { eastM: 300 }, expectedCount: 0 },
    { alertRadiusM: 2000, offset: { northM: -1999 }, expectedCount: 1 },
  ])(
    'sends $expectedCount to a home at $offset with a radius of $alertRadiusM m',
    async ({ alertRadiusM, offset, expectedCount }) => {
      const member = await createSubscriber({ alertRadiusM, home: offsetFromHome(offset) });

      await createFind(server);

      expect(await countAlertsAfterJobs(member)).toBe(expectedCount);
    },
  );

  it('skips a member with alerts off', async () => {
    const member = await createActiveProfile(server);

    await createFind(server);

    expect(await countAlertsAfterJobs(member)).toBe(0);
  });

  it('skips the poster', async () => {
    const poster = await createSubscriber();

    await createFind(server, { poster });

    expect(await countAlertsAfterJobs(poster)).toBe(0);
  });

  it('sends nothing for a find that is gone before the job runs', async () => {
    const member = await createSubscriber();
    const { id, poster } = await createFind(server);

    await poster.api.post(`/finds/${id}/gone`);

    expect(await countAlertsAfterJobs(member)).toBe(0);
  });

  it('sends one alert when the job runs twice', async () => {
    const member = await createSubscriber();
    const find = await createFind(server);

    await sendFindAlerts(server.context, { findId: find.id });

    expect(await countAlertsAfterJobs(member)).toBe(1);
  });
});
