import { useNavigation } from '@react-navigation/native';
import { createCornerPath } from '@stoopside/domain/locationLink';
import { findFormSchema } from '@stoopside/domain/schemas/finds';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { submitItem } from '../../store/offlineQueueThunks';
import { playSuccessHaptic } from '../../utils/haptics';
import { useDraftForm } from '../forms/useDraftForm';
import { useQueuedUploadProgress } from '../sync/useQueuedUploadProgress';
import { useFindCapture } from './useFindCapture';

/** The form of a new find. With `linkedCoordinates` it starts at that corner, in a draft of its own. */
export function useFindComposer({ linkedCoordinates, draftKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [findId] = useState(() => randomUUID());
  const resourceKey = `find:${findId}`;
  const uploadProgress = useQueuedUploadProgress(resourceKey);
  const key = draftKey ?? (linkedCoordinates ? createCornerPath(linkedCoordinates) : 'find');
  const defaultValues = {
    photos: [],
    title: '',
    corner: linkedCoordinates ? { ...linkedCoordinates, label: '' } : null,
    spottedAt: null,
  };
  const { form, restoredDraft, getDraftValues, discardDraft } = useDraftForm(
    findFormSchema,
    defaultValues,
    key,
  );
  const draftValues = restoredDraft?.values;
  const hasNewPhoto = useFindCapture(form, linkedCoordinates ? null : draftValues?.corner);
  const hasDraftContent = Boolean(draftValues?.title || draftValues?.photos.length);

  async function submitFind({ title, corner, spottedAt }) {
    const { lat, lng, label: cornerLabel } = corner;
    const values = getDraftValues();
    const { status } = await dispatch(
      submitItem({
        id: findId,
        endpointName: 'createFind',
        payload: { id: findId, title, lat, lng, cornerLabel, spottedAt },
        resourceKey,
        label: title,
        photos: values.photos,
        draft: { key, values, route: { name: 'ComposeFind' } },
      }),
    );
    if (!navigation.isFocused()) {
      return;
    }
    // After a refusal the form stays open, and the queue shows the reason.
    if (status === 'sent') {
      playSuccessHaptic();
      showToast(t('finds.compose.posted'));
      navigation.replace('FindDetail', { findId });
    } else if (status === 'waiting') {
      showToast(t('finds.compose.waiting'), 'info');
      navigation.goBack();
    }
  }

  return {
    form,
    findId,
    uploadProgress,
    hasNewPhoto,
    restoredDraft: hasDraftContent ? restoredDraft : undefined,
    discardDraft,
    submitForm: form.handleSubmit(submitFind),
  };
}
