import { useRequestMessageText } from '../../hooks/requests/useRequestMessageText';
import { useStyles } from '../../hooks/useStyles';
import { Column, Icon, Row, Text } from '../ui';
import RequestCard from './RequestCard';

const ICON_BY_KIND = {
  request_created: 'hand-wave-outline',
  request_terms_changed: 'pencil-outline',
  request_accepted: 'handshake-outline',
  request_declined: 'close-circle-outline',
  request_listing_closed: 'archive-outline',
  request_cancelled: 'close-circle-outline',
  request_called_off: 'close-circle-outline',
  request_completed: 'check-circle-outline',
  request_thanked: 'heart-outline',
  pickup_proposed: 'calendar-clock-outline',
  pickup_confirmed: 'calendar-check-outline',
};

/** A system message about a request. Only the request's latest message shows its card. */
export default function RequestMessage({ message, isLatest, otherProfile }) {
  const styles = useStyles(createStyles);
  const getMessageText = useRequestMessageText();
  // The card of a new request already says who sent it.
  const hasCaption = !isLatest || message.kind !== 'request_created';

  return (
    <Column gap="sm">
      {hasCaption && (
        <Row gap="xs" style={styles.caption}>
          <Icon name={ICON_BY_KIND[message.kind]} size={16} color="primary" />
          <Text variant="caption" color="textMuted" isCentered style={styles.captionText}>
            {getMessageText(message, otherProfile)}
          </Text>
        </Row>
      )}
      {isLatest && <RequestCard requestId={message.requestId} />}
    </Column>
  );
}

const createStyles = () => ({
  caption: { justifyContent: 'center' },
  captionText: { flexShrink: 1 },
});
