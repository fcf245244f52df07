import {
  createOrganization,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const getMembersPath = (organization) => `/organizations/${organization.id}/members`;

describe('adding a member', () => {
  it('notifies the new member once after a double tap', async () => {
    const organization = await createOrganization(server);
    const neighbor = await createActiveProfile(server);
    const addNeighbor = () =>
      organization.steward.api.post(getMembersPath(organization), { profileId: neighbor.id });

    await Promise.all([addNeighbor(), addNeighbor()].map(requireSuccess));

    expect(await listStoredNotifications(server, neighbor)).toMatchObject([
      { type: 'org_member_added', path: `organizations/${organization.id}` },
    ]);
  });

  it('refuses someone who adds themselves', async () => {
    const organization = await createOrganization(server);
    const { id, api } = await createActiveProfile(server);

    const { status } = await api.post(getMembersPath(organization), { profileId: id });

    expect(status).toBe(403);
  });

  it('refuses a pending profile', async () => {
    const members = [await createPendingProfile(server)];

    await expect(createOrganization(server, { members })).rejects.toThrow('404');
  });

  it('refuses a neighbor who blocked the steward', async () => {
    const steward = await createActiveProfile(server);
    const neighbor = await createActiveProfile(server);
    await createBlock(neighbor, steward);

    await expect(createOrganization(server, { steward, members: [neighbor] })).rejects.toThrow(
      '404',
    );
  });
});

describe('listing members', () => {
  it('pages stewards first, then by join order', async () => {
    const organization = await createOrganization(server);
    const earlierMember = await createOrgMember(server, organization);
    const promoted = await createOrgMember(server, organization, { role: 'steward' });
    const laterMember = await createOrgMember(server, organization);
    const path = `${getMembersPath(organization)}?limit=2`;

    const { body: first } = await laterMember.api.get(path);
    const { body: second } = await laterMember.api.get(`${path}&cursor=${first.nextCursor}`);

    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
      [organization.steward, promoted, earlierMember, laterMember].map(({ id }) => id),
    );
  });

  it('refuses a non-member', async () => {
    const organization = await createOrganization(server);
    const { api } = await createActiveProfile(server);

    expect((await api.get(getMembersPath(organization))).body.code).toBe('not_org_member');
  });

  it('shows a steward a member who blocked them without a name', async () => {
    const organization = await createOrganization(server);
    const member = await createOrgMember(server, organization);
    await createBlock(member, organization.steward);

    const { body } = await organization.steward.api.get(getMembersPath(organization));

    expect(body.items[1]).toMatchObject({ id: member.id, username: null, displayName: null });
  });

  it('leaves out a blocked member for a non-steward', async () => {
    const organization = await createOrganization(server);
    const member = await createOrgMember(server, organization);
    await createBlock(member, organization.steward);

    const { body } = await member.api.get(getMembersPath(organization));

    expect(body.items).toMatchObject([{ id: member.id }]);
  });
});

describe('changing a role', () => {
  it('notifies a promoted member', async () => {
    const member = await createOrgMember(server, await createOrganization(server), {
      role: 'steward',
    });

    expect(await listStoredNotifications(server, member)).toContainEqual(
      expect.objectContaining({ type: 'org_steward_assigned' }),
    );
  });

  it('refuses a member who promotes themselves', async () => {
    const organization = await createOrganization(server);
    const { id, api } = await createOrgMember(server, organization);

    const { status } = await api.patch(`${getMembersPath(organization)}/${id}`, {
      role: 'steward',
    });

    expect(status).toBe(403);
  });

  it('refuses to demote the last steward', async () => {
    const organization = await createOrganization(server);
    const { id, api } = organization.steward;

    const { body } = await api.patch(`${getMembersPath(organization)}/${id}`, { role: 'member' });

    expect(body.code).toBe('last_steward');
  });
});
