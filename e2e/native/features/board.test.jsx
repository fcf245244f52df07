import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createOrgAsk } from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createIntroducedProfile } from '@stoopside/dev/testing/factories/vouches';
import { DAY_MS } from '@stoopside/domain/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function openBoard(profileFields) {
  await phone.launchAsNewMember('community', profileFields);
  await screen.findByText('Around the block');
}

describe('the Board', () => {
  it('shows every section in order', async () => {
    await createFind(server);
    await createListing(server);
    await createOrgAsk(server);
    await createEvent(server);
    await createActiveProfile(server, { interests: ['books'] });
    await createIntroducedProfile(server);

    await openBoard({ interests: ['books'] });

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'The Block',
      'On the curb now',
      'Around the block',
      "This week's asks",
      'Coming up',
      'Neighbors like you',
      'Asking for a vouch',
      'Organizations',
    ]);
  });

  it('opens the Stoop tab from its finds', async () => {
    await createFind(server);
    await openBoard();

    await press('Map');

    expect(await screen.findByRole('tab', { name: 'Stoop' })).toBeSelected();
  });

  it('hides a cached find that expires while the phone is offline', async () => {
    await createFind(server, { title: 'Oak chair' });
    await openBoard();
    await screen.findByText('Oak chair');
    await phone.setAirplaneMode(true);

    phone.advanceClocks(DAY_MS);
    await phone.returnFromBackground();

    expect(screen.queryByText('Oak chair')).not.toBeOnTheScreen();
  });

  it('opens the Search tab when its search field gets focus', async () => {
    await openBoard();

    await fireEvent(screen.getByLabelText('Search nearby'), 'focus');

    expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
  });
});
