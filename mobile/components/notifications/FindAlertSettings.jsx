import { MAX_ALERT_RADIUS_M, MIN_ALERT_RADIUS_M } from '@stoopside/domain/limits';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useStyles } from '../../hooks/useStyles';
import { CardList, ChoiceChips, Column, FieldLabel, SwitchRow } from '../ui';

const ALERT_RADII_M = [MIN_ALERT_RADIUS_M, 500, 1000, MAX_ALERT_RADIUS_M];

/** `permission` is the result of `usePushPermission`. */
export default function FindAlertSettings({ settings, permission, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { system } = useDeviceServices();
  const { formatDistance, formatWalkTime } = useFormatters();
  const isDenied = permission.status === 'denied';
  const isEnabled = settings.stoopAlerts && !isDenied;

  // The choice is saved even while permission is denied, so that alerts start once it is granted.
  function handleToggle(stoopAlerts) {
    onChange({ stoopAlerts });
    if (isDenied) {
      system.openSettings();
    } else if (stoopAlerts) {
      permission.requestPermission();
    }
  }

  return (
    <CardList>
      <SwitchRow
        icon="map-marker-radius-outline"
        label={t('notifications.settings.findAlerts')}
        detail={
          isDenied
            ? t('notifications.settings.denied')
            : t('notifications.settings.findAlertsDetail')
        }
        value={isEnabled}
        onChange={handleToggle}
      />
      {isEnabled && (
        <Column gap="sm" style={styles.radius}>
          <FieldLabel
            label={t('notifications.settings.alertRadius')}
            detail={formatWalkTime(settings.alertRadiusM)}
          />
          <ChoiceChips
            fills
            label={t('notifications.settings.alertRadius')}
            options={ALERT_RADII_M.map((value) => ({ value, label: formatDistance(value) }))}
            value={settings.alertRadiusM}
            onChange={(alertRadiusM) => onChange({ alertRadiusM })}
          />
        </Column>
      )}
    </CardList>
  );
}

const createStyles = ({ spacing }) => ({
  radius: { padding: spacing.lg },
});
