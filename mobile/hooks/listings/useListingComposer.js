import { useNavigation } from '@react-navigation/native';
import { createListingSchema } from '@stoopside/domain/schemas/listings';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { getListingResourceKey, selectLatestListingItem } from '../../store/queuedListings';
import { playSuccessHaptic } from '../../utils/haptics';
import { useQueuedComposer } from '../forms/useQueuedComposer';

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

/** The form of a new listing, or of the edit of `listing`. `params` are those of ComposeListing. */
export function useListingComposer(params, listing) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [listingId] = useState(() => listing?.id ?? randomUUID());
  // A second offline edit continues from the first.
  const queuedValues = useSelector(
    (state) => selectLatestListingItem(state, listingId)?.draft.values,
  );

  function handleCreated() {
    playSuccessHaptic();
    showToast(t('listings.compose.posted'));
    navigation.replace('ListingDetail', { listingId });
  }

  function handleUpdated() {
    showToast(t('listings.compose.updated'));
    navigation.goBack();
  }

  return useQueuedComposer({
    schema: createListingSchema,
    defaultValues: queuedValues
      ? structuredClone(queuedValues)
      : getDefaultValues(listing ?? params),
    draftKey: getDraftKey(params),
    resourceKey: getListingResourceKey(listingId),
    route: { name: 'ComposeListing', params },
    createItem: (fields) => ({
      endpointName: listing ? 'updateListing' : 'createListing',
      payload: { ...fields, id: listingId },
    }),
    waitingMessage: t('listings.compose.waiting'),
    onSent: listing ? handleUpdated : handleCreated,
  });
}
