import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { createUnreadChat } from './factories/chats.js';
import { createFind } from './factories/finds.js';
import { createListing } from './factories/listings.js';
import { createActiveProfile } from './factories/profiles.js';
import {
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeRequest,
  createReview,
  proposePickup,
} from './factories/requests.js';
import { requireSuccess } from './factories/responses.js';
import { createBlock, createReport } from './factories/safety.js';

const MARKER = 'Zephyr';

const listListingPaths = ({ id }) => [
  '/preview',
  '/listings',
  '/board',
  `/listings/${id}`,
  `/l/listings/${id}`,
];
const listFindPaths = ({ id, lat, lng }) => [
  `/finds?lat=${lat}&lng=${lng}`,
  `/finds/${id}`,
  `/l/finds/${id}`,
];
const listRequestPaths = ({ id, listingId }) => [
  `/requests/${id}`,
  `/listings/${listingId}/requests`,
  '/me/timeline',
  '/me/export',
];

/**
 * One function for each row of the table in docs/privacy.md. It creates that data for `owner`, and
 * resolves to the `paths` that could return the data and the `texts` that would reveal it.
 */
export const PRIVACY_FIXTURES = {
  Email: (server, { owner }) => ({ paths: ['/me', `/profiles/${owner.id}`], texts: [owner.email] }),

  async 'Home corner'(server, { owner }) {
    await requireSuccess(
      owner.api.patch('/me', { homeLat: 40.68291, homeLng: -73.97412, homeLabel: MARKER }),
    );
    return { paths: ['/me', `/profiles/${owner.id}`], texts: ['40.68291', '73.97412', MARKER] };
  },

  async 'Name and interests'(server, { owner }) {
    await requireSuccess(owner.api.patch('/me', { displayName: MARKER, interests: ['sewing'] }));
    return {
      paths: [`/profiles/${owner.id}`, `/l/profiles/${owner.id}`],
      texts: [MARKER, 'sewing'],
    };
  },

  async 'Listing title'(server, { owner }) {
    const listing = await createListing(server, { owner });
    return { paths: listListingPaths(listing), texts: [listing.title] };
  },

  async 'Listing description and owner'(server, { owner }) {
    const listing = await createListing(server, { owner, description: MARKER });
    return { paths: listListingPaths(listing), texts: [MARKER, owner.id] };
  },

  async 'Members-only listing'(server, { owner, organization }) {
    const listing = await createListing(server, {
      owner,
      orgId: organization.id,
      visibility: 'members_only',
    });
    return { paths: listListingPaths(listing), texts: [listing.title] };
  },

  async 'Hidden listing'(server, { owner, organization }) {
    const listing = await createListing(server, { owner, orgId: organization.id });
    await requireSuccess(organization.steward.api.post(`/listings/${listing.id}/hide`));
    return { paths: listListingPaths(listing), texts: [listing.title] };
  },

  async 'Who saved a listing'(server, { owner }) {
    const { id } = await createListing(server, { owner });
    const saver = await createActiveProfile(server);
    await requireSuccess(saver.api.post('/saves', { listingId: id }));
    return { paths: [`/listings/${id}`, `/listings/${id}/saves`], texts: [saver.id] };
  },

  async 'Find location'(server, { owner }) {
    const find = await createFind(server, { poster: owner, cornerLabel: MARKER });
    return { paths: listFindPaths(find), texts: [MARKER, String(find.lat)] };
  },

  async 'Find poster'(server, { owner }) {
    const find = await createFind(server, { poster: owner });
    return { paths: listFindPaths(find), texts: [owner.id, owner.username, '"isMine":true'] };
  },

  async Messages(server, { owner, partner }) {
    const { id, message } = await createUnreadChat(server, { sender: owner, recipient: partner });
    return { paths: ['/chats', `/chats/${id}/messages`, '/notifications'], texts: [message.body] };
  },

  async 'Request note and terms'(server, { owner, partner }) {
    const exchangeRequest = await createExchangeRequest(server, {
      requester: owner,
      owner: partner,
      note: MARKER,
      terms: MARKER,
    });
    return { paths: listRequestPaths(exchangeRequest), texts: [MARKER] };
  },

  async 'Pickup spot'(server, { owner, partner }) {
    const exchangeRequest = await createAcceptedRequest(server, { owner, requester: partner });
    const times = [addDuration(server.clock.now(), DAY_MS).toISOString()];
    await proposePickup(owner, exchangeRequest, { times, spot: MARKER });
    return { paths: listRequestPaths(exchangeRequest), texts: [MARKER] };
  },

  async 'Timeline entry and thank-you'(server, { owner, partner }) {
    const gift = await createCompletedRequest(server, { requester: owner, owner: partner });
    await createReview(owner, gift, { thankYou: MARKER });
    return {
      paths: [...listRequestPaths(gift), `/profiles/${owner.id}`],
      texts: [MARKER, gift.listingTitle],
    };
  },

  async 'Would-again answer'(server, { owner, partner }) {
    const exchangeRequest = await createCompletedRequest(server, { owner, requester: partner });
    await createReview(owner, exchangeRequest, { wouldAgain: true });
    return {
      paths: [...listRequestPaths(exchangeRequest), `/profiles/${partner.id}`],
      texts: ['"wouldAgain":true', '"wouldAgainCount":1'],
    };
  },

  async 'Block list'(server, { owner }) {
    const { profileId } = await createBlock(owner, await createActiveProfile(server));
    return { paths: ['/blocks', `/profiles/${owner.id}`], texts: [profileId] };
  },

  async 'Reports sent'(server, { owner }) {
    await createReport(server, { reporter: owner, note: MARKER });
    return { paths: ['/moderation/reports', '/me/export'], texts: [MARKER] };
  },
};
