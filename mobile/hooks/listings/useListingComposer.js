import { useNavigation } from '@react-navigation/native';
import { createListingSchema } from '@stoopside/domain/schemas/listings';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { deleteDraft } from '../../store/draftsSlice';
import { submitItem } from '../../store/offlineQueueThunks';
import { getListingResourceKey, selectLatestListingItem } from '../../store/queuedListings';
import { playSuccessHaptic } from '../../utils/haptics';
import { useDraftForm } from '../forms/useDraftForm';
import { useQueuedUploadProgress } from '../sync/useQueuedUploadProgress';

/** The argument is the listing to edit, or the route params that prefill a new one. */
function getDefaultValues({
  kind = 'give',
  category = 'good',
  title = '',
  description = '',
  photoUrls = [],
  orgId = null,
  visibility = 'community',
  isLoan = false,
}) {
  const photos = photoUrls.map((url) => ({ url }));
  return { kind, category, title, description, photos, orgId, visibility, isLoan };
}

// An edit and a prefilled composer have their own drafts, so that an unrelated one cannot replace their values.
function getDraftKey({ draftKey, listingId, orgId, title }) {
  return draftKey ?? ['listing', listingId, orgId, title].filter(Boolean).join(':');
}

const isBlank = ({ title, description, photos }) => !title && !description && photos.length === 0;

/** The form of a new listing, or of the edit of `listing`. `params` are those of ComposeListing. */
export function useListingComposer(params, listing) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const showToast = useToast();
  const [listingId] = useState(() => listing?.id ?? randomUUID());
  const resourceKey = getListingResourceKey(listingId);
  const uploadProgress = useQueuedUploadProgress(resourceKey);
  const draftKey = getDraftKey(params);
  // A second offline edit continues from the first.
  const queuedValues = useSelector(
    (state) => selectLatestListingItem(state, listingId)?.draft.values,
  );
  const { form, restoredDraft, getDraftValues, discardDraft } = useDraftForm(
    createListingSchema,
    queuedValues ? structuredClone(queuedValues) : getDefaultValues(listing ?? params),
    draftKey,
  );

  useEffect(
    () => () => {
      const draft = store.getState().drafts[draftKey];
      if (draft && isBlank(draft.values)) {
        store.dispatch(deleteDraft(draftKey));
      }
    },
    [store, draftKey],
  );

  function leaveComposer(isSent) {
    if (!isSent) {
      showToast(t('listings.compose.waiting'), 'info');
      navigation.goBack();
    } else if (listing) {
      showToast(t('listings.compose.updated'));
      navigation.goBack();
    } else {
      playSuccessHaptic();
      showToast(t('listings.compose.posted'));
      navigation.replace('ListingDetail', { listingId });
    }
  }

  async function submitListing(fields) {
    const values = getDraftValues();
    const { status } = await store.dispatch(
      submitItem({
        endpointName: listing ? 'updateListing' : 'createListing',
        payload: { ...fields, id: listingId },
        resourceKey,
        label: fields.title,
        photos: values.photos,
        draft: { key: draftKey, values, route: { name: 'ComposeListing', params } },
      }),
    );
    // After a refusal the form stays open, and the queue shows the reason.
    if ((status === 'sent' || status === 'waiting') && navigation.isFocused()) {
      // The keyboard can commit a correction after the submit, which saves the draft again.
      store.dispatch(deleteDraft(draftKey));
      leaveComposer(status === 'sent');
    }
  }

  return {
    form,
    uploadProgress,
    restoredDraft,
    discardDraft,
    submitForm: form.handleSubmit(submitListing),
  };
}
