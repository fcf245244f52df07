import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createExchangeRequest } from '@stoopside/dev/testing/factories/requests';
import { t } from '../browser/i18n.js';

function openListing({ openApp, seed }, listing, member = seed.members.rosa) {
  return openApp({ member, path: `listings/${listing.id}` });
}

async function fillRequestSheet(tools) {
  await openListing(tools, tools.seed.listings.guitar);
  await tools.press(t('requests.button.available'));
  await tools.typeText(
    t('requests.sheet.note'),
    "I've had a guitar in the closet for ten years. It's time.",
  );
  await tools.press('Spanish conversation', 'checkbox');
}

export const SCENES = {
  sheet: fillRequestSheet,

  async 'sheet-error'(tools) {
    await fillRequestSheet(tools);
    await tools.failRequests('/requests');
    await tools.press(t('requests.sheet.submit'));
  },

  async 'sheet-gift'(tools) {
    await openListing(tools, tools.seed.listings.pothos);
    await tools.press(t('requests.button.available'));
  },

  async 'sheet-promised-loan'(tools) {
    await openListing(tools, tools.seed.exchanges.loan.listing, tools.seed.members.marcus);
    await tools.press(t('requests.button.in_progress'));
    await tools.press(t('requests.sheet.submit'));
  },

  async 'edit-terms'({ openApp, press, seed }) {
    await openApp({ member: seed.members.marcus, path: `chats/${seed.exchanges.pending.chatId}` });
    await press(t('requests.actions.editTerms'));
  },

  'already-requested': (tools) =>
    openListing(tools, tools.seed.listings.spanish, tools.seed.members.marcus),

  async 'owner-list'(tools) {
    const { listing } = tools.seed.exchanges.calledOff;
    await createExchangeRequest(tools.server, { listing, requester: tools.seed.members.dev });
    await openListing(tools, listing);
    await tools.waitForText(t('requests.list.ended'));
    await tools.scrollToText(t('requests.list.open'), { exact: true });
  },

  async 'owner-list-empty'(tools) {
    await openListing(tools, await createListing(tools.server, { owner: tools.seed.members.rosa }));
    await tools.scrollToText(t('requests.list.empty'));
  },
};
