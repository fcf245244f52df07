import { DAY_MS } from '@stoopside/domain/durations';

const openMap = ({ openApp, seed }, settings) =>
  openApp({ member: seed.members.rosa, path: 'community/finds', ...settings });

const openFind = ({ openApp, seed }, findKey, settings) =>
  openApp({ member: seed.members.rosa, path: `finds/${seed.finds[findKey].id}`, ...settings });

async function openEmptyMap(tools) {
  tools.server.clock.advance(DAY_MS);
  await openMap(tools);
}

async function openFailedMap(tools) {
  await tools.failRequests('/finds');
  await tools.failRequests('/places');
  await openMap(tools);
}

async function openDirections(tools, settings) {
  await openFind(tools, 'chair', settings);
  await tools.press('Directions');
}

export const SCENES = {
  map: (tools) => openMap(tools),
  'map-empty': openEmptyMap,
  'map-error': openFailedMap,

  async 'map-filtered'(tools) {
    await openMap(tools);
    await tools.press('Fridges', 'checkbox');
  },

  async 'map-zoomed-out'(tools) {
    await openMap(tools);
    await tools.waitForText('hr left');
    await tools.page.mouse.move(195, 420);
    await tools.page.mouse.wheel(0, 900);
  },

  async 'map-same-corner'(tools) {
    await openMap(tools);
    await tools.press('2 pins here');
  },

  async 'map-loading'(tools) {
    await tools.holdRequests('/finds');
    await tools.holdRequests('/places');
    await openMap(tools);
  },

  async 'map-location-denied'(tools) {
    await openMap(tools, { denied: 'location' });
    await tools.press('Center on my location');
  },

  async 'map-queued-find'(tools) {
    await openMap(tools);
    await tools.waitForText('hr left');
    await tools.goOffline();
    await tools.choosePhoto('Pin a find');
    await tools.typeText('Title', 'Wooden step stool');
    await tools.press('Pin it');
  },

  async list(tools) {
    await openMap(tools);
    await tools.press('List');
  },

  async 'list-empty'(tools) {
    await openEmptyMap(tools);
    await tools.press('List');
  },

  async 'list-error'(tools) {
    await openFailedMap(tools);
    await tools.press('List');
  },

  'list-without-map': (tools) => openMap(tools, { map: 'off' }),

  // Choosing the map keeps it open at large text sizes too.
  async 'map-chosen'(tools) {
    await openMap(tools);
    await tools.press('List');
    await tools.press('Map');
    await tools.press('Find, Oak dining chair');
  },

  detail: (tools) => openFind(tools, 'chair'),
  'detail-ending-soon': (tools) => openFind(tools, 'endingSoon'),
  'detail-reported-gone': (tools) => openFind(tools, 'reportedGone'),
  'detail-gone': (tools) => openFind(tools, 'expired'),

  async 'detail-loading'(tools) {
    await tools.holdRequests('/finds');
    await openFind(tools, 'chair');
  },

  async 'detail-error'(tools) {
    await tools.failRequests('/finds');
    await openFind(tools, 'chair');
  },

  async 'detail-menu'(tools) {
    await openFind(tools, 'chair');
    await tools.press('More options');
  },

  async 'detail-gone-prompt'(tools) {
    await openFind(tools, 'chair');
    await tools.press("It's gone");
  },

  directions: (tools) => openDirections(tools),
  'directions-without-map': (tools) => openDirections(tools, { map: 'off' }),

  async 'directions-gone'(tools) {
    const { id, poster } = tools.seed.finds.chair;
    await openDirections(tools, { denied: 'location' });
    await poster.api.post(`/finds/${id}/gone`);
    await tools.waitForText('This find is gone');
  },
};
