import { addDuration, DAY_MS, HOUR_MS } from '@stoopside/domain/durations';
import { createChat, createMessage } from './chats.js';
import { addEventAttendee, createEvent } from './events.js';
import { createFind } from './finds.js';
import { createLike, createListing, createPass, createSave } from './listings.js';
import { createUpload } from './media.js';
import { createOrganization, createOrgAsk, createOrgAskResponse } from './organizations.js';
import { createActiveProfile, createPendingProfile } from './profiles.js';
import {
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeRequest,
  createReview,
  proposePickup,
} from './requests.js';
import { requireSuccess } from './responses.js';
import { createBlock, createReport } from './safety.js';
import { createSavedSearch } from './search.js';
import { createVouch } from './vouches.js';

/** Appears in the member's names and in everything that they write as an individual. */
export const MEMBER_MARKER = 'zephyr';

async function addListingHistory(server, { member, neighbor, photoUrl }) {
  const neighborListing = await createListing(server, { owner: neighbor, title: 'Desk lamp' });
  await createListing(server, { owner: member, kind: 'ask', title: 'Desk lamp' });
  await createListing(server, { owner: neighbor, kind: 'ask', title: 'Kite' });
  const listing = await createListing(server, {
    owner: member,
    title: `${MEMBER_MARKER} kite`,
    photoUrls: [photoUrl],
  });
  await createSavedSearch(member, MEMBER_MARKER);
  await server.runQueuedJobs();

  await createPass(member, await createListing(server));
  await createLike(member, neighborListing);
  await createSave(member, neighborListing);
  await createExchangeRequest(server, {
    listing: neighborListing,
    requester: member,
    terms: MEMBER_MARKER,
  });
  await createSave(neighbor, listing);
  return { listing, neighborListing };
}

async function addExchangeHistory(server, { member, neighbor, photoUrl }) {
  const gift = await createCompletedRequest(server, {
    owner: neighbor,
    requester: member,
    note: MEMBER_MARKER,
  });
  await createReview(member, gift, { thankYou: MEMBER_MARKER });
  const exchangeRequest = await createAcceptedRequest(server, {
    owner: member,
    requester: neighbor,
  });
  const times = [addDuration(server.clock.now(), DAY_MS).toISOString()];
  await proposePickup(member, exchangeRequest, { times, spot: MEMBER_MARKER });

  const chat = await createChat(server, { sender: member, recipient: neighbor });
  await createMessage(chat, { body: MEMBER_MARKER, photoUrl });
  await createMessage(chat, { sender: neighbor });
  server.clock.advance(HOUR_MS);
  await server.runScheduledJob('enqueue-unread-emails');
  return { chat, exchangeRequest, gift };
}

async function addCommunityHistory(server, { member, neighbor, photoUrl }) {
  const organization = await createOrganization(server, {
    steward: member,
    members: [neighbor],
    logoUrl: photoUrl,
  });
  const event = await createEvent(server, { organization, flyerUrl: photoUrl });
  await addEventAttendee(event, member);
  const orgAsk = await createOrgAsk(server, { organization });
  await createOrgAskResponse(orgAsk, member);
  const neighborPath = `/organizations/${organization.id}/members/${neighbor.id}`;
  await requireSuccess(member.api.patch(neighborPath, { role: 'steward' }));

  const find = await createFind(server, { poster: member, photoUrls: [photoUrl] });
  const neighborFind = await createFind(server, { poster: neighbor });
  await requireSuccess(member.api.post(`/finds/${neighborFind.id}/gone`));
  return { organization, event, orgAsk, find };
}

async function addSafetyHistory(server, { member }) {
  const blockedProfile = await createActiveProfile(server);
  await createBlock(member, blockedProfile);
  await createBlock(blockedProfile, member);
  await createReport(server, { reporter: member, note: MEMBER_MARKER });
  return { report: await createReport(server, { targetType: 'profile', target: member }) };
}

/** Creates a `member` who has used every feature with `neighbor`, and resolves to what they made. */
export async function createMemberHistory(server, { neighbor } = {}) {
  neighbor ??= await createActiveProfile(server, { interests: ['books'] });
  const member = await createPendingProfile(server, {
    username: MEMBER_MARKER,
    displayName: MEMBER_MARKER,
    home: { lat: 40.682917, lng: -73.974123 },
    homeLabel: 'Pacific St & 6th Ave',
    interests: ['books'],
  });
  await createVouch(server, { voucher: neighbor, newMember: member });
  await requireSuccess(
    member.api.post('/device-tokens', { token: MEMBER_MARKER, platform: 'ios' }),
  );
  const photoUrl = await createUpload(member);
  await requireSuccess(member.api.patch('/me', { avatarUrl: photoUrl }));

  const parties = { member, neighbor, photoUrl };
  return {
    ...parties,
    ...(await addListingHistory(server, parties)),
    ...(await addExchangeHistory(server, parties)),
    ...(await addCommunityHistory(server, parties)),
    ...(await addSafetyHistory(server, parties)),
  };
}
