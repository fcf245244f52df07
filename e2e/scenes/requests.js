import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createExchangeRequest } from '@stoopside/dev/testing/factories/requests';

function openListing({ openApp, seed }, listing, member = seed.members.rosa) {
  return openApp({ member, path: `listings/${listing.id}` });
}

async function fillRequestSheet(tools) {
  await openListing(tools, tools.seed.listings.guitar);
  await tools.press('Request');
  await tools.typeText('Note', "I've had a guitar in the closet for ten years. It's time.");
  await tools.press('Spanish conversation', 'checkbox');
}

export const SCENES = {
  sheet: fillRequestSheet,

  async 'sheet-error'(tools) {
    await fillRequestSheet(tools);
    await tools.failRequests('/requests');
    await tools.press('Send request');
  },

  async 'sheet-gift'(tools) {
    await openListing(tools, tools.seed.listings.pothos);
    await tools.press('Request');
  },

  async 'sheet-promised-loan'(tools) {
    await openListing(tools, tools.seed.exchanges.loan.listing, tools.seed.members.marcus);
    await tools.press('Get in line');
    await tools.press('Send request');
  },

  async 'edit-terms'({ openApp, press, seed }) {
    await openApp({ member: seed.members.marcus, path: `chats/${seed.exchanges.pending.chatId}` });
    await press('Edit terms');
  },

  'already-requested': (tools) =>
    openListing(tools, tools.seed.listings.spanish, tools.seed.members.marcus),

  async 'owner-list'(tools) {
    const { listing } = tools.seed.exchanges.calledOff;
    await createExchangeRequest(tools.server, { listing, requester: tools.seed.members.dev });
    await openListing(tools, listing);
    await tools.waitForText('Earlier requests');
    await tools.scrollToText(/^Requests$/);
  },

  async 'owner-list-empty'(tools) {
    await openListing(tools, await createListing(tools.server, { owner: tools.seed.members.rosa }));
    await tools.scrollToText('Nobody is waiting');
  },
};
