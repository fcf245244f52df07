import { useTranslation } from 'react-i18next';
import { ProfileSummary } from '../../components/cards';
import { OfflineBanner, Screen, ScreenScroll } from '../../components/common';
import { NotificationSettings } from '../../components/notifications';
import { SafetySettings } from '../../components/safety';
import { DisplaySettings, NeighborhoodSettings } from '../../components/settings';
import { Card, CardList, MenuRow, Text } from '../../components/ui';
import { useSignOut } from '../../hooks/session/useSignOut';
import { useMe } from '../../hooks/useMe';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const { signOut, signOutEverywhere } = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <ScreenScroll>
        <OfflineBanner />
        <Card onPress={() => navigation.navigate('EditProfile')}>
          <ProfileSummary profile={me} details={[me.email]} hasChevron>
            <Text variant="captionStrong" color="primary">
              {t('profiles.edit.title')}
            </Text>
          </ProfileSummary>
        </Card>
        <NeighborhoodSettings />
        <NotificationSettings />
        <DisplaySettings />
        <SafetySettings />
        <CardList>
          <MenuRow
            icon="logout"
            label={t('settings.signOut.label')}
            trailing={null}
            onPress={signOut}
          />
          <MenuRow
            icon="cellphone-remove"
            label={t('settings.signOutEverywhere.label')}
            detail={t('settings.signOutEverywhere.detail')}
            trailing={null}
            onPress={signOutEverywhere}
          />
        </CardList>
      </ScreenScroll>
    </Screen>
  );
}
