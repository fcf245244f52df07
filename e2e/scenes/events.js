import { DAY_MS, HOUR_MS } from '@stoopside/domain/durations';
import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';

const openList = ({ openApp, seed }, member = seed.members.rosa) =>
  openApp({ member, path: 'community/events' });

const openFlyer = ({ openApp, seed }, event, member = seed.members.rosa) =>
  openApp({ member, path: `events/${event.id}` });

async function openComposer(tools) {
  await openList(tools);
  await tools.press('New event');
}

export const SCENES = {
  list: (tools) => openList(tools),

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

  async 'list-loading'(tools) {
    await tools.holdRequests('/events');
    await openList(tools);
  },

  async 'list-error'(tools) {
    await tools.failRequests('/events');
    await openList(tools);
  },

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

  async 'flyer-loading'(tools) {
    await tools.holdRequests('/events');
    await openFlyer(tools, tools.seed.events.flats);
  },

  async 'steward-menu'(tools) {
    await openFlyer(tools, tools.seed.events.repair);
    await tools.press('More options');
  },

  async 'cancel-prompt'(tools) {
    await openFlyer(tools, tools.seed.events.repair);
    await tools.press('More options');
    await tools.press('Cancel event');
  },

  async attendees(tools) {
    await openFlyer(tools, tools.seed.events.repair);
    await tools.press(/are going/);
  },

  async 'attendees-empty'(tools) {
    await openFlyer(tools, tools.seed.events.long, tools.seed.members.maximiliana);
    await tools.press(/Nobody has signed up/);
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
    await tools.press('Ends: time');
    await tools.typeText('Ends', '09:00');
    await tools.press('Post event');
  },

  async edit(tools) {
    await openFlyer(tools, tools.seed.events.repair);
    await tools.press('More options');
    await tools.press('Edit event');
    await tools.scrollToText(/^Place$/);
  },

  async 'time-zone'(tools) {
    await openComposer(tools);
    await tools.press('Time zone');
  },
};
