import { createLike, createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createOrganization,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import { screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { findTopCard, launchWithCards, swipeCard } from '../support/deck';
import { waitForTitles } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const MUTUAL_LIKE_TEXT = "You both liked each other's items";
const testApp = setUpTestApp();
const { server, phone } = testApp;

async function openOwnListing() {
  const { id, owner } = await createListing(server);
  await phone.launchApp({ member: owner, path: `listings/${id}` });
}

describe('acceptance check 4: deck with two cards', () => {
  it('shows the first card again after Pass and Undo', async () => {
    const { member } = await launchWithCards(testApp, ['Desk lamp', 'Bookshelf']);
    await press('Pass');
    await findTopCard('Bookshelf');
    await waitForTitles(member, '/deck', ['Bookshelf']);

    await press('Undo');

    await waitForTitles(member, '/deck', ['Desk lamp', 'Bookshelf']);
    expect(await findTopCard('Desk lamp')).toBeOnTheScreen();
  });
});

describe('acceptance check 5: mutual like', () => {
  it('leads to one chat that holds the system message and no request', async () => {
    const give = await createListing(server, { title: 'Bike tune-up' });
    const ask = await createListing(server, { kind: 'ask', title: 'Spanish practice' });
    await createLike(ask.owner, give);
    await phone.launchApp({ member: give.owner });
    await findTopCard('Spanish practice');

    await swipeCard(ask, 200);
    await press('Arrange the swap');

    await screen.findByText(MUTUAL_LIKE_TEXT);
    const { rows } = await server.context.pool.query(
      'SELECT requests.id AS "requestId" FROM chats LEFT JOIN requests ON chat_id = chats.id',
    );
    expect(rows).toEqual([{ requestId: null }]);
  });
});

describe('acceptance check 10: bump limits', () => {
  it('refuses a second bump with its next allowed time', async () => {
    await openOwnListing();
    // A past Wednesday at 15:20 in the phone's time zone.
    server.clock.freezeAt(new Date(2025, 0, 8, 15, 20));
    await press('Bump');
    await screen.findByText('Bumped to the top.');

    await press('Bump');

    expect(await screen.findByText(/bump it again on Thursday.* 3:20\sPM$/)).toBeOnTheScreen();
  });

  it('shows no Bump on a closed listing', async () => {
    await openOwnListing();

    await press('Close');
    await press('Close listing');

    await screen.findByRole('button', { name: 'Relist' });
    expect(screen.queryByRole('button', { name: 'Bump' })).toBeNull();
  });
});

describe('acceptance check 11: steward hides a post', () => {
  it('no longer shows the post to a member after a steward hides it on the page', async () => {
    const organization = await createOrganization(server);
    const owner = await createOrgMember(server, organization);
    await createListing(server, { owner, orgId: organization.id, title: 'Canned beans' });
    const path = `organizations/${organization.id}`;
    await phone.launchApp({ member: organization.steward, path });

    await press('Hide: Canned beans');
    await press('Hide post');
    await screen.findByText('Only stewards see it');

    await phone.reinstallApp();
    await phone.launchApp({ member: await createOrgMember(server, organization), path });
    await screen.findByText('No Gives or Asks right now.');
    expect(screen.queryByText('Canned beans', { includeHiddenElements: true })).toBeNull();
  });
});
