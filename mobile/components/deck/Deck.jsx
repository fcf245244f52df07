import { View } from 'react-native';
import { useDeck } from '../../hooks/deck/useDeck';
import { Column } from '../ui';
import DeckButtons from './DeckButtons';
import DeckFallback from './DeckFallback';
import SwipeableCard from './SwipeableCard';

/** Lists the mounted cards, back to front. The last swiped one stays mounted, so that it can slide back in. */
function listLayers({ topCard, nextCard, lastSwipe }) {
  const layers = [
    { card: nextCard, position: 'next' },
    { card: topCard, position: 'top' },
  ].filter(({ card }) => card);
  const isSwipedCardGone = lastSwipe && layers.every(({ card }) => card.id !== lastSwipe.card.id);
  return isSwipedCardGone
    ? [...layers, { card: lastSwipe.card, position: lastSwipe.type }]
    : layers;
}

/** It holds all of the deck's state, so that a swipe re-renders nothing else on Home. */
export default function Deck({ onChangeRadius }) {
  const deck = useDeck();
  const { query, topCard, passTopCard, undoLastPass } = deck;

  return (
    <Column gap="xl">
      <View>
        {!topCard && (
          <DeckFallback query={query} onUndo={undoLastPass} onChangeRadius={onChangeRadius} />
        )}
        {listLayers(deck).map(({ card, position }) => (
          <SwipeableCard
            key={card.id}
            card={card}
            position={position}
            onLike={deck.likeTopCard}
            onPass={passTopCard}
            onUndo={undoLastPass}
          />
        ))}
      </View>
      {topCard && (
        <DeckButtons
          card={topCard}
          onUndo={undoLastPass}
          onPass={passTopCard}
          onLike={deck.likeTopCardAndOpenChat}
        />
      )}
    </Column>
  );
}
