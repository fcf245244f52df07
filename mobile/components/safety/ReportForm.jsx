import { useTranslation } from 'react-i18next';
import { MultilineField } from '../forms';
import { Notice } from '../ui';
import ReasonField from './ReasonField';

export default function ReportForm({ control }) {
  const { t } = useTranslation();

  return (
    <>
      <ReasonField control={control} />
      <MultilineField
        control={control}
        name="note"
        label={t('safety.report.noteLabel')}
        placeholder={t('safety.report.notePlaceholder')}
      />
      <Notice icon="shield-check-outline" tone="primary" message={t('safety.report.privacy')} />
    </>
  );
}
