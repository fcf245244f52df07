import { signIn } from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import {
  applyModerationAction,
  createBlock,
  createModeratorProfile,
  createReport,
} from '@stoopside/dev/testing/factories/safety';
import { createVouch } from '@stoopside/dev/testing/factories/vouches';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function listItems(moderator, path) {
  return (await moderator.api.get(`/moderation/${path}`)).body.items;
}

describe('the report queue', () => {
  it('moves a dismissed report to the resolved list', async () => {
    const moderator = await createModeratorProfile(server);
    const report = await createReport(server);

    await applyModerationAction(moderator, report, 'dismiss');

    expect(await listItems(moderator, 'reports?status=resolved')).toMatchObject([
      { id: report.id, lastActionType: 'dismiss' },
    ]);
  });

  it('resolves every open report on the same target with one action', async () => {
    const moderator = await createModeratorProfile(server);
    const report = await createReport(server);
    await createReport(server, { target: report.target });

    await applyModerationAction(moderator, report, 'remove');

    expect(await listItems(moderator, 'reports')).toEqual([]);
  });

  it('continues at nextCursor with the older report', async () => {
    const moderator = await createModeratorProfile(server);
    const olderReport = await createReport(server);
    server.clock.advance(1);
    await createReport(server);
    const { body } = await moderator.api.get('/moderation/reports?limit=1');

    const items = await listItems(moderator, `reports?cursor=${body.nextCursor}`);

    expect(items).toMatchObject([{ id: olderReport.id }]);
  });

  it('lists a report whose author has blocked the moderator', async () => {
    const moderator = await createModeratorProfile(server);
    const report = await createReport(server);

    await createBlock(report.target.owner, moderator);

    expect(await listItems(moderator, 'reports')).toHaveLength(1);
  });

  it('returns 404 to a moderator who dismisses a report about themselves', async () => {
    const moderator = await createModeratorProfile(server);
    const report = await createReport(server, { targetType: 'profile', target: moderator });

    const { status } = await moderator.api.post(`/moderation/reports/${report.id}/dismiss`);

    expect(status).toBe(404);
  });
});

describe('GET /moderation/reports/:id', () => {
  it('lists the vouch chain from the author to the first member', async () => {
    const moderator = await createModeratorProfile(server);
    const { newMember: voucher } = await createVouch(server, { voucher: moderator });
    const { newMember: author } = await createVouch(server, { voucher });
    const report = await createReport(server, { targetType: 'profile', target: author });

    const { body } = await moderator.api.get(`/moderation/reports/${report.id}`);

    expect(body.vouchChain.map(({ profile }) => profile.id)).toEqual([
      author.id,
      voucher.id,
      moderator.id,
    ]);
  });

  it('offers restore in place of remove and dismiss after a removal', async () => {
    const moderator = await createModeratorProfile(server);

    const report = await applyModerationAction(moderator, await createReport(server), 'remove');

    expect(report.availableActions).toEqual(['restore', 'suspend']);
  });

  it('offers suspend for a member who has no username', async () => {
    const moderator = await createModeratorProfile(server);
    const { api } = await signIn(server, 'newcomer@example.org');
    const target = await requireSuccess(api.get('/me'));
    const report = await createReport(server, { targetType: 'profile', target });

    const { body } = await moderator.api.get(`/moderation/reports/${report.id}`);

    expect(body.availableActions).toEqual(['suspend', 'dismiss']);
  });

  it('offers only dismiss after the author deletes their account', async () => {
    const moderator = await createModeratorProfile(server);
    const report = await createReport(server);
    await report.target.owner.api.delete('/me');

    const { body } = await moderator.api.get(`/moderation/reports/${report.id}`);

    expect(body.availableActions).toEqual(['dismiss']);
  });
});

describe('the audit log', () => {
  it('records the moderator, the action and the note', async () => {
    const moderator = await createModeratorProfile(server);

    await applyModerationAction(moderator, await createReport(server), 'remove', 'A sale');

    expect(await listItems(moderator, 'actions')).toMatchObject([
      { type: 'remove', note: 'A sale', moderator: { id: moderator.id } },
    ]);
  });

  it('continues at nextCursor with the earlier action', async () => {
    const moderator = await createModeratorProfile(server);
    const report = await createReport(server);
    await applyModerationAction(moderator, report, 'remove');
    await applyModerationAction(moderator, report, 'restore');
    const { body } = await moderator.api.get('/moderation/actions?limit=1');

    const items = await listItems(moderator, `actions?cursor=${body.nextCursor}`);

    expect(items).toMatchObject([{ type: 'remove' }]);
  });

  it.each(['dismiss', 'remove', 'suspend'])(
    'records two simultaneous %s requests once',
    async (type) => {
      const moderator = await createModeratorProfile(server);
      const report = await createReport(server);

      await Promise.all([
        applyModerationAction(moderator, report, type),
        applyModerationAction(moderator, report, type),
      ]);

      expect(await listItems(moderator, 'actions')).toHaveLength(1);
    },
  );
});
