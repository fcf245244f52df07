import { createOrderedListings } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

export function findTopCard(title) {
  return screen.findByLabelText(new RegExp(`^Top card: ${title}\\.`));
}

/** Opens Home on a deck of `titles`, as `member` or a new one. Resolves to `{ member, cards }`. */
export async function launchWithCards({ server, phone }, titles, member) {
  const cards = await createOrderedListings(server, titles);
  member ??= await createActiveProfile(server);
  await phone.launchApp({ member });
  await findTopCard(titles[0]);
  return { member, cards };
}

/** Drags `card` by `translationX` and holds it there. Resolves to the gesture's controller. */
export async function startDrag(card, translationX) {
  const gesture = createGestureController(`swipe-${card.id}`);
  await act(async () => {
    gesture.begin();
    gesture.activate();
    gesture.update({ translationX });
  });
  return gesture;
}

export async function swipeCard(card, translationX, velocityX = 0) {
  const gesture = await startDrag(card, translationX);
  await act(async () => gesture.end({ translationX, velocityX }));
}
