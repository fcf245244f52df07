import { createUnreadChat } from '@stoopside/dev/testing/factories/chats';
import { createMemberHistory } from '@stoopside/dev/testing/factories/memberHistory';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';
import { EXPORT_SECTION_NAMES } from './exportQueries.js';

const server = setUpTestServer();

describe('GET /me/export', () => {
  it("has the member's email and home", async () => {
    const { api, email, homeLat, homeLng } = await createActiveProfile(server);

    const { body } = await api.get('/me/export');

    expect(body.profile).toMatchObject({ email, homeLat, homeLng });
  });

  it('has a row in every section for a member who used every feature', async () => {
    const { member } = await createMemberHistory(server);
    await member.api.post('/vouches', { token: (await createPendingProfile(server)).vouchToken });

    const { body } = await member.api.get('/me/export');

    expect(EXPORT_SECTION_NAMES.filter((sectionName) => body[sectionName].length === 0)).toEqual(
      [],
    );
  });

  it('has the messages that the member sent', async () => {
    const { sender, message } = await createUnreadChat(server);

    const { body } = await sender.api.get('/me/export');

    expect(body.messages).toMatchObject([{ body: message.body, createdAt: message.createdAt }]);
  });

  it('does not reveal who blocked the member', async () => {
    const member = await createActiveProfile(server);
    const blocker = await createActiveProfile(server);
    await createBlock(blocker, member);

    const { body } = await member.api.get('/me/export');

    expect(JSON.stringify(body)).not.toContain(blocker.id);
  });
});
