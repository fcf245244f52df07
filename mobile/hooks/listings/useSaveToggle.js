import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { markHintSeen } from '../../store/accountSlice';
import { submitItem } from '../../store/offlineQueueThunks';
import { isSavedAfterQueue } from '../../store/queuedSaves';

const FIRST_SAVE_HINT = 'firstSave';

export function useSaveToggle(listing) {
  const { t } = useTranslation();
  const store = useStore();
  const showToast = useToast();
  const isSaved = useSelector((state) => isSavedAfterQueue(listing, state.offlineQueue));

  function toggleSave() {
    const { title } = listing;
    store.dispatch(
      submitItem({
        endpointName: isSaved ? 'unsaveListing' : 'saveListing',
        payload: listing,
        resourceKey: `save:${listing.id}`,
        label: isSaved
          ? t('listings.queued.unsave', { title })
          : t('listings.queued.save', { title }),
      }),
    );
    // Read here and not with a selector, which would re-render the button of every row.
    if (!isSaved && !store.getState().account.seenHints.includes(FIRST_SAVE_HINT)) {
      store.dispatch(markHintSeen(FIRST_SAVE_HINT));
      showToast(t('listings.saved.firstSaveNotice'), 'info');
    }
  }

  return { isSaved, toggleSave };
}
