import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createOrganization,
  createOrgAsk,
  createOrgAskResponse,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { screen, waitFor } from '@testing-library/react-native';
import { press, pressTwice, typeText } from '../support/actions';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

const openPage = (organization, member = organization.steward) =>
  phone.launchApp({ member, path: `organizations/${organization.id}` });

describe('a hidden post', () => {
  it("is restored with Unhide in the listing's menu", async () => {
    const organization = await createOrganization(server);
    const owner = await createOrgMember(server, organization);
    const { id } = await createListing(server, { owner, orgId: organization.id });
    await organization.steward.api.post(`/listings/${id}/hide`);
    await phone.launchApp({ member: organization.steward, path: `listings/${id}` });

    await press('More options');
    await press('Unhide');

    await screen.findByText('The post is visible again.');
    expect((await owner.api.get(`/listings/${id}`)).body.status).toBe('available');
  });
});

describe('the organization page', () => {
  it('opens for its creator as steward', async () => {
    await phone.launchAsNewMember('organizations');
    await press('Start an organization');
    await typeText('Name', 'Carlton Ave Choir');

    await press('Create organization');

    expect(await screen.findByText("1 member · You're a steward")).toBeOnTheScreen();
  });

  it('is located where its creator put the pin', async () => {
    const coordinates = { lat: 40.69, lng: -73.96 };
    phone.services.location.requestPosition.mockResolvedValue({ coordinates });
    const member = await phone.launchAsNewMember('organizations');
    await press('Start an organization');
    await typeText('Name', 'Carlton Ave Choir');
    await press('Use my location');
    await screen.findByText(/Everyone can see this spot/);

    await press('Create organization');

    await screen.findByText("1 member · You're a steward");
    expect((await member.api.get('/me/organizations')).body.items).toMatchObject([coordinates]);
  });

  it("shows a steward's edit", async () => {
    await openPage(await createOrganization(server));
    await press('Edit');
    await typeText('Description', 'We stock the fridge.');

    await press('Save changes');

    expect(await screen.findByText('We stock the fridge.')).toBeOnTheScreen();
  });

  it('counts a member whom the steward found by name', async () => {
    await createActiveProfile(server, { displayName: 'José Núñez' });
    await openPage(await createOrganization(server));
    await press('Add member');
    await typeText('Search by name', 'jose');

    await press('Add José Núñez');
    await screen.findByText('Added');
    await press('Back');

    expect(await screen.findByText("2 members · You're a steward")).toBeOnTheScreen();
  });

  it('lets a steward promote a member', async () => {
    const organization = await createOrganization(server);
    await createOrgMember(server, organization, { displayName: 'Marcus' });
    await openPage(organization);
    await press('Members');
    await press('Manage Marcus');

    await press('Make steward');
    await screen.findByText('Make Marcus a steward?');
    await press('Make steward');

    await waitFor(() => expect(screen.getAllByText('Steward')).toHaveLength(2));
  });

  it('explains how to join after a member leaves', async () => {
    const organization = await createOrganization(server);
    await openPage(organization, await createOrgMember(server, organization));
    await press('More options');

    await press('Leave organization');
    await press('Leave');

    expect(await screen.findByText('Want to join?')).toBeOnTheScreen();
  });
});

describe('weekly asks', () => {
  it('shows a repeating ask that the steward posted', async () => {
    await openPage(await createOrganization(server));
    await press('Add a weekly ask');
    await typeText('What do you need?', 'Sweep the yard');
    await press('Repeat every week', 'switch');

    await press('Post ask');

    expect(
      await screen.findByRole('button', { name: /Sweep the yard.*Every week/ }),
    ).toBeOnTheScreen();
  });

  it("counts a double tap on I'm in once", async () => {
    const { organization } = await createOrgAsk(server);
    await openPage(organization, await createActiveProfile(server));

    await pressTwice("I'm in");

    expect(
      await screen.findByText('Just you so far', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('withdraws a member who confirms', async () => {
    const orgAsk = await createOrgAsk(server);
    await createOrgAskResponse(orgAsk, orgAsk.steward);
    await openPage(orgAsk.organization);

    await press("You're in");
    await press('Withdraw');

    expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
  });

  it('removes an ask that the steward ends', async () => {
    await openPage((await createOrgAsk(server)).organization);
    await press(/Restock the fridge/);

    await press('End this ask');
    await press('End ask');

    expect(await screen.findByText(/^Ask for a hand/)).toBeOnTheScreen();
  });

  it('shows a pending member "Needs a vouch"', async () => {
    const { organization } = await createOrgAsk(server);
    await openPage(organization, await createPendingProfile(server));

    await press("I'm in");

    expect(await screen.findByText('Needs a vouch')).toBeOnTheScreen();
  });
});
