import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createSwapPair } from '@stoopside/dev/testing/factories/search';
import { screen } from '@testing-library/react-native';
import { press, typeText } from '../support/actions';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function typeListingTitle(kind, title) {
  await phone.launchAsNewMember(`compose-listing?kind=${kind}`);
  await typeText('Title', title);
}

describe('the match hint', () => {
  it('counts the neighbors who ask for a Give', async () => {
    const { owner } = await createListing(server, { kind: 'ask', title: 'A tall ladder' });
    await createListing(server, { owner, kind: 'ask', title: 'A short ladder' });
    await createListing(server, { kind: 'ask', title: 'Ladder for Saturday' });

    await typeListingTitle('give', '8-foot step ladder');

    expect(await screen.findByText('2 neighbors are asking for this')).toBeOnTheScreen();
  });

  it('opens the Gives that answer an Ask', async () => {
    await createListing(server, { title: 'Gray sofa' });
    await typeListingTitle('ask', 'Looking for a couch');

    await press(/1 neighbor is giving this/);

    expect(await screen.findByText('Gray sofa')).toBeOnTheScreen();
  });
});

describe("the owner's listing", () => {
  it('shows its matches', async () => {
    await createListing(server, { kind: 'ask', title: 'A tall ladder' });
    const { id, owner } = await createListing(server, { title: 'Step ladder' });

    await phone.launchApp({ member: owner, path: `listings/${id}` });

    await screen.findByText('Matches');
    expect(await screen.findByText('A tall ladder')).toBeOnTheScreen();
  });
});

describe('a swap suggestion on Home', () => {
  it("opens a request that offers the member's Give", async () => {
    const { member, memberGive } = await createSwapPair(server);
    await phone.launchApp({ member });

    await press('Propose this swap');

    expect(await screen.findByRole('checkbox', { name: memberGive.title })).toBeChecked();
  });

  it('can be dismissed', async () => {
    const { member } = await createSwapPair(server);
    await phone.launchApp({ member });

    await press('Dismiss this suggestion');

    expect(screen.queryByText('You two could swap')).not.toBeOnTheScreen();
  });
});
