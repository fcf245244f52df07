const openList = ({ openApp, seed }) =>
  openApp({ member: seed.members.rosa, path: 'community/places' });

const openPlace = ({ openApp, seed }, placeKey) =>
  openApp({ member: seed.members.rosa, path: `places/${seed.places[placeKey].id}` });

export const SCENES = {
  list: openList,

  async 'list-loading'(tools) {
    await tools.holdRequests('/places');
    await openList(tools);
  },

  async 'list-error'(tools) {
    await tools.failRequests('/places');
    await openList(tools);
  },

  async 'list-empty'(tools) {
    await tools.server.db.execute({ text: 'DELETE FROM places' });
    await openList(tools);
  },

  async 'list-offline'(tools) {
    await openList(tools);
    await tools.waitForText('Dean Street Fridge');
    await tools.goOffline();
  },

  fridge: (tools) => openPlace(tools, 'fridge'),
  garden: (tools) => openPlace(tools, 'garden'),

  async 'detail-error'(tools) {
    await tools.failRequests('/places');
    await openPlace(tools, 'fridge');
  },
};
