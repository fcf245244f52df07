import { createPass } from '@stoopside/dev/testing/factories/listings';

const openHome = ({ openApp, seed }) => openApp({ member: seed.members.rosa });

async function passAllCardsExcept({ seed }, keptListing) {
  const { rosa } = seed.members;
  const { body } = await rosa.api.get('/deck?limit=50');
  for (const card of body.items.filter(({ id }) => id !== keptListing?.id)) {
    await createPass(rosa, card);
  }
}

async function dragTopCard({ page }, distanceX) {
  await page.getByRole('button', { name: /^Top card/ }).waitFor();
  await page.mouse.move(195, 330);
  await page.mouse.down();
  await page.mouse.move(195 + distanceX, 330, { steps: 8 });
}

async function showDrag(tools, distanceX) {
  // The card does not tilt with Reduce Motion, which the other scenes have on.
  await tools.page.emulateMedia({ reducedMotion: 'no-preference' });
  await openHome(tools);
  await dragTopCard(tools, distanceX);
}

async function submitListing({ press, typeText, choosePhoto, waitForText }) {
  await press('New post');
  await press('Post a Give');
  await typeText('Title', 'Wooden ladder');
  await press('Add a photo');
  await choosePhoto();
  await waitForText('1 of 3');
  await press('Post');
}

export const SCENES = {
  deck: openHome,

  async loading(tools) {
    await tools.holdRequests('/deck');
    await tools.holdRequests('/listings');
    await openHome(tools);
  },

  async error(tools) {
    await tools.failRequests('/deck');
    await tools.failRequests('/listings');
    await openHome(tools);
  },

  'drag-like': (tools) => showDrag(tools, 130),
  'drag-pass': (tools) => showDrag(tools, -130),

  async 'longest-card'(tools) {
    await passAllCardsExcept(tools, tools.seed.listings.long);
    await openHome(tools);
  },

  async 'mutual-like'(tools) {
    await passAllCardsExcept(tools, tools.seed.listings.long);
    await openHome(tools);
    await dragTopCard(tools, 170);
    await tools.page.mouse.up();
    await tools.waitForText("It's mutual!");
  },

  async 'empty-deck'(tools) {
    await passAllCardsExcept(tools, tools.seed.listings.long);
    await openHome(tools);
    await tools.press('Pass');
  },

  async 'empty-area'({ openApp, seed }) {
    const { theo } = seed.members;
    await theo.api.patch('/me', { homeLat: 42.65, homeLng: -73.75, homeLabel: '' });
    await openApp({ member: theo, path: 'home' });
  },

  async 'first-save'(tools) {
    await openHome(tools);
    await tools.page
      .getByRole('button', { name: /^Save / })
      .first()
      .click();
  },

  async feed(tools) {
    await openHome(tools);
    await tools.waitForText(/^About /);
    await tools.scrollToText('Recent activity');
  },

  async 'feed-without-matches'(tools) {
    await openHome(tools);
    await tools.press('Gift', 'checkbox');
    await tools.press('Asks', 'checkbox');
    await tools.scrollToText('Nothing like that');
  },

  async 'queued-listing'(tools) {
    await openHome(tools);
    await tools.waitForText(/^About /);
    await tools.goOffline();
    await submitListing(tools);
  },

  async 'failed-upload'(tools) {
    await openHome(tools);
    await tools.page.route('**/media', (route) => route.abort());
    await submitListing(tools);
  },
};
