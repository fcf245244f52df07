import { createFind } from '@stoopside/dev/testing/factories/finds';
import {
  createActiveProfile,
  DEFAULT_HOME,
  offsetFromHome,
} from '@stoopside/dev/testing/factories/profiles';
import { DAY_MS } from '@stoopside/domain/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { composeFind, submitFind } from '../support/findComposer';
import { waitForResponse } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

describe('the find composer', () => {
  it('offers the library when the camera is denied', async () => {
    phone.services.photoPicker.takePhoto.mockResolvedValue({ isDenied: true, images: [] });
    await phone.launchAsNewMember('community/finds');

    await press('Pin a find');

    expect(await screen.findByText('Choose from library')).toBeOnTheScreen();
  });

  it('takes the corner from the map when location is denied', async () => {
    const corner = offsetFromHome({ eastM: 200 });
    phone.services.location.requestPosition.mockResolvedValue({
      isDenied: true,
      coordinates: null,
    });
    const member = await composeFind(phone);
    await screen.findByText('Location is off for Stoopside');

    await fireEvent(screen.getByTestId('map'), 'mapPress', corner);

    expect(await submitFind(member)).toMatchObject(corner);
  });

  it('takes the corner from a pasted link', async () => {
    phone.services.system.readClipboard.mockResolvedValue('Here: geo:40.6777,-73.9688');
    const member = await composeFind(phone);

    await press('Paste a link');

    expect(await submitFind(member)).toMatchObject({ lat: 40.6777, lng: -73.9688 });
  });

  it("reads GPS again when a restored draft's only photo is replaced", async () => {
    const newCorner = offsetFromHome({ northM: 600 });
    const member = await composeFind(phone);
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
    await composeFind(phone);

    await press('Paste a link');

    expect(await screen.findByText(/A short link doesn't say where/)).toBeOnTheScreen();
  });

  it('offers to confirm a live find within 50 m of a corner link', async () => {
    await createFind(server, offsetFromHome({ northM: 45 }));
    const path = `corner?lat=${DEFAULT_HOME.lat}&lng=${DEFAULT_HOME.lng}`;
    await phone.launchAsNewMember(path);
    await screen.findByText('Same thing?');

    await press('Yes, still there');

    expect(await screen.findByText('Still there just now')).toBeOnTheScreen();
  });
});

describe('find detail', () => {
  it("sends a member's report that the find is gone", async () => {
    const { id, poster } = await createFind(server);
    await phone.launchAsNewMember(`finds/${id}`);

    await press("It's gone");
    await press('Report as gone');

    await waitForResponse(poster, `/finds/${id}`, { isReportedGone: true });
  });

  it('lets the poster restore a reported find', async () => {
    const { id, poster } = await createFind(server);
    await (await createActiveProfile(server)).api.post(`/finds/${id}/gone`);
    await phone.launchApp({ member: poster, path: `finds/${id}` });

    await press('Put it back on the map');

    expect(await screen.findByText('24 hr left')).toBeOnTheScreen();
  });

  it('shares a corner link', async () => {
    const { id } = await createFind(server, { lat: 40.6777, lng: -73.9688 });
    await phone.launchAsNewMember(`finds/${id}`);

    await press('More options');
    await press(/Share corner link/);

    expect(phone.services.system.shareLink.mock.lastCall[0].url).toBe(
      `${phone.network.url}/l/corner?lat=40.67770&lng=-73.96880`,
    );
  });

  it('says that the find of an old link is gone', async () => {
    const { id } = await createFind(server);
    phone.advanceClocks(DAY_MS);

    await phone.launchAsNewMember(`finds/${id}`);

    expect(await screen.findByText('This find is gone')).toBeOnTheScreen();
  });
});

describe('Directions', () => {
  const CORNER = offsetFromHome({ northM: 230, eastM: 230 });

  async function openDirections() {
    const { id } = await createFind(server, CORNER);
    await phone.launchAsNewMember(`finds/${id}`);
    await press('Directions');
    await screen.findByText('4 min walk');
  }

  it('draws a straight line to the find', async () => {
    await openDirections();

    expect(screen.getByTestId('map')).toHaveProp('line', [DEFAULT_HOME, CORNER]);
  });

  it('names the bearing', async () => {
    await openDirections();

    expect(screen.getByText(/northeast, in a straight line/)).toBeOnTheScreen();
  });
});
