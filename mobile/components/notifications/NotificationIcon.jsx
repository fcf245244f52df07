import { NOTIFICATION_CATEGORY_BY_TYPE } from '@stoopside/domain/notificationTypes';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Avatar, IconCircle } from '../ui';
import { ICON_BY_CATEGORY } from './categoryIcons';

const ICON_BY_TYPE = {
  thank_you: { icon: 'hand-heart-outline' },
  mutual_like: { icon: 'heart-multiple-outline' },
  vouch_received: { icon: 'handshake-outline' },
  find_alert: { icon: 'map-marker-radius-outline', tone: 'accent' },
  find_reported_gone: { icon: 'map-marker-off-outline', tone: 'accent' },
  event_changed: { icon: 'calendar-edit-outline', tone: 'accent' },
  event_cancelled: { icon: 'calendar-remove-outline', tone: 'danger' },
  listing_hidden: { icon: 'eye-off-outline', tone: 'neutral' },
  content_removed: { icon: 'shield-alert-outline', tone: 'danger' },
  report_created: { icon: 'flag-outline', tone: 'danger' },
};
// For a type that a newer server added.
const DEFAULT_ICON = { icon: 'bell-outline' };

/** The icon of the notification's type, on the corner of its actor's avatar if it has one. */
export default function NotificationIcon({ notification: { type, actor } }) {
  const styles = useStyles(createStyles);
  const iconProps =
    ICON_BY_TYPE[type] ?? ICON_BY_CATEGORY[NOTIFICATION_CATEGORY_BY_TYPE[type]] ?? DEFAULT_ICON;

  if (!actor) {
    return <IconCircle {...iconProps} size={48} />;
  }
  return (
    <View>
      <Avatar profile={actor} size={48} />
      <View style={styles.corner}>
        <IconCircle {...iconProps} size={22} />
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  corner: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
