import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { StateCard } from '../ui';

export default function NoFindsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stoopAlerts } = useMe();
  const alertsAction = {
    icon: 'bell-outline',
    variant: 'secondary',
    label: t('finds.empty.turnOnAlerts'),
    onPress: () => navigation.navigate('Settings'),
  };

  return (
    <StateCard
      illustration="chair"
      title={t('finds.empty.title')}
      message={t('finds.empty.message')}
      action={!stoopAlerts && alertsAction}
    />
  );
}
