import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardList, Column, FieldError, Icon, MenuRow } from '../ui';

export default function RulesField({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'acceptsRules' });
  const { value: isAccepted, onChange } = field;

  return (
    <Column gap="sm">
      <CardList>
        <MenuRow
          role="checkbox"
          aria-checked={isAccepted}
          label={t('onboarding.acceptRules')}
          detail={t('onboarding.rulesSummary')}
          trailing={
            isAccepted ? (
              <Icon name="checkbox-marked" size={28} color="primary" />
            ) : (
              <Icon name="checkbox-blank-outline" size={28} color="inputBorder" />
            )
          }
          onPress={() => onChange(!isAccepted)}
        />
        <MenuRow
          label={t('onboarding.readRules')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
      </CardList>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
