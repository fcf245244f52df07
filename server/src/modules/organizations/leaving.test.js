import { addEventAttendee, createEvent } from '@stoopside/dev/testing/factories/events';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createOrganization,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { moderateTarget, suspendProfile } from '@stoopside/dev/testing/factories/safety';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const removeMember = (organization, member, actor = member) =>
  actor.api.delete(`/organizations/${organization.id}/members/${member.id}`);

const getOrganization = (organization, viewer) =>
  viewer.api.get(`/organizations/${organization.id}`);

const getRole = async (organization, member) =>
  (await getOrganization(organization, member)).body.role;

describe('removing a member', () => {
  it('is allowed for a steward', async () => {
    const organization = await createOrganization(server);
    const member = await createOrgMember(server, organization);

    await removeMember(organization, member, organization.steward);

    expect(await getRole(organization, member)).toBeNull();
  });

  it('is refused for a non-steward', async () => {
    const organization = await createOrganization(server);
    const member = await createOrgMember(server, organization);

    expect((await removeMember(organization, organization.steward, member)).status).toBe(403);
  });

  it('succeeds once when two stewards remove each other at the same time', async () => {
    const organization = await createOrganization(server);
    const otherSteward = await createOrgMember(server, organization, { role: 'steward' });

    const responses = await Promise.all([
      removeMember(organization, otherSteward, organization.steward),
      removeMember(organization, organization.steward, otherSteward),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
  });
});

describe('steward succession', () => {
  it('promotes the longest-standing member when the last steward leaves', async () => {
    const organization = await createOrganization(server);
    const earlierMember = await createOrgMember(server, organization);
    await createOrgMember(server, organization);

    await removeMember(organization, organization.steward);

    expect(await getRole(organization, earlierMember)).toBe('steward');
  });

  it('promotes nobody while another steward remains', async () => {
    const organization = await createOrganization(server);
    const earlierMember = await createOrgMember(server, organization);
    await createOrgMember(server, organization, { role: 'steward' });

    await removeMember(organization, organization.steward);

    expect(await getRole(organization, earlierMember)).toBe('member');
  });

  it('promotes a member when the last two stewards leave at the same time', async () => {
    const organization = await createOrganization(server);
    const member = await createOrgMember(server, organization);
    const otherSteward = await createOrgMember(server, organization, { role: 'steward' });

    await Promise.all([
      removeMember(organization, organization.steward),
      removeMember(organization, otherSteward),
    ]);

    expect(await getRole(organization, member)).toBe('steward');
  });

  it('does not notify the successor in an organization that a moderator removed', async () => {
    const organization = await createOrganization(server);
    const member = await createOrgMember(server, organization);
    await moderateTarget(server, 'remove', 'organization', organization);

    await removeMember(organization, organization.steward);

    expect(await listStoredNotifications(server, member)).toEqual([]);
  });

  it('skips a suspended member', async () => {
    const organization = await createOrganization(server);
    const earlierMember = await createOrgMember(server, organization);
    const laterMember = await createOrgMember(server, organization);
    await suspendProfile(server, earlierMember);

    await removeMember(organization, organization.steward);

    expect(await getRole(organization, laterMember)).toBe('steward');
  });

  it('runs for every organization of a steward who deletes their account', async () => {
    const member = await createActiveProfile(server);
    const { steward } = await createOrganization(server, { members: [member] });
    await createOrganization(server, { steward, members: [member] });

    await steward.api.delete('/me');

    const { body } = await member.api.get('/me/organizations');
    expect(body.items).toMatchObject([{ role: 'steward' }, { role: 'steward' }]);
  });
});

describe('the last member leaving', () => {
  it('archives the organization', async () => {
    const organization = await createOrganization(server);

    await removeMember(organization, organization.steward);

    expect((await getOrganization(organization, organization.steward)).status).toBe(404);
  });

  it('notifies attendees that its upcoming events are cancelled', async () => {
    const event = await createEvent(server);
    const attendee = await createActiveProfile(server);
    await addEventAttendee(event, attendee);

    await removeMember(event.organization, event.steward);

    expect(await listStoredNotifications(server, attendee)).toMatchObject([
      { type: 'event_cancelled' },
    ]);
  });

  it('does not notify the attendees of an event that a moderator removed', async () => {
    const event = await createEvent(server);
    const attendee = await createActiveProfile(server);
    await addEventAttendee(event, attendee);
    await moderateTarget(server, 'remove', 'event', event);

    await removeMember(event.organization, event.steward);

    expect(await listStoredNotifications(server, attendee)).toEqual([]);
  });

  it('succeeds when repeated', async () => {
    const organization = await createOrganization(server);
    await removeMember(organization, organization.steward);

    expect((await removeMember(organization, organization.steward)).status).toBe(204);
  });
});

describe("a former member's listing", () => {
  it.each([
    ['community', null],
    ['members_only', 'Dean Street Mutual Aid'],
  ])('with visibility %s has orgName %s', async (visibility, expectedOrgName) => {
    const organization = await createOrganization(server);
    const owner = await createOrgMember(server, organization);
    const listing = await createListing(server, { owner, orgId: organization.id, visibility });

    await removeMember(organization, owner);

    expect((await owner.api.get(`/listings/${listing.id}`)).body.orgName).toBe(expectedOrgName);
  });

  it("is not on the organization's page if it was posted during the removal", async () => {
    const organization = await createOrganization(server);
    const owner = await createOrgMember(server, organization);
    const fields = { kind: 'give', category: 'good', title: 'Oak chair', orgId: organization.id };

    await Promise.all([owner.api.post('/listings', fields), removeMember(organization, owner)]);

    const page = await organization.steward.api.get(`/organizations/${organization.id}/listings`);
    expect(page.body.items).toEqual([]);
  });
});
