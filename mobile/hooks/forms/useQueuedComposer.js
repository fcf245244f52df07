import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { deleteDraft, hasPostContent } from '../../store/draftsSlice';
import { submitItem } from '../../store/offlineQueueThunks';
import { useQueuedUploadProgress } from '../sync/useQueuedUploadProgress';
import { useDraftForm } from './useDraftForm';

/**
 * A draft form that posts through the offline queue. `createItem(fields)` returns the queue item's
 * `endpointName` and `payload`, and `route` reopens the composer after a refusal; see `submitItem`.
 */
export function useQueuedComposer({
  schema,
  defaultValues,
  draftKey,
  resourceKey,
  route,
  createItem,
  waitingMessage,
  onSent,
}) {
  const navigation = useNavigation();
  const store = useStore();
  const showToast = useToast();
  const uploadProgress = useQueuedUploadProgress(resourceKey);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { form, restoredDraft, getDraftValues, discardDraft } = useDraftForm(
    schema,
    defaultValues,
    draftKey,
  );

  // Autocorrect or the geocoder can change a field after the submit, which saves the draft again.
  const deleteObsoleteDraft = useEffectEvent(() => {
    const draft = store.getState().drafts[draftKey];
    if (!hasPostContent(draft) || (isSubmitted && !draft.refusal)) {
      store.dispatch(deleteDraft(draftKey));
    }
  });
  useEffect(() => () => deleteObsoleteDraft(), []);

  async function submitFields(fields) {
    const values = getDraftValues();
    setIsSubmitted(true);
    const { status } = await store.dispatch(
      submitItem({
        ...createItem(fields),
        resourceKey,
        label: fields.title,
        photos: values.photos,
        draft: { key: draftKey, values, route },
      }),
    );
    if (status === 'refused') {
      // The form stays open, and useQueueReplay shows the reason.
      setIsSubmitted(false);
    } else if (status === 'sent' && navigation.isFocused()) {
      onSent();
    } else if (status === 'waiting' && navigation.isFocused()) {
      showToast(waitingMessage, 'info');
      navigation.goBack();
    }
  }

  return {
    form,
    uploadProgress,
    restoredDraft,
    discardDraft,
    submitForm: form.handleSubmit(submitFields),
  };
}
