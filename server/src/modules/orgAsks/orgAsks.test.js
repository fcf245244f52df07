import { randomUUID } from 'node:crypto';
import {
  createOrganization,
  createOrgAsk,
  createOrgAskResponse,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import {
  createActiveProfile,
  createPendingProfile,
  offsetFromHome,
} from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('POST /org-asks', () => {
  it('refuses a member who is not a steward', async () => {
    const organization = await createOrganization(server);
    const { api } = await createOrgMember(server, organization);

    const { body } = await api.post('/org-asks', { orgId: organization.id, title: 'Sweep' });

    expect(body.code).toBe('not_org_steward');
  });

  it('stores one ask for two concurrent requests with the same id', async () => {
    const fields = { organization: await createOrganization(server), id: randomUUID() };

    await Promise.all([createOrgAsk(server, fields), createOrgAsk(server, fields)]);

    expect((await fields.organization.steward.api.get('/org-asks')).body.items).toHaveLength(1);
  });

  it('refuses the 21st open ask', async () => {
    const organization = await createOrganization(server);
    for (let index = 0; index < 20; index += 1) {
      await createOrgAsk(server, { organization });
    }

    await expect(createOrgAsk(server, { organization })).rejects.toThrow('org_ask_limit');
  });
});

describe('GET /org-asks', () => {
  it("lists only this week's asks nearby", async () => {
    const farOrganization = await createOrganization(server, offsetFromHome({ northM: 9000 }));
    await createOrgAsk(server, { organization: farOrganization });
    await createOrgAsk(server, { weekOf: '2027-01-11' });
    const { id } = await createOrgAsk(server);
    const { api } = await createActiveProfile(server);

    expect((await api.get('/org-asks')).body.items).toMatchObject([{ id }]);
  });

  it("lists the asks of the viewer's own organization at any distance", async () => {
    const organization = await createOrganization(server, offsetFromHome({ northM: 9000 }));
    const { id, steward } = await createOrgAsk(server, { organization });

    expect((await steward.api.get('/org-asks')).body.items).toMatchObject([{ id }]);
  });

  it('gives a pending member the count but no names', async () => {
    await createOrgAskResponse(await createOrgAsk(server), await createActiveProfile(server));
    const { api } = await createPendingProfile(server);

    const { body } = await api.get('/org-asks');

    expect(body.items).toMatchObject([{ goingCount: 1, goingPreview: [] }]);
  });

  it('gives a steward a preview of who is in', async () => {
    const orgAsk = await createOrgAsk(server);
    const neighbor = await createActiveProfile(server);
    await createOrgAskResponse(orgAsk, neighbor);

    const { body } = await orgAsk.steward.api.get('/org-asks');

    expect(body.items[0].goingPreview).toMatchObject([{ id: neighbor.id }]);
  });
});

describe('/org-asks/:id/responses', () => {
  it('counts a double tap once', async () => {
    const orgAsk = await createOrgAsk(server);
    const neighbor = await createActiveProfile(server);

    const responses = await Promise.all([
      createOrgAskResponse(orgAsk, neighbor),
      createOrgAskResponse(orgAsk, neighbor),
    ]);

    expect(responses).toMatchObject([{ goingCount: 1 }, { goingCount: 1 }]);
  });

  it('withdraws a response', async () => {
    const orgAsk = await createOrgAsk(server);
    const neighbor = await createActiveProfile(server);
    await createOrgAskResponse(orgAsk, neighbor);

    const { body } = await neighbor.api.delete(`/org-asks/${orgAsk.id}/responses`);

    expect(body).toMatchObject({ isGoing: false, goingCount: 0 });
  });

  it('refuses a response to an ended ask', async () => {
    const orgAsk = await createOrgAsk(server);
    await orgAsk.steward.api.post(`/org-asks/${orgAsk.id}/end`);

    await expect(createOrgAskResponse(orgAsk, orgAsk.steward)).rejects.toThrow('org_ask_ended');
  });

  it('lists who is in for a steward', async () => {
    const orgAsk = await createOrgAsk(server);
    const neighbor = await createActiveProfile(server);
    await createOrgAskResponse(orgAsk, neighbor);

    const { body } = await orgAsk.steward.api.get(`/org-asks/${orgAsk.id}/responses`);

    expect(body.items).toMatchObject([{ id: neighbor.id }]);
  });

  it('refuses that list to a member who is not a steward', async () => {
    const { id, organization } = await createOrgAsk(server);
    const { api } = await createOrgMember(server, organization);

    expect((await api.get(`/org-asks/${id}/responses`)).status).toBe(403);
  });
});

describe('POST /org-asks/:id/end', () => {
  it('refuses a member who is not a steward', async () => {
    const { id, organization } = await createOrgAsk(server);
    const { api } = await createOrgMember(server, organization);

    expect((await api.post(`/org-asks/${id}/end`)).status).toBe(403);
  });
});
