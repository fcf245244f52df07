import { useTranslation } from 'react-i18next';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { Badge, Card, Column, Text, Touchable } from '../ui';
import AttachedListing from './AttachedListing';
import MessagePhoto from './MessagePhoto';
import MessageStatus from './MessageStatus';

export default function TextMessage({ message, isOwn, isSeen, endsGroup, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { body, listing, queueItem } = message;
  const hasPhoto = Boolean(message.photoUrl ?? queueItem?.photos[0]);
  const handleSelect = () => onSelect(message);

  return (
    <Column gap="xs" style={isOwn ? styles.own : styles.received}>
      {listing ? (
        <Card style={styles.listing}>
          <AttachedListing listing={listing} />
        </Card>
      ) : null}
      {hasPhoto && <MessagePhoto message={message} onSelect={handleSelect} />}
      {body ? (
        <Touchable
          aria-label={isOwn ? t('chats.ownPreview', { text: body }) : body}
          accessibilityActions={[{ name: 'activate', label: t('chats.message.options') }]}
          onAccessibilityAction={handleSelect}
          pressedScale={0.98}
          onLongPress={handleSelect}
          style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble]}
        >
          <Text color={isOwn ? 'onPrimary' : 'text'}>{body}</Text>
        </Touchable>
      ) : null}
      {message.isRemoved && (
        <Badge label={t('chats.message.removed')} icon="cancel" tone="neutral" />
      )}
      {endsGroup || queueItem ? <MessageStatus message={message} isSeen={isSeen} /> : null}
    </Column>
  );
}

const createStyles = ({ colors, spacing, radii, shadows }) => ({
  own: { alignItems: 'flex-end', paddingLeft: '16%' },
  received: { alignItems: 'flex-start', paddingRight: '16%' },
  listing: { alignSelf: 'stretch', padding: spacing.sm },
  bubble: {
    maxWidth: '100%',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.primary },
  receivedBubble: {
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
