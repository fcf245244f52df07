import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS, HOUR_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const markGone = (member, find) => member.api.post(`/finds/${find.id}/gone`);
const restoreFind = (member, find) => member.api.post(`/finds/${find.id}/restore`);
const listFinds = async (member) => (await member.api.get('/finds')).body.items;

async function createReportedFind() {
  const find = await createFind(server);
  const reporter = await createActiveProfile(server);
  await requireSuccess(markGone(reporter, find));
  return { find, reporter };
}

describe('POST /finds/:id/gone', () => {
  it('hides a find that its poster marks gone', async () => {
    const find = await createFind(server);

    await markGone(find.poster, find);

    expect(await listFinds(find.poster)).toEqual([]);
  });

  it('does not notify a poster who marks their own find gone', async () => {
    const find = await createFind(server);

    await markGone(find.poster, find);

    expect(await listStoredNotifications(server, find.poster)).toEqual([]);
  });

  it('hides a find that another member reports', async () => {
    const { find, reporter } = await createReportedFind();

    expect((await reporter.api.get(`/finds/${find.id}`)).status).toBe(404);
  });

  it('shows the poster that their find was reported', async () => {
    const { find } = await createReportedFind();

    expect((await find.poster.api.get(`/finds/${find.id}`)).body.isReportedGone).toBe(true);
  });

  it('notifies the poster once for two concurrent reports', async () => {
    const find = await createFind(server);
    const reporters = [await createActiveProfile(server), await createActiveProfile(server)];

    await Promise.all(reporters.map((reporter) => markGone(reporter, find)));

    expect(await listStoredNotifications(server, find.poster)).toEqual([
      { type: 'find_reported_gone', path: `finds/${find.id}`, params: { title: find.title } },
    ]);
  });

  it('refuses a second report from the same member after a restore', async () => {
    const { find, reporter } = await createReportedFind();
    await restoreFind(find.poster, find);

    const { status, body } = await markGone(reporter, find);

    expect([status, body.code]).toEqual([409, 'find_already_reported']);
  });

  it('refuses the 11th report of a day and names the limit', async () => {
    const { poster, photoUrls, ...lastFind } = await createFind(server);
    const reporter = await createActiveProfile(server);
    for (let index = 0; index < 10; index += 1) {
      await requireSuccess(markGone(reporter, await createFind(server, { poster, photoUrls })));
    }

    const response = await markGone(reporter, lastFind);

    expect(response).toMatchObject({ status: 429, body: { code: 'gone_report_limit', max: 10 } });
  });
});

describe('POST /finds/:id/restore', () => {
  it("lists the find again at its poster's request", async () => {
    const { find, reporter } = await createReportedFind();

    await restoreFind(find.poster, find);

    expect(await listFinds(reporter)).toHaveLength(1);
  });

  it('leaves the find gone for any other member', async () => {
    const { find, reporter } = await createReportedFind();

    await restoreFind(reporter, find);

    expect(await listFinds(reporter)).toEqual([]);
  });

  it('returns 404 once the find has expired', async () => {
    const { find } = await createReportedFind();
    server.clock.advance(DAY_MS);

    expect((await restoreFind(find.poster, find)).status).toBe(404);
  });
});

describe('POST /finds/:id/confirm', () => {
  it('stores the time without extending the find', async () => {
    const find = await createFind(server);
    const member = await createActiveProfile(server);
    server.clock.advance(HOUR_MS);

    await member.api.post(`/finds/${find.id}/confirm`);

    expect(await listFinds(find.poster)).toMatchObject([
      { confirmedAt: server.clock.now().toISOString(), expiresAt: find.expiresAt },
    ]);
  });

  it('refuses a find that is gone', async () => {
    const { find } = await createReportedFind();

    expect((await find.poster.api.post(`/finds/${find.id}/confirm`)).body.code).toBe('find_gone');
  });
});
