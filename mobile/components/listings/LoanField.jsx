import { isLendable } from '@stoopside/domain/listingRules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardList, SwitchRow } from '../ui';

export default function LoanField({ form }) {
  const { t } = useTranslation();
  const [kind, category, isLoan] = useWatch({
    control: form.control,
    name: ['kind', 'category', 'isLoan'],
  });

  if (!isLendable({ kind, category })) {
    return null;
  }
  return (
    <CardList>
      <SwitchRow
        icon="autorenew"
        label={t('listings.compose.loan')}
        detail={t('listings.compose.loanDetail')}
        value={isLoan}
        onChange={(value) => form.setValue('isLoan', value)}
      />
    </CardList>
  );
}
