import { MAX_NOTE_LENGTH } from '@stoopside/domain/limits';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common';
import { Notice } from '../ui';
import ReasonField from './ReasonField';

export default function ReportForm({ control }) {
  const { t } = useTranslation();

  return (
    <>
      <ReasonField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('safety.report.noteLabel')}
        placeholder={t('safety.report.notePlaceholder')}
        characterLimit={MAX_NOTE_LENGTH}
        autoCapitalize="sentences"
        autoComplete="off"
        multiline
      />
      <Notice icon="shield-check-outline" tone="primary" message={t('safety.report.privacy')} />
    </>
  );
}
