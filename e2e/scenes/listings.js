import { randomUUID } from 'node:crypto';
import { createListing, createSave } from '@stoopside/dev/testing/factories/listings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createAcceptedRequest } from '@stoopside/dev/testing/factories/requests';
import { DEFAULT_PAGE_SIZE } from '@stoopside/domain/limits';
import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

const openAsRosa = ({ openApp, seed }, path) => openApp({ member: seed.members.rosa, path });
const openDetail = (tools, { id }) => openAsRosa(tools, `listings/${id}`);
// A listing that the feed holds would open at once from the cache.
const openUncachedDetail = (tools) => openDetail(tools, { id: randomUUID() });

export const SCENES = {
  detail: (tools) => openDetail(tools, tools.seed.listings.bike),
  'detail-longest': (tools) => openDetail(tools, tools.seed.listings.long),
  'detail-loan': (tools) => openDetail(tools, tools.seed.listings.projector),
  'detail-own': (tools) => openDetail(tools, tools.seed.listings.starter),
  'detail-closed': (tools) => openDetail(tools, tools.seed.deck.closedListing),
  'detail-gone': openUncachedDetail,

  async 'detail-loading'(tools) {
    await tools.holdRequests('/listings/');
    await openUncachedDetail(tools);
  },

  async 'detail-error'(tools) {
    await tools.failRequests('/listings/');
    await openUncachedDetail(tools);
  },

  async 'detail-saves'(tools) {
    await openDetail(tools, tools.seed.listings.spanish);
    await tools.scrollToText('Maximiliana');
  },

  async 'detail-in-progress'(tools) {
    const { listings, members } = tools.seed;
    await createAcceptedRequest(tools.server, {
      listing: listings.dog,
      requester: members.maximiliana,
    });
    await openDetail(tools, listings.dog);
  },

  async 'detail-hidden'(tools) {
    const { rosa, dev } = tools.seed.members;
    const organization = await createOrganization(tools.server, {
      name: 'Bergen Street Tenants',
      steward: rosa,
      members: [dev],
    });
    const listing = await createListing(tools.server, {
      owner: dev,
      orgId: organization.id,
      visibility: 'members_only',
    });
    await rosa.api.post(`/listings/${listing.id}/hide`);
    await openDetail(tools, listing);
  },

  async 'detail-menu'(tools) {
    await openDetail(tools, tools.seed.listings.bike);
    await tools.press(t('common.more'));
  },

  async 'close-prompt'(tools) {
    await openDetail(tools, tools.seed.listings.starter);
    await tools.press(t('common.close'));
  },

  async 'photo-viewer'(tools) {
    await openDetail(tools, tools.seed.listings.bike);
    await tools.press(t('photos.open', { number: 1, total: 3 }));
  },

  saved: (tools) => openAsRosa(tools, 'saved'),
  'saved-empty': ({ openApp, seed }) => openApp({ member: seed.members.lena, path: 'saved' }),
  mine: (tools) => openAsRosa(tools, 'my-listings'),
  'mine-empty': ({ openApp, seed }) => openApp({ member: seed.members.theo, path: 'my-listings' }),

  ...createNetworkScenes('saved', ['/saves'], (tools) => openAsRosa(tools, 'saved')),

  ...createNetworkScenes('mine', ['/me/listings'], (tools) => openAsRosa(tools, 'my-listings')),

  async 'detail-offline'(tools) {
    await openAsRosa(tools, 'saved');
    await tools.goOffline();
    await tools.press(/Mending.*June/);
  },

  async 'mine-closed'(tools) {
    await openAsRosa(tools, 'my-listings');
    await tools.press(t('listings.statuses.closed'), 'radio');
  },

  async 'bump-refused'(tools) {
    const { starter } = tools.seed.listings;
    await tools.seed.members.rosa.api.post(`/listings/${starter.id}/bump`);
    await openDetail(tools, starter);
    await tools.press(t('listings.bump.label'));
  },

  'check-in': (tools) => openAsRosa(tools, `profile?listingId=${tools.seed.listings.starter.id}`),
  'check-in-resolved': (tools) =>
    openAsRosa(tools, `profile?listingId=${tools.seed.deck.closedListing.id}`),

  async 'detail-pending'({ openApp, press, seed }) {
    await openApp({ member: seed.members.theo, path: `listings/${seed.listings.bike.id}` });
    await press(t('requests.button.available'));
  },

  async 'detail-more-saves-loading'(tools) {
    const { server, seed } = tools;
    const listing = await createListing(server, { owner: seed.members.rosa });
    for (let saveCount = 0; saveCount <= DEFAULT_PAGE_SIZE; saveCount += 1) {
      await createSave(await createActiveProfile(server), listing);
    }
    await openDetail(tools, listing);
    await tools.scrollToText(t('common.loadMore'));
    await tools.holdRequests('/listings');
    await tools.press(t('common.loadMore'));
  },
};
