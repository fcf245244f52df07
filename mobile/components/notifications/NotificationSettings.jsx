import { NOTIFICATION_CATEGORIES } from '@stoopside/domain/notificationTypes';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useNotificationSettings } from '../../hooks/notifications/useNotificationSettings';
import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { CardList, Notice, SectionHeader, SwitchRow } from '../ui';
import { ICON_BY_CATEGORY } from './categoryIcons';
import FindAlertSettings from './FindAlertSettings';

export default function NotificationSettings() {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const permission = usePushPermission();
  const isDenied = permission.status === 'denied';
  const { settings, updateSettings, setCategoryEnabled } = useNotificationSettings();

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      {(permission.status === 'undetermined' || isDenied) && (
        <Notice
          icon="bell-ring-outline"
          title={t('notifications.turnOn')}
          message={t('notifications.settings.notAllowedYet')}
          onPress={isDenied ? system.openSettings : permission.requestPermission}
        />
      )}
      {permission.status === 'unavailable' && (
        <Notice icon="bell-off-outline" message={t('notifications.settings.unavailable')} />
      )}
      <FindAlertSettings settings={settings} permission={permission} onChange={updateSettings} />
      <CardList>
        {NOTIFICATION_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            icon={ICON_BY_CATEGORY[category].icon}
            label={t(`notifications.categories.${category}.label`)}
            detail={t(`notifications.categories.${category}.detail`)}
            value={!settings.mutedCategories.includes(category)}
            onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
          />
        ))}
        <SwitchRow
          icon="email-outline"
          label={t('notifications.settings.email')}
          detail={t('notifications.settings.emailDetail')}
          value={settings.emailFallback}
          onChange={(emailFallback) => updateSettings({ emailFallback })}
        />
      </CardList>
    </>
  );
}
