import { DAY_MS, HOUR_MS } from '@stoopside/domain/durations';
import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';
import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

const openList = ({ openApp, seed }, member = seed.members.rosa) =>
  openApp({ member, path: 'community/events' });

const openFlyer = ({ openApp, seed }, event, member = seed.members.rosa) =>
  openApp({ member, path: `events/${event.id}` });

async function openComposer(tools) {
  await openList(tools);
  await tools.press(t('events.create'));
}

async function openAttendees(tools) {
  await openFlyer(tools, tools.seed.events.repair);
  await tools.press(new RegExp(t('events.going.privacy')));
}

export const SCENES = {
  list: openList,

  async 'list-past'(tools) {
    await openList(tools);
    await tools.scrollToText('Movie night');
    await tools.scrollToText('Winter coat swap');
  },

  async 'list-only-past'(tools) {
    tools.server.clock.advance(30 * DAY_MS);
    await openList(tools);
  },

  async 'list-empty'(tools) {
    const home = offsetFromHome({ northM: 50_000 });
    await openList(tools, await createActiveProfile(tools.server, { home }));
  },

  ...createNetworkScenes('list', ['/events'], openList),

  flyer: (tools) => openFlyer(tools, tools.seed.events.flats),
  'flyer-going': (tools) => openFlyer(tools, tools.seed.events.seeds),
  'flyer-past': (tools) => openFlyer(tools, tools.seed.events.coats),
  'flyer-cancelled': (tools) => openFlyer(tools, tools.seed.events.movie),
  'flyer-gone': (tools) => openFlyer(tools, { id: crypto.randomUUID() }),

  async 'flyer-running'(tools) {
    const organization = tools.seed.organizations.garden;
    await openFlyer(tools, await createEvent(tools.server, { organization, startsInMs: -HOUR_MS }));
  },

  async 'flyer-details'(tools) {
    await openFlyer(tools, tools.seed.events.repair);
    await tools.scrollToText('Bring a lamp');
  },

  async 'flyer-long'(tools) {
    await openFlyer(tools, tools.seed.events.long);
    await tools.scrollToText('The courtyard');
  },

  ...createNetworkScenes('flyer', ['/events'], (tools) =>
    openFlyer(tools, tools.seed.events.flats),
  ),

  async 'flyer-pending'(tools) {
    await openFlyer(tools, tools.seed.events.flats, tools.seed.members.theo);
    await tools.press(t('events.going.action'));
  },

  async 'steward-menu'(tools) {
    await openFlyer(tools, tools.seed.events.repair);
    await tools.press(t('common.more'));
  },

  async 'cancel-prompt'(tools) {
    await openFlyer(tools, tools.seed.events.repair);
    await tools.press(t('common.more'));
    await tools.press(t('events.cancel.action'));
  },

  attendees: openAttendees,
  ...createNetworkScenes('attendees', ['/events/.+/attendees'], openAttendees),

  async 'attendees-empty'(tools) {
    await openFlyer(tools, tools.seed.events.long, tools.seed.members.maximiliana);
    await tools.press(new RegExp(t('events.going.privacy')));
  },

  async 'choose-host'(tools) {
    await createOrganization(tools.server, {
      steward: tools.seed.members.rosa,
      name: 'Carlton Ave Choir',
    });
    await openComposer(tools);
  },

  compose: openComposer,

  async 'compose-invalid'(tools) {
    await openComposer(tools);
    await tools.press(t('events.dateTime.timeOf', { label: t('events.form.ends') }));
    await tools.typeText(t('events.form.ends'), '09:00');
    await tools.press(t('events.form.submit'));
  },

  async edit(tools) {
    await openFlyer(tools, tools.seed.events.repair);
    await tools.press(t('common.more'));
    await tools.press(t('events.form.editTitle'));
    await tools.scrollToText(t('events.form.place'), { exact: true });
  },

  async 'time-zone'(tools) {
    await openComposer(tools);
    await tools.press(t('events.timeZone.label'));
  },
};
