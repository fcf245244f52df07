import { useNavigation } from '@react-navigation/native';
import { editProfileFormSchema } from '@stoopside/domain/schemas/profiles';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { getProfileFormValues } from '../../utils/profileFormValues';
import { usePhotoUpload } from '../forms/usePhotoUpload';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useMe } from '../useMe';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useProfileSave } from './useProfileSave';

/** Closes the screen after a save. `uploadProgress` is from 0 to 1 during an upload, and else null. */
export function useEditProfileForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const me = useMe();
  const form = useSchemaForm(editProfileFormSchema, {
    ...getProfileFormValues(me),
    avatar: me.avatarUrl ? { url: me.avatarUrl } : null,
  });
  const { isDirty } = useFormState({ control: form.control });
  const { saveProfile, reportInvalidFields } = useProfileSave(form);
  const { uploadPhotoOnce, uploadProgress } = usePhotoUpload();
  const [isSaved, setIsSaved] = useState(false);

  useDiscardPrompt(isDirty && !isSaved);
  // In an effect, so that the discard prompt is already off when the screen closes.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [navigation, isSaved]);

  async function saveChanges({ avatar, ...changes }) {
    const avatarUrl = avatar ? await uploadPhotoOnce(avatar) : null;
    if (await saveProfile({ ...changes, avatarUrl })) {
      showToast(t('profiles.edit.saved'));
      setIsSaved(true);
    }
  }

  return {
    control: form.control,
    uploadProgress,
    submitForm: form.handleSubmit(
      (values) => saveChanges(values).catch((error) => showToast(error.message, 'error')),
      reportInvalidFields,
    ),
  };
}
