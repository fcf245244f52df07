import { screen } from '@testing-library/react-native';
import { addLibraryPhoto, press, typeText } from './actions';

/** Opens the composer as a new member, and fills in a title and photos. Resolves to the member. */
export async function composeListing(phone, { photoCount = 0 } = {}) {
  const member = await phone.launchAsNewMember('compose-listing');
  await typeText('Title', 'Step ladder');
  for (let index = 0; index < photoCount; index += 1) {
    await addLibraryPhoto();
    await screen.findByText(`${index + 1} of 3`);
  }
  return member;
}

/** Resolves to the member once the listing is in the stored offline queue. */
export async function postListingOffline(phone) {
  const member = await composeListing(phone);
  await phone.setAirplaneMode(true);
  await press('Post');
  await phone.waitUntilStored('offlineQueue', /Step ladder/);
  return member;
}
