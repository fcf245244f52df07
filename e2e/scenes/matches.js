import { t } from '../browser/i18n.js';

const getHintPattern = () => new RegExp(t('matches.give.summary', { count: 2 }));

async function typeLadderTitle({ openApp, typeText, waitForText, seed }) {
  await openApp({ member: seed.members.rosa, path: 'compose-listing?kind=give' });
  await typeText(t('common.form.title'), '8-foot step ladder');
  await waitForText(getHintPattern());
}

async function openMatches(tools) {
  await typeLadderTitle(tools);
  await tools.press(getHintPattern());
}

export const SCENES = {
  hint: typeLadderTitle,

  async 'hint-ask'({ openApp, typeText, scrollToText, seed }) {
    await openApp({ member: seed.members.rosa, path: 'compose-listing?kind=ask' });
    await typeText(t('common.form.title'), 'Looking for a guitar teacher');
    await scrollToText(t('matches.ask.summary', { count: 1 }));
  },

  list: openMatches,

  async 'list-empty'(tools) {
    await typeLadderTitle(tools);
    const { rosa, lena, amara } = tools.seed.members;
    for (const { id } of [lena, amara]) {
      await rosa.api.post('/blocks', { profileId: id });
    }
    await tools.press(getHintPattern());
  },

  async owner({ openApp, scrollToText, seed }) {
    await openApp({ member: seed.members.rosa, path: `listings/${seed.matches.tentAsk.id}` });
    await scrollToText(t('matches.title'));
  },

  async swap({ openApp, scrollToText, seed }) {
    await openApp({ member: seed.members.rosa });
    await scrollToText(t('matches.swap.title'));
  },

  async 'swap-request'({ openApp, press, seed }) {
    await openApp({ member: seed.members.rosa });
    await press(t('matches.swap.propose'));
  },

  async 'list-offline'(tools) {
    await openMatches(tools);
    await tools.goOffline();
  },
};
