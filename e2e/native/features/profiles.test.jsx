import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createCompletedRequest, createReview } from '@stoopside/dev/testing/factories/requests';
import { screen } from '@testing-library/react-native';
import { addLibraryPhoto, press, typeText } from '../support/actions';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function openEditProfile() {
  const member = await phone.launchAsNewMember('profile');
  await press('Edit profile');
  return member;
}

describe('Passport', () => {
  it('shows a gift with its thank-you', async () => {
    const exchangeRequest = await createCompletedRequest(server);
    await createReview(exchangeRequest.requester, exchangeRequest, { thankYou: 'So kind!' });

    await phone.launchApp({ member: exchangeRequest.owner, path: 'profile' });

    await screen.findByText('Gave Step ladder');
    expect(screen.getByText('“So kind!”')).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  it('returns to a Passport with the new name', async () => {
    await openEditProfile();
    await typeText('Name (optional)', 'Rosa M.');

    await press('Save changes');

    expect(await screen.findByRole('heading', { name: 'Rosa M.' })).toBeOnTheScreen();
  });

  it('keeps a photo whose upload failed, and saves it on retry', async () => {
    const member = await openEditProfile();
    await addLibraryPhoto();
    await phone.setAirplaneMode(true);
    await press('Save changes');
    await screen.findByText(/We can't reach Stoopside/);
    await phone.setAirplaneMode(false);

    await press('Save changes');

    await screen.findByText('Profile saved');
    expect((await member.api.get('/me')).body.avatarUrl).toContain('/media/');
  });

  it('asks before discarding changes', async () => {
    await openEditProfile();
    await press('Music', 'checkbox');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe("a neighbor's profile", () => {
  it('opens from Neighbors like you', async () => {
    await createActiveProfile(server, { displayName: 'Dev O.', interests: ['music'] });
    const member = await createActiveProfile(server, { interests: ['music'] });
    await phone.launchApp({ member, path: 'neighbors' });

    await press(/Dev O\./);

    expect(await screen.findByText('You both like')).toBeOnTheScreen();
  });

  it('starts a chat with Message', async () => {
    const neighbor = await createActiveProfile(server);
    await phone.launchAsNewMember(`profiles/${neighbor.id}`);

    await press('Message');

    expect(await screen.findByPlaceholderText(/^Message /)).toBeOnTheScreen();
  });
});
