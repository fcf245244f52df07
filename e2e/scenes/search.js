const path = 'community/search';

async function searchFor(queryText, { openApp, typeText, seed }, member = seed.members.rosa) {
  await openApp({ member, path });
  await typeText('Search nearby', queryText);
}

async function openResults(queryText, tools) {
  await searchFor(queryText, tools);
  await tools.page.getByRole('radio', { name: 'All' }).waitFor();
}

export const SCENES = {
  async start({ openApp, typeText, page, press, waitForText, seed }) {
    await openApp({ member: seed.members.rosa, path });
    for (const queryText of ['moving boxes', 'ladder', 'sourdough']) {
      await typeText('Search nearby', queryText);
      await page.keyboard.press('Enter');
    }
    await press('Clear');
    await waitForText('Saved searches');
  },

  async 'start-error'({ openApp, failRequests, seed }) {
    await failRequests('/saved-searches');
    await openApp({ member: seed.members.rosa, path });
  },

  async 'remove-saved'({ openApp, press, seed }) {
    await openApp({ member: seed.members.rosa, path });
    await press('Remove “guitar”');
  },

  results: (tools) => openResults('repair', tools),
  'results-find': (tools) => openResults('chair', tools),
  saved: (tools) => openResults('guitar', tools),
  'close-spelling': (tools) => openResults('sourdoguh', tools),
  empty: (tools) => openResults('canoe', tools),

  async places(tools) {
    await openResults('fridge', tools);
    await tools.press('Places', 'radio');
  },

  async 'empty-filtered'(tools) {
    await openResults('ladder', tools);
    await tools.press('Gives', 'radio');
  },

  async 'pending-save'(tools) {
    await searchFor('bike', tools, tools.seed.members.theo);
    await tools.press('Save this search');
  },

  async loading(tools) {
    await tools.holdRequests('/search');
    await openResults('ladder', tools);
  },

  async error(tools) {
    await tools.failRequests('/search');
    await openResults('ladder', tools);
  },

  async offline(tools) {
    await openResults('ladder', tools);
    await tools.waitForText('Save this search');
    await tools.goOffline();
  },
};
