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
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const JOSE = { displayName: 'José Núñez', username: 'pepe_77' };
const server = setUpTestServer();

async function searchUsernames({ id, steward }, searchText) {
  const path = `/organizations/${id}/member-candidates?q=${encodeURIComponent(searchText)}`;
  const { items } = await requireSuccess(steward.api.get(path));
  return items.map(({ username }) => username);
}

describe('GET /organizations/:id/member-candidates', () => {
  it.each(['jose', 'NUÑ', 'José N', 'pepe_', '@pepe_77'])(
    'finds a neighbor by %j',
    async (text) => {
      await createActiveProfile(server, JOSE);

      expect(await searchUsernames(await createOrganization(server), text)).toEqual(['pepe_77']);
    },
  );

  it.each(['%%', '__', '\\\\', 'ose'])('finds nobody by %j', async (text) => {
    await createActiveProfile(server, JOSE);

    expect(await searchUsernames(await createOrganization(server), text)).toEqual([]);
  });

  it.each([
    ['jose', []],
    ['pepe_77', ['pepe_77']],
  ])('answers %j with %j for a profile 20 km away', async (text, expectedUsernames) => {
    await createActiveProfile(server, { ...JOSE, home: offsetFromHome({ northM: 20_000 }) });

    expect(await searchUsernames(await createOrganization(server), text)).toEqual(
      expectedUsernames,
    );
  });

  it('returns 400 for a query of one character', async () => {
    const { id, steward } = await createOrganization(server);

    expect((await steward.api.get(`/organizations/${id}/member-candidates?q=a`)).status).toBe(400);
  });

  it('leaves out members', async () => {
    const organization = await createOrganization(server);
    await createOrgMember(server, organization, JOSE);

    expect(await searchUsernames(organization, 'jose')).toEqual([]);
  });

  it('leaves out pending profiles', async () => {
    await createPendingProfile(server, JOSE);

    expect(await searchUsernames(await createOrganization(server), 'jose')).toEqual([]);
  });

  it('refuses a member who is not a steward', async () => {
    const organization = await createOrganization(server);
    const { api } = await createOrgMember(server, organization);

    const { status } = await api.get(`/organizations/${organization.id}/member-candidates?q=ana`);

    expect(status).toBe(403);
  });
});
