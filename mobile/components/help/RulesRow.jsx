import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../ui';

/** A row of a CardList that opens the community rules. */
export default function RulesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <MenuRow
      icon="handshake-outline"
      label={t('help.rules')}
      onPress={() => navigation.navigate('CommunityRules')}
    />
  );
}
