import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';

const path = 'community/board';
const REMOTE_HOME = { lat: 41.7, lng: -73.92 };

async function openBoardAt(sectionTitle, { openApp, scrollToText, seed }) {
  await openApp({ member: seed.members.rosa, path });
  await scrollToText(sectionTitle);
}

async function openEmptyBoard({ openApp, server }) {
  await openApp({ member: await createActiveProfile(server, { home: REMOTE_HOME }), path });
}

export const SCENES = {
  top: ({ openApp, seed }) => openApp({ member: seed.members.rosa, path }),
  asks: (tools) => openBoardAt("This week's asks", tools),
  neighbors: (tools) => openBoardAt('Neighbors like you', tools),
  organizations: (tools) => openBoardAt('Organizations', tools),

  empty: openEmptyBoard,

  async 'empty-organizations'(tools) {
    await openEmptyBoard(tools);
    await tools.scrollToText('Organizations');
  },

  async loading({ openApp, holdRequests, seed }) {
    await holdRequests('/board');
    await openApp({ member: seed.members.rosa, path });
  },

  async error({ openApp, failRequests, seed }) {
    await failRequests('/board');
    await openApp({ member: seed.members.rosa, path });
  },

  async offline({ openApp, waitForText, goOffline, seed }) {
    await openApp({ member: seed.members.rosa, path });
    await waitForText('Around the block');
    await goOffline();
  },
};
