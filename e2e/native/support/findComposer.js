import { screen } from '@testing-library/react-native';
import { press, typeText } from './actions';

/** Opens the composer from the map; the fake camera then returns one photo. Resolves to the member. */
export async function composeFind(phone) {
  const member = await phone.launchAsNewMember('community/finds');
  await press('Pin a find');
  await screen.findByText('1 of 3');
  await typeText('Title', 'Pine shelf');
  return member;
}

/** Resolves to the find as the server stored it. */
export async function submitFind(member) {
  await press('Pin it');
  await screen.findByText('24 hr left');
  return (await member.api.get('/finds')).body.items[0];
}
