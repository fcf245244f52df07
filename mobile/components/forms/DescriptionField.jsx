import { MAX_DESCRIPTION_LENGTH } from '@stoopside/domain/limits';
import { useTranslation } from 'react-i18next';
import FormTextField from './FormTextField';

export default function DescriptionField({ control, placeholder }) {
  const { t } = useTranslation();

  return (
    <FormTextField
      control={control}
      name="description"
      label={t('common.form.description')}
      placeholder={placeholder}
      characterLimit={MAX_DESCRIPTION_LENGTH}
      multiline
      keyboardType="default"
      autoComplete="off"
      autoCapitalize="sentences"
      returnKeyType="default"
    />
  );
}
