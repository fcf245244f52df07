import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createPlace } from '@stoopside/dev/testing/factories/places';
import {
  createActiveProfile,
  DEFAULT_HOME,
  offsetFromHome,
} from '@stoopside/dev/testing/factories/profiles';
import { DAY_MS } from '@stoopside/domain/durations';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '../support/actions';
import { waitForServerSocket } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const EMPTY_TEXT = 'Nothing on the curb right now.';
const { server, phone } = setUpTestApp();

describe('the find map', () => {
  it('adds a find that is pinned while it is open', async () => {
    await phone.launchAsNewMember('community/finds');
    await screen.findByText(EMPTY_TEXT);
    await waitForServerSocket(server);

    await createFind(server);

    expect(await screen.findByLabelText('Find, Oak chair')).toBeOnTheScreen();
  });

  it('loads the region that the member pans to', async () => {
    const center = offsetFromHome({ northM: 30_000 });
    await createFind(server, center);
    await phone.launchAsNewMember('community/finds');
    await screen.findByText(EMPTY_TEXT);

    await fireEvent(screen.getByTestId('map'), 'regionChange', {
      ...center,
      latDelta: 0.01,
      lngDelta: 0.01,
    });

    expect(await screen.findByLabelText('Find, Oak chair')).toBeOnTheScreen();
  });

  it('leaves one pin of a cluster when a filter chip hides the other', async () => {
    await createFind(server);
    await createPlace(server);
    await phone.launchAsNewMember('community/finds');
    await screen.findByLabelText('2 pins here');

    await press('Fridges', 'checkbox');

    expect(await screen.findByLabelText('Community fridge, Corner fridge')).toBeOnTheScreen();
  });

  it('shows the list on a phone that cannot draw a map', async () => {
    phone.services.isMapAvailable = false;
    await createFind(server);

    await phone.launchAsNewMember('community/finds');

    await screen.findByText('Oak chair');
    expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
  });
});

describe('find detail', () => {
  it('draws a straight line with its distance and bearing for Directions', async () => {
    const corner = offsetFromHome({ northM: 230, eastM: 230 });
    const find = await createFind(server, corner);
    await phone.launchAsNewMember(`finds/${find.id}`);

    await press('Directions');

    await screen.findByText('4 min walk');
    expect(screen.getByText(/northeast, in a straight line/)).toBeOnTheScreen();
    expect(screen.getByTestId('map')).toHaveProp('line', [DEFAULT_HOME, corner]);
  });

  it("sends a member's report that the find is gone", async () => {
    const { id, poster } = await createFind(server);
    await phone.launchAsNewMember(`finds/${id}`);

    await press("It's gone");
    await press('Report as gone');

    await waitFor(async () => {
      expect((await poster.api.get(`/finds/${id}`)).body.isReportedGone).toBe(true);
    });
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

describe('fridge and shelf status', () => {
  it('shows a report with its age in Always free', async () => {
    await createPlace(server);
    await phone.launchAsNewMember('community/places');
    await press(/Corner fridge/);

    await press('Low');
    await press('Back');

    expect(await screen.findByRole('button', { name: /Low · just now/ })).toBeOnTheScreen();
  });

  it('shows a report with its age on the pin', async () => {
    const place = await createPlace(server);
    const member = await createActiveProfile(server);
    await member.api.post(`/places/${place.id}/status`, { status: 'empty' });

    await phone.launchApp({ member, path: 'community/finds' });

    expect(await screen.findByLabelText(/Corner fridge/)).toHaveTextContent(/Empty · just now/);
  });
});
