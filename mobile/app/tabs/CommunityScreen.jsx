import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';

export default function CommunityScreen() {
  const { t } = useTranslation();
  return <Screen leading={null} title={t('common.tabs.community')} />;
}
