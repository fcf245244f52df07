import { useAge } from '../../hooks/useAge';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Card, Column, Text, UnreadDot } from '../ui';
import NotificationIcon from './NotificationIcon';

export default function NotificationRow({ notification, onOpen }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const age = useAge(notification.createdAt);
  const isUnread = notification.readAt === null;

  return (
    <Card onPress={() => onOpen(notification.path)} style={styles.card}>
      {!isLargeText && <NotificationIcon notification={notification} />}
      <Column fills style={styles.text}>
        <Text variant="label">{notification.title}</Text>
        <Text variant="caption" color={isUnread ? 'text' : 'textMuted'} numberOfLines={4}>
          {notification.body}
        </Text>
        <Text variant="badge" color={isUnread ? 'primary' : 'textMuted'}>
          {age}
        </Text>
      </Column>
      {isUnread && <UnreadDot />}
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { gap: 2 },
});
