import { describe, expect, it } from 'vitest';
import {
  isActionAllowed,
  isGiftExchange,
  isGiftReceiver,
  REQUEST_TRANSITIONS,
} from './exchangeRequests.js';

const PARTIES = { ownerId: 'owner', requesterId: 'requester' };

describe('isActionAllowed', () => {
  it.each([
    ['owner', 'pending', ['accept', 'decline']],
    ['requester', 'pending', ['editTerms', 'cancel']],
    ['owner', 'accepted', ['callOff', 'complete']],
    ['requester', 'accepted', ['callOff', 'complete']],
    ['owner', 'declined', []],
    ['requester', 'cancelled', []],
    ['requester', 'done', []],
  ])('gives the %s of a %s request the actions %j', (profileId, status, expectedActions) => {
    const allowedActions = Object.keys(REQUEST_TRANSITIONS).filter((action) =>
      isActionAllowed({ ...PARTIES, status }, profileId, action),
    );

    expect(allowedActions).toEqual(expectedActions);
  });
});

describe('isGiftExchange', () => {
  it.each([
    { category: 'good', terms: '', offeredListingId: null, expected: true },
    { category: 'gift', terms: 'Friday at noon', offeredListingId: null, expected: true },
    { category: 'good', terms: 'A loaf of bread', offeredListingId: null, expected: false },
    { category: 'skill', terms: '', offeredListingId: 'listing', expected: false },
  ])(
    'is $expected for category $category, terms $terms and offeredListingId $offeredListingId',
    ({ category, expected, ...fields }) => {
      expect(isGiftExchange({ category }, fields)).toBe(expected);
    },
  );
});

describe('isGiftReceiver', () => {
  it.each([
    ['give', 'requester'],
    ['ask', 'owner'],
  ])('on a listing of kind %s is true only for the %s', (listingKind, expectedReceiverId) => {
    const gift = { ...PARTIES, isGift: true, listingKind };

    const receiverIds = Object.values(PARTIES).filter((id) => isGiftReceiver(gift, id));

    expect(receiverIds).toEqual([expectedReceiverId]);
  });
});
