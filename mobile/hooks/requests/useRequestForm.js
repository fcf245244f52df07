import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useToast } from '../../context/ToastContext';
import { useGetListingQuery } from '../../services/api/listings';
import { useCreateRequestMutation } from '../../services/api/requests';
import { playImpactHaptic } from '../../utils/haptics';
import { createRequestFormSchema } from '../../utils/requestFormSchemas';
import { useDraftForm } from '../forms/useDraftForm';

export function useRequestForm({ listingId, offeredListingId = null, onClose }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const listingQuery = useGetListingQuery(listingId);
  const [createRequest, { isLoading, error }] = useCreateRequestMutation();
  // One id for every attempt, so that a retry after a lost response is a replay.
  const [requestId] = useState(randomUUID);
  const { form, discardDraft } = useDraftForm(
    createRequestFormSchema(listingQuery.currentData?.isLoan),
    { note: '', terms: '', offeredListingId, returnDueAt: '' },
    // A prefilled swap has its own draft, so that an earlier draft does not replace its offer.
    `request:${listingId}:${offeredListingId}`,
  );

  function openThread({ chatId }) {
    onClose();
    navigation.navigate('ChatThread', { chatId });
  }

  const submitRequest = form.handleSubmit(async (values) => {
    const result = await createRequest({ ...values, id: requestId, listingId });
    if (result.data) {
      playImpactHaptic();
      discardDraft();
      openThread(result.data);
    } else if (result.error.code === 'request_exists') {
      showToast(result.error.message, 'info');
      openThread(result.error.details);
    }
  });

  return { listingQuery, control: form.control, submitRequest, isLoading, error };
}
