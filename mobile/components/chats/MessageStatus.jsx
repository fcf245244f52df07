import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useFormatters } from '../../hooks/useFormatters';
import { useStyles } from '../../hooks/useStyles';
import { sendResourceItems } from '../../store/offlineQueueThunks';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { TIME_FORMAT } from '../../utils/dateFormats';
import { Icon, Text, Touchable } from '../ui';

export default function MessageStatus({ message: { queueItem, createdAt }, isSeen }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const { formatDate } = useFormatters();

  if (queueItem?.status === 'waiting') {
    return (
      <Touchable
        aria-label={t('chats.message.notSent')}
        onPress={() => dispatch(sendResourceItems(queueItem.resourceKey))}
        style={styles.retry}
      >
        <Icon name="alert-circle-outline" size={18} color="danger" />
        <Text variant="captionStrong" color="danger" style={styles.label}>
          {t('chats.message.notSent')}
        </Text>
      </Touchable>
    );
  }

  const time = formatDate(createdAt, TIME_FORMAT);
  const storedLabel = isSeen ? t('chats.message.seen', { time }) : time;
  return (
    <Text variant="caption" color="textMuted" style={styles.label}>
      {queueItem ? t('chats.message.sending') : storedLabel}
    </Text>
  );
}

const createStyles = ({ spacing }) => ({
  retry: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
  },
  label: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
