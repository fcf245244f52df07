import { createFind } from '@stoopside/dev/testing/factories/finds';
import {
  createActiveProfile,
  DEFAULT_HOME,
  offsetFromHome,
} from '@stoopside/dev/testing/factories/profiles';
import { DAY_MS } from '@stoopside/domain/durations';
import { act, screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { composeFind, submitFind } from '../support/findComposer';
import { waitForRowCount } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

describe('acceptance check 8: find with photos', () => {
  async function composeFindWithThreePhotos() {
    const member = await composeFind(phone);
    for (const photoCount of [2, 3]) {
      await press('Add a photo');
      await press('Take a photo');
      await screen.findByText(`${photoCount} of 3`);
    }
    return member;
  }

  it('posts 3 photos at the GPS corner', async () => {
    const member = await composeFindWithThreePhotos();

    expect(await submitFind(member)).toMatchObject({
      ...DEFAULT_HOME,
      cornerLabel: 'Dean St',
      photoUrls: Array(3).fill(expect.stringContaining('/media/')),
    });
  });

  it('offers no 4th photo', async () => {
    await composeFindWithThreePhotos();

    expect(screen.queryByRole('button', { name: 'Add a photo' })).not.toBeOnTheScreen();
  });
});

describe('acceptance check 8: find expiry', () => {
  it('removes a cached find from the map at the 24-hour mark', async () => {
    await createFind(server);
    await phone.launchAsNewMember('community/finds');
    await screen.findByLabelText('Find, Oak chair');
    await phone.setAirplaneMode(true);

    phone.advanceClocks(DAY_MS);
    await phone.returnFromBackground();

    await screen.findByText('Nothing on the curb right now.');
    expect(screen.queryByLabelText('Find, Oak chair')).not.toBeOnTheScreen();
  });
});

describe('acceptance check 9: find alert', () => {
  /** Resolves to the pushes that a find causes for a phone whose member lives `distanceM` from it. */
  async function listPushesAtDistance(distanceM) {
    const home = offsetFromHome({ northM: distanceM });
    const member = await createActiveProfile(server, {
      home,
      stoopAlerts: true,
      alertRadiusM: 500,
    });
    await phone.launchApp({ member });
    await waitForRowCount(server, 'device_tokens', 1);
    await createFind(server);
    await server.runQueuedJobs();
    return server.pushSender.pushes;
  }

  it('sends a member 300 m away a push that opens the find', async () => {
    const [push] = await listPushesAtDistance(300);

    await act(async () => phone.services.notifications.tapPush(push));

    expect(await screen.findByRole('heading', { name: 'Oak chair' })).toBeOnTheScreen();
  });

  it('sends no push to a member 900 m away', async () => {
    expect(await listPushesAtDistance(900)).toHaveLength(0);
  });
});
