import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CardList, MenuRow } from '../ui';
import ExportDataRow from './ExportDataRow';

export default function AccountDataMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <CardList>
      <MenuRow
        icon="lock-outline"
        label={t('help.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ExportDataRow />
      <MenuRow
        icon="delete-outline"
        label={t('safety.deletion.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </CardList>
  );
}
