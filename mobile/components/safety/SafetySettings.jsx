import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import RulesRow from '../help/RulesRow';
import { CardList, MenuRow, SectionHeader } from '../ui';
import AccountDataMenu from './AccountDataMenu';

/** Two sections of Settings, each with its own header. */
export default function SafetySettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();

  return (
    <>
      <SectionHeader title={t('safety.settings.safety')} />
      <CardList>
        {me.isModerator && (
          <MenuRow
            icon="shield-check-outline"
            label={t('moderation.title')}
            detail={t('moderation.menuDetail')}
            onPress={() => navigation.navigate('ModerationQueue')}
          />
        )}
        <MenuRow
          icon="account-cancel-outline"
          label={t('safety.blocked.title')}
          onPress={() => navigation.navigate('BlockedProfiles')}
        />
        <RulesRow />
        <MenuRow
          icon="lifebuoy"
          label={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      </CardList>
      <SectionHeader title={t('safety.settings.data')} />
      <AccountDataMenu />
    </>
  );
}
