import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

const path = 'community/board';
const REMOTE_HOME = { lat: 41.7, lng: -73.92 };

const openBoard = ({ openApp, seed }) => openApp({ member: seed.members.rosa, path });

async function openBoardAt(sectionTitle, tools) {
  await openBoard(tools);
  await tools.scrollToText(sectionTitle);
}

async function openEmptyBoard({ openApp, server }) {
  await openApp({ member: await createActiveProfile(server, { home: REMOTE_HOME }), path });
}

export const SCENES = {
  top: openBoard,
  asks: (tools) => openBoardAt(t('board.orgAsks'), tools),
  neighbors: (tools) => openBoardAt(t('board.neighbors'), tools),
  organizations: (tools) => openBoardAt(t('board.organizations'), tools),

  empty: openEmptyBoard,

  async 'empty-organizations'(tools) {
    await openEmptyBoard(tools);
    await tools.scrollToText(t('board.organizations'));
  },

  ...createNetworkScenes('top', ['/board'], openBoard),
};
