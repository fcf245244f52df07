import { useTranslation } from 'react-i18next';
import { useQueuedItems } from '../../hooks/sync/useQueuedItems';
import { useStyles } from '../../hooks/useStyles';
import { getChatResourceKey } from '../../store/queuedMessages';
import { Badge, Row } from '../ui';

const TONE_BY_REQUEST_STATE = { received: 'accent', accepted: 'primary', sent: 'neutral' };

export default function ChatBadges({ chat: { id, requestState, isReadOnly } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const unsentItems = useQueuedItems(
    ({ resourceKey, status }) => resourceKey === getChatResourceKey(id) && status === 'waiting',
  );

  if (!requestState && !isReadOnly && unsentItems.length === 0) {
    return null;
  }
  return (
    <Row wraps gap="xs" style={styles.row}>
      {requestState ? (
        <Badge
          label={t(`chats.badges.${requestState}`)}
          tone={TONE_BY_REQUEST_STATE[requestState]}
        />
      ) : null}
      {isReadOnly && <Badge label={t('chats.badges.closed')} tone="neutral" />}
      {unsentItems.length > 0 && <Badge label={t('offline.notSent')} tone="danger" />}
    </Row>
  );
}

const createStyles = ({ spacing }) => ({ row: { marginTop: spacing.xs } });
