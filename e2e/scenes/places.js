import { createNetworkScenes } from '../browser/networkScenes.js';

const openList = ({ openApp, seed }) =>
  openApp({ member: seed.members.rosa, path: 'community/places' });

const openPlace = ({ openApp, seed }, placeKey) =>
  openApp({ member: seed.members.rosa, path: `places/${seed.places[placeKey].id}` });

export const SCENES = {
  list: openList,

  ...createNetworkScenes('list', ['/places'], openList),

  async 'list-empty'(tools) {
    await tools.server.db.execute({ text: 'DELETE FROM places' });
    await openList(tools);
  },

  fridge: (tools) => openPlace(tools, 'fridge'),
  garden: (tools) => openPlace(tools, 'garden'),

  ...createNetworkScenes('detail', ['/places'], (tools) => openPlace(tools, 'fridge')),
  'detail-gone': ({ openApp, seed }) =>
    openApp({ member: seed.members.rosa, path: `places/${crypto.randomUUID()}` }),
};
