import { MAX_DISPLAY_NAME_LENGTH } from '@stoopside/domain/limits';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../forms';
import HomeCornerField from './HomeCornerField';
import InterestsField from './InterestsField';
import UsernameField from './UsernameField';

/** The fields that onboarding and Edit profile share. */
export default function ProfileFields({ control, cornerHint }) {
  const { t } = useTranslation();

  return (
    <>
      <UsernameField control={control} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profiles.form.displayName')}
        placeholder={t('profiles.form.displayNamePlaceholder')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        keyboardType="default"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <HomeCornerField control={control} hint={cornerHint} />
      <InterestsField control={control} />
    </>
  );
}
