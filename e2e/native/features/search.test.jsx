import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { createSavedSearch } from '@stoopside/dev/testing/factories/search';
import { useAge } from '@stoopside/mobile/hooks/useAge';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { press, typeText } from '../support/actions';
import { setUpTestApp } from '../support/testApp';

// A listing row calls useAge on every render, so the calls count the renders.
jest.mock('@stoopside/mobile/hooks/useAge', () => ({
  useAge: jest.fn(jest.requireActual('@stoopside/mobile/hooks/useAge').useAge),
}));

const { server, phone } = setUpTestApp();

async function openSearch(member) {
  member ??= await createActiveProfile(server);
  await phone.launchApp({ member, path: 'community/search' });
  return member;
}

const typeQuery = (text) => typeText('Search nearby', text);

describe('Search', () => {
  it('shows results for a half-typed word', async () => {
    await createListing(server, { title: 'Step ladder' });
    await openSearch();

    await typeQuery('lad');

    expect(await screen.findByText('Step ladder')).toBeOnTheScreen();
  });

  it('re-renders no row on a keystroke', async () => {
    phone.freezeClock();
    await createListing(server, { title: 'Step ladder' });
    await openSearch();
    await typeQuery('ladder');
    await screen.findByText('Step ladder');
    const rowRenderCount = useAge.mock.calls.length;

    // A trailing space changes the field but starts no search, whose results would render the row.
    await typeQuery('ladder ');

    expect(rowRenderCount).toBeGreaterThan(0);
    expect(useAge).toHaveBeenCalledTimes(rowRenderCount);
  });

  it('narrows the results to one type', async () => {
    await createListing(server, { title: 'Bike repair' });
    await createEvent(server, { title: 'Repair café' });
    await openSearch();
    await typeQuery('repair');
    await screen.findByText('Bike repair');

    await press('Events', 'radio');

    await waitFor(() => expect(screen.getByText(/repair/i)).toHaveTextContent('Repair café'));
  });

  it('says when the results are close spellings', async () => {
    await createListing(server, { title: 'Step ladder' });
    await openSearch();

    await typeQuery('laddre');

    expect(await screen.findByText(/Nothing matches “laddre” exactly/)).toBeOnTheScreen();
  });

  it('offers to ask for what it cannot find', async () => {
    await openSearch();
    await typeQuery('canoe');

    await press('Ask for it');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('canoe');
  });

  it('remembers a search whose result was opened', async () => {
    await createListing(server, { title: 'Step ladder' });
    await openSearch();
    await typeQuery('ladder');
    await userEvent.press(await screen.findByText('Step ladder'));
    await press('Back');

    await press('Clear');

    expect(await screen.findByRole('button', { name: 'ladder' })).toBeOnTheScreen();
  });
});

describe('saved searches', () => {
  it('saves the typed search', async () => {
    const member = await openSearch();
    await typeQuery('canoe');

    await press('Save this search');

    await screen.findByRole('button', { name: 'Search saved' });
    expect((await member.api.get('/saved-searches')).body.items).toMatchObject([
      { query: 'canoe' },
    ]);
  });

  it('removes a saved search', async () => {
    const member = await createActiveProfile(server);
    await createSavedSearch(member, 'canoe');
    await openSearch(member);
    await press('Remove “canoe”');

    await press('Remove');

    await waitFor(() => expect(screen.queryByText('canoe')).not.toBeOnTheScreen());
  });

  it('tells a pending member that saving needs a vouch', async () => {
    await openSearch(await createPendingProfile(server));
    await typeQuery('canoe');

    await press('Save this search');

    expect(await screen.findByText('Needs a vouch')).toBeOnTheScreen();
  });
});
