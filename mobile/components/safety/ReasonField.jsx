import { REPORT_REASONS } from '@stoopside/domain/schemas/safety';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardList, Column, FieldLabel, RadioRow } from '../ui';

const ICON_BY_REASON = {
  harassment: 'account-alert-outline',
  selling: 'currency-usd',
  spam: 'bullhorn-outline',
  unsafe: 'alert-outline',
  privacy: 'lock-outline',
  other: 'dots-horizontal',
};

export default function ReasonField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'reason' });
  const { value, onChange } = field;

  return (
    <Column gap="sm" role="radiogroup" aria-label={t('safety.report.reasonLabel')}>
      <FieldLabel label={t('safety.report.reasonLabel')} />
      <CardList>
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            isSelected={reason === value}
            icon={ICON_BY_REASON[reason]}
            label={t(`safety.reasons.${reason}.label`)}
            detail={t(`safety.reasons.${reason}.detail`)}
            onPress={() => onChange(reason)}
          />
        ))}
      </CardList>
    </Column>
  );
}
