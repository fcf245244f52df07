import { createFind } from '@stoopside/dev/testing/factories/finds';
import {
  createActiveProfile,
  DEFAULT_HOME,
  offsetFromHome,
} from '@stoopside/dev/testing/factories/profiles';
import { HOUR_MS } from '@stoopside/domain/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, typeText } from './support/actions';
import { setUpTestApp } from './support/testApp';

const { server, phone } = setUpTestApp();

/** Opens the composer from the map; the fake camera then returns one photo. */
async function composeFind() {
  const member = await createActiveProfile(server);
  await phone.launchApp({ member, path: 'community/finds' });
  await press('Pin a find');
  await screen.findByText('1 of 3');
  await typeText('Title', 'Pine shelf');
  return member;
}

/** Resolves to the find as the server stored it. */
async function submitFind(member) {
  await press('Pin it');
  await screen.findByText('24 hr left');
  return (await member.api.get('/finds')).body.items[0];
}

async function queueFindOffline() {
  await composeFind();
  await screen.findByDisplayValue('Dean St');
  await phone.setAirplaneMode(true);
  await press('Pin it');
  await screen.findByText('Waiting to send');
}

describe('acceptance check 8: find with photos', () => {
  async function composeFindWithThreePhotos() {
    const member = await composeFind();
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

describe('the find composer', () => {
  it('offers the library when the camera is denied', async () => {
    phone.services.photoPicker.takePhoto.mockResolvedValue({ isDenied: true, images: [] });
    await phone.launchApp({ member: await createActiveProfile(server), path: 'community/finds' });

    await press('Pin a find');

    expect(await screen.findByText('Choose from library')).toBeOnTheScreen();
  });

  it('takes the corner from the map when location is denied', async () => {
    const corner = offsetFromHome({ eastM: 200 });
    phone.services.location.requestPosition.mockResolvedValue({
      isDenied: true,
      coordinates: null,
    });
    const member = await composeFind();
    await screen.findByText('Location is off for Stoopside');

    await fireEvent(screen.getByTestId('map'), 'mapPress', corner);

    expect(await submitFind(member)).toMatchObject(corner);
  });

  it('takes the corner from a pasted link', async () => {
    phone.services.system.readClipboard.mockResolvedValue('Here: geo:40.6777,-73.9688');
    const member = await composeFind();

    await press('Paste a link');

    expect(await submitFind(member)).toMatchObject({ lat: 40.6777, lng: -73.9688 });
  });

  it("reads GPS again when a restored draft's only photo is replaced", async () => {
    const newCorner = offsetFromHome({ northM: 600 });
    const member = await composeFind();
    await press('Close');
    phone.services.location.requestPosition.mockResolvedValue({ coordinates: newCorner });
    await press('Pin a find');

    await press('Remove photo 1');
    await press('Add a photo');
    await press('Take a photo');

    expect(await submitFind(member)).toMatchObject(newCorner);
  });

  it('says why a short link gives no corner', async () => {
    phone.services.system.readClipboard.mockResolvedValue('https://maps.app.goo.gl/Zy9XwVu8');
    await composeFind();

    await press('Paste a link');

    expect(await screen.findByText(/A short link doesn't say where/)).toBeOnTheScreen();
  });

  it('offers to confirm a live find within 50 m of a corner link', async () => {
    await createFind(server, offsetFromHome({ northM: 45 }));
    const path = `corner?lat=${DEFAULT_HOME.lat}&lng=${DEFAULT_HOME.lng}`;
    await phone.launchApp({ member: await createActiveProfile(server), path });
    await screen.findByText('Same thing?');

    await press('Yes, still there');

    expect(await screen.findByText('Still there just now')).toBeOnTheScreen();
  });
});

describe('a find pinned offline', () => {
  it('has 21 hours left when it is sent 3 hours late', async () => {
    await queueFindOffline();
    phone.advanceClocks(3 * HOUR_MS);

    await phone.setAirplaneMode(false);

    expect(await screen.findByText('21 hr left')).toBeOnTheScreen();
  });

  it('is refused 25 hours late, and its title and photo stay as a draft', async () => {
    await queueFindOffline();
    phone.advanceClocks(25 * HOUR_MS);

    await phone.setAirplaneMode(false);

    await press(/1 item couldn't be sent/);
    await press('Edit draft');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pine shelf');
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    expect(phone.services.photoPicker.takePhoto).toHaveBeenCalledTimes(1);
  });
});
