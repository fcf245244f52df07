async function typeLadderTitle({ openApp, typeText, waitForText, seed }) {
  await openApp({ member: seed.members.rosa, path: 'compose-listing?kind=give' });
  await typeText('Title', '8-foot step ladder');
  await waitForText('2 neighbors are asking for this');
}

export const SCENES = {
  hint: typeLadderTitle,

  async 'hint-ask'({ openApp, typeText, scrollToText, seed }) {
    await openApp({ member: seed.members.rosa, path: 'compose-listing?kind=ask' });
    await typeText('Title', 'Looking for a guitar teacher');
    await scrollToText('1 neighbor is giving this');
  },

  async list(tools) {
    await typeLadderTitle(tools);
    await tools.press(/2 neighbors are asking/);
  },

  async 'list-empty'(tools) {
    await typeLadderTitle(tools);
    const { rosa, lena, amara } = tools.seed.members;
    for (const { id } of [lena, amara]) {
      await rosa.api.post('/blocks', { profileId: id });
    }
    await tools.press(/2 neighbors are asking/);
  },

  async owner({ openApp, scrollToText, seed }) {
    await openApp({ member: seed.members.rosa, path: `listings/${seed.matches.tentAsk.id}` });
    await scrollToText('Matches');
  },

  async swap({ openApp, scrollToText, seed }) {
    await openApp({ member: seed.members.rosa });
    await scrollToText('You two could swap');
  },

  async 'swap-request'({ openApp, press, seed }) {
    await openApp({ member: seed.members.rosa });
    await press('Propose this swap');
  },
};
