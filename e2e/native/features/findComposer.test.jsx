import { createFind } from '@stoopside/dev/testing/factories/finds';
import { DEFAULT_HOME, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';
import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { composeFind, submitFind } from '../support/findComposer';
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
