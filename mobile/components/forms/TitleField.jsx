import { MAX_TITLE_LENGTH } from '@stoopside/domain/limits';
import { useTranslation } from 'react-i18next';
import FormTextField from './FormTextField';

export default function TitleField(props) {
  const { t } = useTranslation();

  return (
    <FormTextField
      name="title"
      label={t('common.form.title')}
      characterLimit={MAX_TITLE_LENGTH}
      keyboardType="default"
      autoComplete="off"
      autoCapitalize="sentences"
      returnKeyType="done"
      {...props}
    />
  );
}
