import { MAX_DESCRIPTION_LENGTH } from '@stoopside/domain/limits';
import { useTranslation } from 'react-i18next';
import MultilineField from './MultilineField';

export default function DescriptionField(props) {
  const { t } = useTranslation();
  return (
    <MultilineField
      name="description"
      label={t('common.form.description')}
      characterLimit={MAX_DESCRIPTION_LENGTH}
      {...props}
    />
  );
}
