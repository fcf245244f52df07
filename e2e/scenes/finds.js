import { DAY_MS } from '@stoopside/domain/durations';
import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

// The tab opens on the map, or with large text on the list.
const openTab = ({ openApp, seed }, settings) =>
  openApp({ member: seed.members.rosa, path: 'community/finds', ...settings });

const openFind = ({ openApp, seed }, findKey, settings) =>
  openApp({ member: seed.members.rosa, path: `finds/${seed.finds[findKey].id}`, ...settings });

async function openMap(tools, settings) {
  await openTab(tools, settings);
  if (tools.isLargeText) {
    await tools.press(t('map.showMap'));
  }
}

async function openList(tools) {
  await openTab(tools);
  if (!tools.isLargeText) {
    await tools.press(t('map.showList'));
  }
}

async function openDirections(tools, settings) {
  await openFind(tools, 'chair', settings);
  await tools.press(t('map.directions.title'));
}

export const SCENES = {
  map: openMap,
  ...createNetworkScenes('map', ['/finds', '/places'], openMap),

  async 'map-empty'(tools) {
    tools.server.clock.advance(DAY_MS);
    await openMap(tools);
  },

  async 'map-pending'(tools) {
    await openMap(tools, { member: tools.seed.members.theo });
    await tools.press(t('finds.pinFind'));
  },

  async 'map-filtered'(tools) {
    await openMap(tools);
    await tools.press(t('map.filters.fridge'), 'checkbox');
  },

  async 'map-zoomed-out'(tools) {
    await openMap(tools);
    await tools.waitUntilSettled();
    await tools.page.mouse.move(195, 420);
    await tools.page.mouse.wheel(0, 900);
  },

  async 'map-same-corner'(tools) {
    await openMap(tools);
    await tools.press(t('map.cluster', { count: 2 }));
  },

  async 'map-location-denied'(tools) {
    await openMap(tools, { denied: 'location' });
    await tools.press(t('map.recenter'));
  },

  async 'map-queued-find'(tools) {
    await openMap(tools);
    await tools.goOffline();
    await tools.choosePhoto(t('finds.pinFind'));
    await tools.typeText(t('common.form.title'), 'Wooden step stool');
    await tools.press(t('finds.compose.submit'));
  },

  list: openList,
  ...createNetworkScenes('list', ['/finds', '/places'], openList),

  async 'list-empty'(tools) {
    tools.server.clock.advance(DAY_MS);
    await openList(tools);
  },

  'list-without-map': (tools) => openTab(tools, { map: 'off' }),

  async 'map-chosen'(tools) {
    await openMap(tools);
    await tools.press(t('finds.pin', { title: 'Oak dining chair' }));
  },

  detail: (tools) => openFind(tools, 'chair'),
  'detail-ending-soon': (tools) => openFind(tools, 'endingSoon'),
  'detail-reported-gone': (tools) => openFind(tools, 'reportedGone'),
  'detail-gone': (tools) => openFind(tools, 'expired'),

  ...createNetworkScenes('detail', ['/finds'], (tools) => openFind(tools, 'chair')),

  async 'detail-actions'(tools) {
    await openFind(tools, 'chair');
    await tools.scrollToText(t('finds.detail.shareCorner'));
  },

  async 'detail-menu'(tools) {
    await openFind(tools, 'chair');
    await tools.press(t('common.more'));
  },

  async 'detail-gone-prompt'(tools) {
    await openFind(tools, 'chair');
    await tools.press(t('finds.detail.gone'));
  },

  directions: openDirections,
  'directions-without-map': (tools) => openDirections(tools, { map: 'off' }),

  async 'directions-gone'(tools) {
    const { id, poster } = tools.seed.finds.chair;
    await openDirections(tools, { denied: 'location' });
    await poster.api.post(`/finds/${id}/gone`);
    await tools.waitForText(t('finds.gone.title'));
  },
};
