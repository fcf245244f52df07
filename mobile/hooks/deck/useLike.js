import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { selectIsOffline } from '../../store/connectionSlice';
import { isLikeItem, submitSwipe } from '../../store/queuedSwipes';
import { playImpactHaptic } from '../../utils/haptics';
import { useOpenChat } from '../chats/useOpenChat';

/** `likeListing` resolves to the outcome of `submitItem`. The heart calls both functions. */
export function useLike() {
  const { t } = useTranslation();
  const store = useStore();
  const showToast = useToast();
  const openChat = useOpenChat();

  function likeListing(listing) {
    playImpactHaptic();
    const label = t('deck.queued.like', { title: listing.title });
    return store.dispatch(submitSwipe('likeListing', listing, label));
  }

  function openOwnerChat(listing) {
    if (selectIsOffline(store.getState())) {
      showToast(t('deck.likedOffline'), 'info');
    } else {
      openChat(listing.ownerId, { listingId: listing.id });
    }
  }

  return { likeListing, openOwnerChat };
}

export function useIsLiked(listing) {
  const isLikeQueued = useSelector((state) =>
    state.offlineQueue.some((item) => isLikeItem(item) && item.payload.id === listing.id),
  );
  return listing.isLiked || isLikeQueued;
}
