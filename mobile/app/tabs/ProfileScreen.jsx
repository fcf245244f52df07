import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';

export default function ProfileScreen() {
  const { t } = useTranslation();
  return <Screen leading={null} title={t('common.tabs.profile')} />;
}
