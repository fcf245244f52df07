import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';

export default function ChatsScreen() {
  const { t } = useTranslation();
  return <Screen leading={null} title={t('common.tabs.chats')} />;
}
