import { createPass } from '@stoopside/dev/testing/factories/listings';
import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

const openHome = ({ openApp, seed }) => openApp({ member: seed.members.rosa });

async function passAllCardsExcept({ seed }, keptListing) {
  const { rosa } = seed.members;
  const { body } = await rosa.api.get('/deck?limit=50');
  for (const card of body.items.filter(({ id }) => id !== keptListing?.id)) {
    await createPass(rosa, card);
  }
}

/** `widthFraction` is the distance as a fraction of the screen's width, negative to the left. */
async function dragTopCard({ page, waitUntilSettled }, widthFraction) {
  const { width } = page.viewportSize();
  await page.getByRole('button', { name: t('deck.likeAndChat') }).waitFor();
  await waitUntilSettled();
  await page.mouse.move(width / 2, 330);
  await page.mouse.down();
  await page.mouse.move(width * (0.5 + widthFraction), 330, { steps: 8 });
}

async function showDrag(tools, widthFraction) {
  // The card does not tilt with Reduce Motion, which the other scenes have on.
  await tools.page.emulateMedia({ reducedMotion: 'no-preference' });
  await openHome(tools);
  await dragTopCard(tools, widthFraction);
}

async function submitListing({ press, typeText, choosePhoto, waitForText }) {
  await press(t('common.post.label'));
  await press(t('common.post.give'));
  await typeText(t('common.form.title'), 'Wooden ladder');
  await press(t('photos.add'));
  await choosePhoto();
  await waitForText(t('photos.countOfMax', { photoCount: 1, maxCount: 3 }));
  await press(t('listings.compose.post'));
}

export const SCENES = {
  deck: openHome,

  ...createNetworkScenes('deck', ['/deck', '/listings'], openHome),

  'drag-like': (tools) => showDrag(tools, 0.33),
  'drag-pass': (tools) => showDrag(tools, -0.33),

  async 'longest-card'(tools) {
    await passAllCardsExcept(tools, tools.seed.listings.long);
    await openHome(tools);
  },

  async 'mutual-like'(tools) {
    await passAllCardsExcept(tools, tools.seed.listings.long);
    await openHome(tools);
    await dragTopCard(tools, 0.45);
    await tools.page.mouse.up();
    await tools.waitForText(t('deck.mutualLike.title'));
  },

  async 'empty-deck'(tools) {
    await passAllCardsExcept(tools, tools.seed.listings.long);
    await openHome(tools);
    await tools.press(t('deck.pass'));
  },

  async 'empty-area'({ openApp, seed }) {
    const { theo } = seed.members;
    await theo.api.patch('/me', { homeLat: 42.65, homeLng: -73.75, homeLabel: '' });
    await openApp({ member: theo, path: 'home' });
  },

  async 'first-save'(tools) {
    const { title } = tools.seed.listings.long;
    await passAllCardsExcept(tools, tools.seed.listings.long);
    await openHome(tools);
    await tools.page.getByLabel(t('listings.saved.add', { title })).first().click();
  },

  async feed(tools) {
    await openHome(tools);
    await tools.scrollToText(t('listings.feed.title'));
  },

  async 'feed-without-matches'(tools) {
    await openHome(tools);
    await tools.press(t('common.categories.gift'), 'checkbox');
    await tools.press(t('listings.feed.kinds.ask'), 'checkbox');
    await tools.scrollToText(t('listings.feed.noMatches'));
  },

  async 'queued-listing'(tools) {
    await openHome(tools);
    await tools.goOffline();
    await submitListing(tools);
  },

  async 'failed-upload'(tools) {
    await openHome(tools);
    await tools.page.route('**/media', (route) => route.abort());
    await submitListing(tools);
  },

  async 'like-pending'({ openApp, press, seed }) {
    await openApp({ member: seed.members.theo, path: 'home' });
    await press(t('deck.likeAndChat'));
  },
};
