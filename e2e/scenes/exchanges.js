import { getUpcomingTime } from '@stoopside/dev/seed/exchangeSteps';
import {
  applyRequestAction,
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeRequest,
  proposePickup,
} from '@stoopside/dev/testing/factories/requests';
import { t } from '../browser/i18n.js';

function openThread({ openApp, seed }, { chatId }, member = seed.members.rosa) {
  return openApp({ member, path: `chats/${chatId}` });
}

async function openLoanWithProposal(tools, member) {
  const { loan } = tools.seed.exchanges;
  const times = [
    getUpcomingTime(1, '09:00'),
    getUpcomingTime(1, '17:00'),
    getUpcomingTime(2, '12:00'),
  ];
  await proposePickup(loan.owner, loan, { times, spot: 'The library steps' });
  await openThread(tools, loan, member);
}

export const SCENES = {
  received: (tools) => openThread(tools, tools.seed.exchanges.pending),

  async 'sent-swap'(tools) {
    const { guitar, spanish } = tools.seed.listings;
    const swap = await createExchangeRequest(tools.server, {
      listing: guitar,
      offeredListing: spanish,
      note: "I've had a guitar in the closet for ten years. It's time.",
      terms: 'Four half-hour lessons each.',
    });
    await openThread(tools, swap);
  },

  async loading(tools) {
    await tools.holdRequests('/requests');
    await openThread(tools, tools.seed.exchanges.pending);
  },

  async error(tools) {
    await tools.failRequests('/requests');
    await openThread(tools, tools.seed.exchanges.pending);
  },

  async 'terms-changed'(tools) {
    const { pending } = tools.seed.exchanges;
    const terms = 'Three 1-hour lessons for a tune-up and new brake pads.';
    await pending.requester.api.patch(`/requests/${pending.id}`, { terms });
    await openThread(tools, pending);
  },

  'in-line': (tools) => openThread(tools, tools.seed.exchanges.inLine),

  async declined(tools) {
    const { pending } = tools.seed.exchanges;
    await applyRequestAction(pending.owner, pending, 'decline');
    await openThread(tools, pending, pending.requester);
  },

  async accepted(tools) {
    await openThread(tools, tools.seed.exchanges.pending);
    await tools.press(t('requests.actions.accept'));
    await tools.waitForText(t('requests.terms.agreed'));
  },

  async 'pickup-sheet'(tools) {
    await openThread(tools, tools.seed.exchanges.pickup);
    await tools.press(t('requests.pickup.change'));

    await tools.press(t('requests.pickup.addTime'));
  },

  'loan-pickup-choice': (tools) => openLoanWithProposal(tools, tools.seed.members.rosa),
  'loan-pickup-waiting': (tools) => openLoanWithProposal(tools, tools.seed.members.lena),
  'pickup-confirmed': (tools) => openThread(tools, tools.seed.exchanges.pickup),

  async 'call-off-dialog'(tools) {
    await openThread(tools, tools.seed.exchanges.pickup);
    await tools.press(t('requests.actions.callOff'));
  },

  async 'called-off'(tools) {
    const { members, listings } = tools.seed;
    const exchange = await createAcceptedRequest(tools.server, {
      listing: listings.spanish,
      requester: members.amara,
      terms: 'A lesson for a portrait sketch.',
    });
    await applyRequestAction(members.amara, exchange, 'cancel');
    await openThread(tools, exchange);
  },

  async 'gift-done'(tools) {
    const { members, listings } = tools.seed;
    const gift = await createCompletedRequest(tools.server, {
      listing: listings.pothos,
      requester: members.rosa,
    });
    await openThread(tools, gift);
  },

  async 'thank-you-sheet'(tools) {
    await openThread(tools, tools.seed.exchanges.receivedGift);
    await tools.press(t('requests.review.yes'));
    await tools.typeText(
      t('requests.thankYou.own'),
      'My nieces have not looked at a screen since.',
    );
  },

  thanked: (tools) => openThread(tools, tools.seed.exchanges.thanked),
  'read-only-review': (tools) => openThread(tools, tools.seed.exchanges.readOnly),
};
