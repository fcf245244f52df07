import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';

const openDirectory = ({ openApp, seed }, member = seed.members.rosa) =>
  openApp({ member, path: 'organizations' });

const openPage = ({ openApp, seed }, orgKey = 'mutualAid', memberKey = 'rosa') =>
  openApp({
    member: seed.members[memberKey],
    path: `organizations/${seed.organizations[orgKey].id}`,
  });

/** Opens Dean Street Mutual Aid as its steward and presses each of `buttonNames`. */
async function pressAsSteward(tools, ...buttonNames) {
  await openPage(tools);
  for (const name of buttonNames) {
    await tools.press(name);
  }
}

async function searchNeighbors(tools, searchText) {
  await pressAsSteward(tools, 'Add member');
  await tools.typeText('Search by name', searchText);
}

export const SCENES = {
  directory: (tools) => openDirectory(tools),

  async 'directory-empty'(tools) {
    const home = offsetFromHome({ northM: 50_000 });
    await openDirectory(tools, await createActiveProfile(tools.server, { home }));
  },

  async create(tools) {
    await openDirectory(tools);
    await tools.press('Start an organization');
  },

  'page-steward': (tools) => openPage(tools),
  'page-member': (tools) => openPage(tools, 'garden'),
  'page-empty': (tools) => openPage(tools, 'tenants'),

  async 'page-listings'(tools) {
    await openPage(tools);
    await tools.waitForText('Old paint cans');
    await tools.scrollToText(/^Gives and Asks$/);
  },

  async 'page-neighbor'(tools) {
    await openPage(tools, 'mutualAid', 'dev');
    await tools.waitForText('See all events');
    await tools.scrollToText('Want to join?');
  },

  async 'page-pending'(tools) {
    await openPage(tools, 'mutualAid', 'theo');
    await tools.press("I'm in");
  },

  async 'page-offline'(tools) {
    await openPage(tools, 'bikes');
    await tools.waitForText('Fix a flat');
    await tools.goOffline();
  },

  async 'page-loading'(tools) {
    await tools.holdRequests('/organizations');
    await openPage(tools);
  },

  async 'page-error'(tools) {
    await tools.failRequests('/organizations');
    await openPage(tools);
  },

  'page-gone': ({ openApp, seed }) =>
    openApp({ member: seed.members.rosa, path: `organizations/${crypto.randomUUID()}` }),

  async 'all-listings'(tools) {
    const { id: orgId, steward: owner } = tools.seed.organizations.mutualAid;
    for (const title of ['Folding tables', 'Tote bags', 'Winter gloves', 'Hand truck']) {
      await createListing(tools.server, { owner, orgId, title });
    }
    await pressAsSteward(tools, 'See all posts');
  },

  'all-events': (tools) => pressAsSteward(tools, 'See all events'),
  edit: (tools) => pressAsSteward(tools, 'Edit'),
  'hide-prompt': (tools) => pressAsSteward(tools, 'Hide: Canned beans'),
  'leave-prompt': (tools) => pressAsSteward(tools, 'More options', 'Leave organization'),
  'withdraw-prompt': (tools) => pressAsSteward(tools, "You're in"),
  'ask-compose': (tools) => pressAsSteward(tools, 'Add a weekly ask'),
  'ask-responses': (tools) => pressAsSteward(tools, /Restock the fridge/),

  async 'ask-responses-empty'(tools) {
    await openPage(tools, 'garden', 'amara');
    await tools.press(/Turn the compost/);
  },

  members: (tools) => pressAsSteward(tools, 'Members'),
  'member-menu': (tools) => pressAsSteward(tools, 'Members', 'Manage Marcus T.'),
  'add-member': (tools) => pressAsSteward(tools, 'Add member'),

  async 'add-member-results'(tools) {
    await createActiveProfile(tools.server, { username: 'julian_r', displayName: 'Julián R.' });
    await searchNeighbors(tools, 'ju');
    await tools.press('Add June W.');
  },

  async 'add-member-no-match'(tools) {
    await searchNeighbors(tools, 'Zelda');
    await tools.waitForText('Nobody to add');
  },
};
