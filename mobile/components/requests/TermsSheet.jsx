import { useTranslation } from 'react-i18next';
import { useRequestParty } from '../../hooks/requests/useRequestParty';
import { useTermsForm } from '../../hooks/requests/useTermsForm';
import { MultilineField } from '../forms';
import { BottomSheet } from '../modals';
import ReturnDateField from './ReturnDateField';
import SubmitFooter from './SubmitFooter';

export default function TermsSheet({ exchangeRequest, onClose }) {
  const { t } = useTranslation();
  const { otherName } = useRequestParty(exchangeRequest);
  const { control, submitTerms, isLoading, error } = useTermsForm(exchangeRequest, onClose);

  return (
    <BottomSheet
      isOpen
      title={t('requests.actions.editTerms')}
      onClose={onClose}
      footer={
        <SubmitFooter
          label={t('common.saveChanges')}
          isLoading={isLoading}
          error={error}
          onPress={submitTerms}
        />
      }
    >
      {exchangeRequest.listing?.isLoan && <ReturnDateField control={control} />}
      <MultilineField
        control={control}
        name="terms"
        label={t('requests.terms.proposed')}
        placeholder={t('requests.terms.placeholder')}
        hint={t('requests.terms.hint', { name: otherName })}
      />
    </BottomSheet>
  );
}
