import { randomUUID } from 'node:crypto';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import {
  createOrganization,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import {
  createActiveProfile,
  createPendingProfile,
  DEFAULT_HOME,
  offsetFromHome,
} from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { getPrivacyCellCenter } from '@stoopside/domain/geo';
import { describe, expect, it } from 'vitest';

const FIELDS = { name: 'Dean Street Mutual Aid', timeZone: 'America/New_York' };
const server = setUpTestServer();

const listNames = ({ items }) => items.map(({ name }) => name);

describe('POST /organizations', () => {
  it('makes the creator its steward', async () => {
    expect(await createOrganization(server)).toMatchObject({ role: 'steward', memberCount: 1 });
  });

  it("defaults to the center of the creator's privacy cell", async () => {
    expect(await createOrganization(server)).toMatchObject(getPrivacyCellCenter(DEFAULT_HOME));
  });

  it('stores one organization for two concurrent requests with the same id', async () => {
    const steward = await createActiveProfile(server);
    const fields = { steward, id: randomUUID() };

    await Promise.all([createOrganization(server, fields), createOrganization(server, fields)]);

    expect((await steward.api.get('/me/organizations')).body.items).toHaveLength(1);
  });

  it("refuses the id of someone else's organization", async () => {
    const { id } = await createOrganization(server);
    const otherMember = await createActiveProfile(server);

    const { body } = await otherMember.api.post('/organizations', { ...FIELDS, id });

    expect(body.code).toBe('id_conflict');
  });

  it.each([
    ['timeZone', 'Mars/Olympus_Mons'],
    ['timeZone', 'EST'],
    ['lat', 40.68],
  ])('names the field for only %s %s', async (field, value) => {
    const member = await createActiveProfile(server);

    const { body } = await member.api.post('/organizations', { ...FIELDS, [field]: value });

    expect(Object.keys(body.fields)).toEqual([field]);
  });

  it("refuses another member's upload as the logo", async () => {
    const logoUrl = await createUpload(await createActiveProfile(server));

    await expect(createOrganization(server, { logoUrl })).rejects.toThrow('unknown_photo');
  });
});

describe('GET /organizations', () => {
  it('pages the organizations inside the browse radius by distance', async () => {
    const steward = await createActiveProfile(server);
    for (const northM of [900, 5000, 100, 500]) {
      await createOrganization(server, {
        steward,
        name: `${northM} m`,
        ...offsetFromHome({ northM }),
      });
    }
    const { api } = await createPendingProfile(server);

    const { body: first } = await api.get('/organizations?limit=2');
    const { body: second } = await api.get(`/organizations?limit=2&cursor=${first.nextCursor}`);

    expect([first, second].map(listNames)).toEqual([['100 m', '500 m'], ['900 m']]);
  });
});

describe('PATCH /organizations/:id', () => {
  it('changes only the given fields', async () => {
    const { id, steward } = await createOrganization(server, { description: 'We fix things.' });

    const { body } = await steward.api.patch(`/organizations/${id}`, { name: 'Repair Club' });

    expect(body).toMatchObject({ name: 'Repair Club', description: 'We fix things.' });
  });

  it("accepts the current logo, although it is another steward's upload", async () => {
    const steward = await createActiveProfile(server);
    const logoUrl = await createUpload(steward);
    const organization = await createOrganization(server, { steward, logoUrl });
    const { api } = await createOrgMember(server, organization, { role: 'steward' });

    const { status } = await api.patch(`/organizations/${organization.id}`, { logoUrl });

    expect(status).toBe(200);
  });

  it('refuses a member who is not a steward', async () => {
    const organization = await createOrganization(server);
    const { api } = await createOrgMember(server, organization);

    const { body } = await api.patch(`/organizations/${organization.id}`, { name: 'Mine now' });

    expect(body.code).toBe('not_org_steward');
  });
});
