import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { addItem } from '../../store/offlineQueueSlice';
import { isLikeItem, submitSwipe } from '../../store/queuedSwipes';
import { useActionListener } from '../sync/useActionListener';
import { useVouchGuard } from '../useVouchGuard';
import { useDeckCards } from './useDeckCards';
import { useLike } from './useLike';

const isLikeAction = (action) => addItem.match(action) && isLikeItem(action.payload);

/** The deck and the actions on its top card. `lastSwipe` is `{ card, type: 'like' | 'pass' }` or null. */
export function useDeck() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const guardAction = useVouchGuard();
  const { likeListing, openOwnerChat } = useLike();
  // Once the member has swiped, a refetch must not replace the card that they are looking at.
  const [topCardId, setTopCardId] = useState(null);
  const [lastSwipe, setLastSwipe] = useState(null);
  const [canUndo, setCanUndo] = useState(false);
  const { query, cards } = useDeckCards(topCardId);
  const [topCard, nextCard] = cards;

  // A like on any screen makes Undo unavailable.
  useActionListener(isLikeAction, () => setCanUndo(false));

  function advanceDeck(card, type) {
    setLastSwipe({ card, type });
    setTopCardId(nextCard?.id);
    const next = nextCard
      ? t('deck.announce.next', { title: nextCard.title })
      : t('deck.empty.title');
    AccessibilityInfo.announceForAccessibility(t(`deck.announce.${type}`, { next }));
  }

  function passCard(card) {
    advanceDeck(card, 'pass');
    setCanUndo(true);
    dispatch(submitSwipe('passListing', card, t('deck.queued.pass', { title: card.title })));
  }

  async function likeCard(card) {
    advanceDeck(card, 'like');
    const { status } = await likeListing(card);
    if (status === 'refused') {
      setTopCardId(card.id);
    }
  }

  function likeCardAndOpenChat(card) {
    likeCard(card);
    openOwnerChat(card);
  }

  function undoPass(card) {
    setCanUndo(false);
    setTopCardId(card.id);
    dispatch(submitSwipe('undoPass', card, t('deck.queued.undo', { title: card.title })));
    AccessibilityInfo.announceForAccessibility(t('deck.announce.undo', { title: card.title }));
  }

  return {
    query,
    topCard,
    nextCard,
    lastSwipe,
    passTopCard: () => passCard(topCard),
    likeTopCard: guardAction(() => likeCard(topCard)),
    likeTopCardAndOpenChat: guardAction(() => likeCardAndOpenChat(topCard)),
    undoLastPass: canUndo ? () => undoPass(lastSwipe.card) : null,
  };
}
