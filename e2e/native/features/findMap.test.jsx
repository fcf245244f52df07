import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createPlace } from '@stoopside/dev/testing/factories/places';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';
import { MAX_PAGE_SIZE } from '@stoopside/domain/limits';
import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { waitForServerSocket } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const EMPTY_TEXT = 'Nothing on the curb right now.';
const DISTANT_CORNER = offsetFromHome({ northM: 30_000 });
const { server, phone } = setUpTestApp();

async function createPlaces(placeCount) {
  for (let index = 0; index < placeCount; index += 1) {
    await createPlace(server, { name: `Fridge ${index}` });
  }
}

async function panMapTo(center) {
  const region = { ...center, latDelta: 0.01, lngDelta: 0.01 };
  await fireEvent(await screen.findByTestId('map'), 'regionChange', region);
}

describe('the find map', () => {
  it('adds a find that is pinned while it is open', async () => {
    await phone.launchAsNewMember('community/finds');
    await screen.findByText(EMPTY_TEXT);
    await waitForServerSocket(server);

    await createFind(server);

    expect(await screen.findByLabelText('Find, Oak chair')).toBeOnTheScreen();
  });

  it('loads the region that the member pans to', async () => {
    await createFind(server, DISTANT_CORNER);
    await phone.launchAsNewMember('community/finds');
    await screen.findByText(EMPTY_TEXT);

    await panMapTo(DISTANT_CORNER);

    expect(await screen.findByLabelText('Find, Oak chair')).toBeOnTheScreen();
  });

  it('shows the list on a phone that cannot draw a map', async () => {
    phone.services.isMapAvailable = false;
    await createFind(server);

    await phone.launchAsNewMember('community/finds');

    await screen.findByText('Oak chair');
    expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
  });
});

describe('paging on the map', () => {
  it('loads a second page of pins in the visible region', async () => {
    await createPlaces(MAX_PAGE_SIZE + 1);

    await phone.launchAsNewMember('community/finds');

    expect(await screen.findByLabelText(`${MAX_PAGE_SIZE + 1} pins here`)).toBeOnTheScreen();
  });

  it('asks the member to zoom in after six pages', async () => {
    await createPlaces(6 * MAX_PAGE_SIZE + 1);

    await phone.launchAsNewMember('community/finds');

    await screen.findByText('Zoom in to see every pin');
    expect(screen.getByLabelText(`${6 * MAX_PAGE_SIZE} pins here`)).toBeOnTheScreen();
  });
});

describe('a cluster', () => {
  async function launchWithCluster(separationM) {
    await createFind(server);
    await createPlace(server, offsetFromHome({ northM: separationM }));
    await phone.launchAsNewMember('community/finds');
    await screen.findByLabelText('2 pins here');
  }

  it('zooms in on a press until pins 40 m apart separate', async () => {
    await launchWithCluster(40);

    await press('2 pins here');

    expect(await screen.findByLabelText('Community fridge, Corner fridge')).toBeOnTheScreen();
  });

  it('lists the pins of one corner on a press', async () => {
    await launchWithCluster(0);

    await press('2 pins here');

    await screen.findByText('On this corner');
    expect(screen.getByRole('button', { name: /Corner fridge/ })).toBeOnTheScreen();
  });

  it('leaves one pin when a filter chip hides the other', async () => {
    await launchWithCluster(0);

    await press('Fridges', 'checkbox');

    expect(await screen.findByLabelText('Community fridge, Corner fridge')).toBeOnTheScreen();
  });
});

describe('"Center on my location"', () => {
  it("moves the map to the phone's position", async () => {
    phone.services.location.watchPosition.mockImplementation((onPosition) => {
      onPosition(DISTANT_CORNER);
    });
    await createFind(server, DISTANT_CORNER);
    await phone.launchAsNewMember('community/finds');
    await screen.findByLabelText('Find, Oak chair');
    await panMapTo(offsetFromHome({ eastM: 30_000 }));
    await screen.findByText(EMPTY_TEXT);

    await press('Center on my location');

    expect(await screen.findByLabelText('Find, Oak chair')).toBeOnTheScreen();
  });

  it('moves the map to the home corner when the phone has no position', async () => {
    phone.services.location.requestPosition.mockResolvedValue({ coordinates: null });
    await createFind(server);
    await phone.launchAsNewMember('community/finds');
    await panMapTo(DISTANT_CORNER);
    await screen.findByText(EMPTY_TEXT);

    await press('Center on my location');

    expect(await screen.findByLabelText('Find, Oak chair')).toBeOnTheScreen();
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
