// Each function creates data and launches the app on it. Its argument is setUpTestApp's result.
import { createMessage, createUnreadChat } from '@stoopside/dev/testing/factories/chats';
import { addEventAttendee, createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import {
  createListing,
  createOrderedListings,
  createSave,
} from '@stoopside/dev/testing/factories/listings';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import {
  createOrganization,
  createOrgAsk,
  createOrgAskResponse,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import { createPlace } from '@stoopside/dev/testing/factories/places';
import {
  createActiveProfile,
  createPendingProfile,
  signIn,
} from '@stoopside/dev/testing/factories/profiles';
import {
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeRequest,
} from '@stoopside/dev/testing/factories/requests';
import {
  createBlock,
  createModeratorProfile,
  createReport,
  suspendProfile,
} from '@stoopside/dev/testing/factories/safety';
import { createSavedSearch, createSwapPair } from '@stoopside/dev/testing/factories/search';
import { createIntroducedProfile } from '@stoopside/dev/testing/factories/vouches';
import { requestSignInCode } from './actions';
import { openThread } from './chatActions';
import { openRequestThread } from './exchanges';
import { composeListing } from './listingComposer';

export async function launchWelcome({ server, phone }) {
  await createListing(server);
  await phone.launchApp();
}

export async function launchCodeCheck({ phone }) {
  await phone.launchApp();
  await requestSignInCode('sam@example.org');
}

export async function launchOnboarding({ server, phone }) {
  await phone.launchApp({ member: await signIn(server, 'sam@example.org') });
}

export async function launchWithoutServer({ phone }) {
  phone.network.disconnect();
  await phone.launchAsNewMember();
}

/** Resolves to the result of suspendProfile. */
export async function launchAsSuspendedMember({ server, phone }) {
  const member = await createActiveProfile(server);
  const suspension = await suspendProfile(server, member);
  await phone.launchApp({ member });
  return suspension;
}

export async function launchVouchWait({ server, phone }) {
  await phone.launchApp({ member: await createPendingProfile(server), path: 'vouch-wait' });
}

export async function launchVouchLink({ server, phone }) {
  await phone.launchAsNewMember(`vouch/${(await createPendingProfile(server)).vouchToken}`);
}

export async function launchHome({ server, phone }) {
  await phone.launchApp({ member: (await createSwapPair(server)).member });
}

export function createEmptyAccountLauncher(path) {
  return ({ phone }) => phone.launchAsNewMember(path);
}

/** Returns a launcher of `path` for a member whose neighborhood has one item of each type. */
export function createNeighborhoodLauncher(path) {
  return async ({ server, phone }) => {
    const neighbor = await createActiveProfile(server, { interests: ['books'] });
    const organization = await createOrganization(server, { steward: neighbor });
    await createListing(server, { owner: neighbor });
    await createFind(server, { poster: neighbor });
    await createPlace(server);
    await createOrgAsk(server, { organization });
    await createEvent(server, { organization });
    await createIntroducedProfile(server);
    await phone.launchAsNewMember(path, { interests: ['books'] });
  };
}

/** Returns a launcher of `path` for a member who has one item in each of their own lists. */
export function createHistoryLauncher(path) {
  return async ({ server, phone }) => {
    const { owner: member, requester } = await createCompletedRequest(server);
    await createListing(server, { owner: member });
    await createSave(member, await createListing(server, { owner: requester }));
    await createSavedSearch(member, 'canoe');
    await createBlock(member, await createActiveProfile(server));
    await phone.launchApp({ member, path });
  };
}

export async function launchNeighborListing({ server, phone }) {
  await phone.launchAsNewMember(`listings/${(await createListing(server)).id}`);
}

export async function launchOwnListing({ server, phone }) {
  const { listing, owner } = await createExchangeRequest(server);
  await phone.launchApp({ member: owner, path: `listings/${listing.id}` });
}

export async function launchComposerWithMatch({ server, phone }) {
  await createListing(server, { kind: 'ask', title: 'A tall ladder' });
  await composeListing(phone);
}

export async function launchNeighborProfile({ server, phone }) {
  await phone.launchAsNewMember(`profiles/${(await createListing(server)).owner.id}`);
}

export async function launchFind({ server, phone }) {
  await phone.launchAsNewMember(`finds/${(await createFind(server)).id}`);
}

export async function launchPlace({ server, phone }) {
  await phone.launchAsNewMember(`places/${(await createPlace(server)).id}`);
}

export async function launchChat({ server, phone }) {
  const chat = await createUnreadChat(server);
  await createMessage(chat, { body: 'K', photoUrl: await createUpload(chat.sender) });
  await openThread(phone, chat, chat.recipient);
}

export async function launchPendingRequest({ server, phone }) {
  const exchangeRequest = await createExchangeRequest(server, { terms: 'One loaf' });
  await openRequestThread(phone, exchangeRequest, exchangeRequest.requester);
}

export async function launchAcceptedRequest({ server, phone }) {
  const exchangeRequest = await createAcceptedRequest(server);
  await openRequestThread(phone, exchangeRequest, exchangeRequest.owner);
}

export async function launchOwnEvent({ server, phone }) {
  const event = await createEvent(server);
  await addEventAttendee(event, await createActiveProfile(server));
  await phone.launchApp({ member: event.steward, path: `events/${event.id}` });
}

function launchAsSteward(phone, { id, steward }) {
  return phone.launchApp({ member: steward, path: `organizations/${id}` });
}

export async function launchOwnOrganization({ server, phone }) {
  const orgAsk = await createOrgAsk(server);
  await createOrgAskResponse(orgAsk, await createOrgMember(server, orgAsk.organization));
  await launchAsSteward(phone, orgAsk.organization);
}

/** The organization has more listings and events than its page previews. */
export async function launchLargeOrganization({ server, phone }) {
  const organization = await createOrganization(server);
  const titles = Array.from({ length: 7 }, (_, index) => `Lamp ${index}`);
  await createOrderedListings(server, titles, {
    owner: organization.steward,
    orgId: organization.id,
  });
  for (const title of ['Repair café', 'Seed swap', 'Block party']) {
    await createEvent(server, { organization, title });
  }
  await launchAsSteward(phone, organization);
}

export async function launchModerationQueue({ server, phone }) {
  await createReport(server);
  await phone.launchApp({ member: await createModeratorProfile(server), path: 'moderation' });
}
