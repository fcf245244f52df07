import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

const path = 'community/search';

async function searchFor(queryText, { openApp, typeText, seed }, member = seed.members.rosa) {
  await openApp({ member, path });
  await typeText(t('search.field'), queryText);
}

async function openResults(queryText, tools) {
  await searchFor(queryText, tools);
  await tools.page.getByRole('radio', { name: t('search.filters.all') }).waitFor();
}

export const SCENES = {
  async start({ openApp, typeText, page, press, waitForText, seed }) {
    await openApp({ member: seed.members.rosa, path });
    for (const queryText of ['moving boxes', 'ladder', 'sourdough']) {
      await typeText(t('search.field'), queryText);
      await page.keyboard.press('Enter');
    }
    await press(t('common.clear'));
    await waitForText(t('search.saved.title'));
  },

  async 'start-error'({ openApp, failRequests, seed }) {
    await failRequests('/saved-searches');
    await openApp({ member: seed.members.rosa, path });
  },

  async 'remove-saved'({ openApp, press, seed }) {
    await openApp({ member: seed.members.rosa, path });
    await press(t('search.saved.remove', { query: 'guitar' }));
  },

  results: (tools) => openResults('repair', tools),
  'results-find': (tools) => openResults('chair', tools),
  saved: (tools) => openResults('guitar', tools),
  'close-spelling': (tools) => openResults('sourdoguh', tools),
  empty: (tools) => openResults('canoe', tools),

  async places(tools) {
    await openResults('fridge', tools);
    await tools.press(t('search.filters.place'), 'radio');
  },

  async 'empty-filtered'(tools) {
    await openResults('ladder', tools);
    await tools.press(t('search.filters.give'), 'radio');
  },

  async 'pending-save'(tools) {
    await searchFor('bike', tools, tools.seed.members.theo);
    await tools.press(t('search.saved.save'));
  },

  ...createNetworkScenes('results', ['/search'], (tools) => openResults('ladder', tools)),
};
