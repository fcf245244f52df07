import { useNavigation } from '@react-navigation/native';
import { createCornerPath } from '@stoopside/domain/locationLink';
import { findFormSchema } from '@stoopside/domain/schemas/finds';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { hasPostContent } from '../../store/draftsSlice';
import { playSuccessHaptic } from '../../utils/haptics';
import { useQueuedComposer } from '../forms/useQueuedComposer';
import { useFindCapture } from './useFindCapture';

function getDefaultValues(linkedCoordinates) {
  const corner = linkedCoordinates ? { ...linkedCoordinates, label: '' } : null;
  return { photos: [], title: '', corner, spottedAt: null };
}

/** The form of a new find. With `linkedCoordinates` it starts at that corner, in a draft of its own. */
export function useFindComposer({ linkedCoordinates, draftKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [findId] = useState(randomUUID);

  function createItem({ title, corner: { lat, lng, label: cornerLabel }, spottedAt }) {
    const payload = { id: findId, title, lat, lng, cornerLabel, spottedAt };
    return { id: findId, endpointName: 'createFind', payload };
  }

  function handleSent() {
    playSuccessHaptic();
    showToast(t('finds.compose.posted'));
    navigation.replace('FindDetail', { findId });
  }

  const { restoredDraft, ...composer } = useQueuedComposer({
    schema: findFormSchema,
    defaultValues: getDefaultValues(linkedCoordinates),
    draftKey: draftKey ?? (linkedCoordinates ? createCornerPath(linkedCoordinates) : 'find'),
    resourceKey: `find:${findId}`,
    route: { name: 'ComposeFind' },
    createItem,
    waitingMessage: t('finds.compose.waiting'),
    onSent: handleSent,
  });
  const draftCorner = linkedCoordinates ? null : restoredDraft?.values.corner;
  const hasNewPhoto = useFindCapture(composer.form, draftCorner);

  return {
    ...composer,
    findId,
    hasNewPhoto,
    restoredDraft: hasPostContent(restoredDraft) ? restoredDraft : undefined,
  };
}
