import { useTranslation } from 'react-i18next';
import { Screen, ScreenScroll } from '../../components/common';
import { UploadProgress } from '../../components/forms';
import { AvatarField, ProfileFields, ProfileSubmitButton } from '../../components/profiles';
import { useEditProfileForm } from '../../hooks/profiles/useEditProfileForm';

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const { control, uploadProgress, submitForm } = useEditProfileForm();

  return (
    <Screen
      title={t('profiles.edit.title')}
      footer={
        <>
          <UploadProgress fraction={uploadProgress} />
          <ProfileSubmitButton
            control={control}
            label={t('common.saveChanges')}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScroll>
        <AvatarField control={control} />
        <ProfileFields control={control} cornerHint={t('profiles.edit.movesListings')} />
      </ScreenScroll>
    </Screen>
  );
}
