import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../forms';

export default function ReturnDateField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'returnDueAt' });

  return (
    <DateTimeField
      label={t('requests.sheet.returnDate')}
      mode="date"
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
