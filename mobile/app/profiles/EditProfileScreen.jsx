import { useTranslation } from 'react-i18next';
import { Screen, ScreenScroll } from '../../components/common';
import { AvatarField, ProfileFields, ProfileSubmitButton } from '../../components/profiles';
import { ProgressBar } from '../../components/ui';
import { useEditProfileForm } from '../../hooks/useEditProfileForm';

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const { control, uploadProgress, submitForm } = useEditProfileForm();

  return (
    <Screen
      title={t('profiles.edit.title')}
      footer={
        <>
          {uploadProgress !== null && (
            <ProgressBar fraction={uploadProgress} label={t('profiles.edit.uploading')} />
          )}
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
