import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { deleteDraft } from '../../store/draftsSlice';
import { playSuccessHaptic } from '../../utils/haptics';
import { useDraftForm } from './useDraftForm';
import { usePhotoUpload } from './usePhotoUpload';

/**
 * A draft form that saves at once, and not through the offline queue. A failure keeps the draft.
 * `saveValues(values, photoUrl)` starts the mutation. `values.id` is the same on every retry, and
 * `photoUrl` is the upload of the form's only photo, or null.
 */
export function useDirectComposer({
  schema,
  initialValues,
  draftKey,
  saveValues,
  successMessage,
  onSaved,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [newId] = useState(randomUUID);
  const { form, restoredDraft, discardDraft } = useDraftForm(
    schema,
    { id: newId, ...initialValues },
    draftKey,
  );
  const { uploadPhotoOnce, uploadProgress } = usePhotoUpload();

  function showInvalidToast() {
    showToast(t('common.form.invalid'), 'error');
  }

  function showFailure({ message, details }) {
    const [fieldName, fieldMessage] = Object.entries(details?.fields ?? {})[0] ?? [];
    if (fieldName) {
      form.setError(fieldName, { message: fieldMessage });
    }
    showToast(fieldMessage ?? message, 'error');
  }

  async function submitValues({ photos = [], ...values }) {
    const photoUrl = photos[0] ? await uploadPhotoOnce(photos[0]) : null;
    const savedResource = await saveValues(values, photoUrl).unwrap();
    dispatch(deleteDraft(draftKey));
    playSuccessHaptic();
    showToast(successMessage);
    // The member may have closed the composer during a slow upload.
    if (navigation.isFocused()) {
      onSaved(savedResource);
    }
  }

  return {
    form,
    restoredDraft,
    discardDraft,
    uploadProgress,
    submitForm: form.handleSubmit(
      (values) => submitValues(values).catch(showFailure),
      showInvalidToast,
    ),
  };
}
