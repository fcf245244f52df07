import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';
import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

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

const openAskResponses = (tools) => pressAsSteward(tools, /Restock the fridge/);
const openMembers = (tools) => pressAsSteward(tools, t('organizations.members.title'));

async function searchNeighbors(tools, searchText) {
  await pressAsSteward(tools, t('organizations.members.add'));
  await tools.typeText(t('organizations.members.search'), searchText);
}

export const SCENES = {
  directory: openDirectory,
  ...createNetworkScenes('directory', ['/organizations'], openDirectory),

  async 'directory-empty'(tools) {
    const home = offsetFromHome({ northM: 50_000 });
    await openDirectory(tools, await createActiveProfile(tools.server, { home }));
  },

  async create(tools) {
    await openDirectory(tools);
    await tools.press(t('organizations.create'));
  },

  'page-steward': openPage,
  'page-member': (tools) => openPage(tools, 'garden'),
  'page-empty': (tools) => openPage(tools, 'tenants'),

  async 'page-listings'(tools) {
    await openPage(tools);
    await tools.waitForText('Old paint cans');
    await tools.scrollToText(t('organizations.listings.title'), { exact: true });
  },

  async 'page-neighbor'(tools) {
    await openPage(tools, 'mutualAid', 'dev');
    await tools.waitForText(t('organizations.page.allEvents'));
    await tools.scrollToText(t('organizations.page.joinTitle'));
  },

  async 'page-pending'(tools) {
    await openPage(tools, 'mutualAid', 'theo');
    await tools.press(t('organizations.asks.join'));
  },

  ...createNetworkScenes('page', ['/organizations'], (tools) => openPage(tools, 'bikes')),

  'page-gone': ({ openApp, seed }) =>
    openApp({ member: seed.members.rosa, path: `organizations/${crypto.randomUUID()}` }),

  async 'all-listings'(tools) {
    const { id: orgId, steward: owner } = tools.seed.organizations.mutualAid;
    for (const title of ['Folding tables', 'Tote bags', 'Winter gloves', 'Hand truck']) {
      await createListing(tools.server, { owner, orgId, title });
    }
    await pressAsSteward(tools, t('organizations.listings.all'));
  },

  'all-events': (tools) => pressAsSteward(tools, t('organizations.page.allEvents')),
  edit: (tools) => pressAsSteward(tools, t('common.edit')),
  'hide-prompt': (tools) =>
    pressAsSteward(tools, `${t('organizations.hide.action')}: Canned beans`),
  'leave-prompt': (tools) =>
    pressAsSteward(tools, t('common.more'), t('organizations.leave.action')),
  'withdraw-prompt': (tools) => pressAsSteward(tools, t('organizations.asks.joined')),
  'ask-compose': (tools) => pressAsSteward(tools, t('organizations.asks.add')),
  'ask-responses': openAskResponses,
  ...createNetworkScenes('ask-responses', ['/org-asks/.+/responses'], openAskResponses),

  async 'ask-responses-empty'(tools) {
    await openPage(tools, 'garden', 'amara');
    await tools.press(/Turn the compost/);
  },

  members: openMembers,
  ...createNetworkScenes('members', ['/organizations/.+/members'], openMembers),
  'member-menu': (tools) =>
    pressAsSteward(
      tools,
      t('organizations.members.title'),
      t('organizations.members.manage', { name: 'Marcus T.' }),
    ),
  'add-member': (tools) => pressAsSteward(tools, t('organizations.members.add')),

  async 'add-member-results'(tools) {
    await createActiveProfile(tools.server, { username: 'julian_r', displayName: 'Julián R.' });
    await searchNeighbors(tools, 'ju');
    await tools.press(t('organizations.members.addName', { name: 'June W.' }));
  },

  async 'add-member-no-match'(tools) {
    await searchNeighbors(tools, 'Zelda');
    await tools.waitForText(t('organizations.members.noMatchTitle'));
  },

  async 'add-member-error'(tools) {
    await tools.failRequests('/organizations/.+/member-candidates');
    await searchNeighbors(tools, 'ju');
    await tools.waitForText(t('common.loadFailed'));
  },

  async 'page-sections-error'(tools) {
    await Promise.all(
      ['/org-asks', '/events', '/organizations/.+/listings'].map(tools.failRequests),
    );
    await openPage(tools);
  },
};
