import { useRequestMessageText } from '../../hooks/useRequestMessageText';
import { useStyles } from '../../hooks/useStyles';
import { Badge, Column } from '../ui';
import RequestCard from './RequestCard';

const BADGE_BY_KIND = {
  request_created: { icon: 'hand-wave-outline', tone: 'primary' },
  request_terms_changed: { icon: 'pencil-outline', tone: 'accent' },
  request_accepted: { icon: 'handshake-outline', tone: 'primary' },
  request_declined: { icon: 'close-circle-outline', tone: 'neutral' },
  request_listing_closed: { icon: 'archive-outline', tone: 'neutral' },
  request_cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  request_called_off: { icon: 'close-circle-outline', tone: 'neutral' },
  request_completed: { icon: 'check-circle-outline', tone: 'primary' },
  request_thanked: { icon: 'heart-outline', tone: 'primary' },
  pickup_proposed: { icon: 'calendar-clock-outline', tone: 'primary' },
  pickup_confirmed: { icon: 'calendar-check-outline', tone: 'primary' },
};

/** A system message about a request. Only the request's latest message shows its card. */
export default function RequestMessage({ message, isLatest, otherProfile }) {
  const styles = useStyles(createStyles);
  const getMessageText = useRequestMessageText();
  // The card of a new request already says who sent it.
  const hasBadge = !isLatest || message.kind !== 'request_created';

  return (
    <Column gap="sm">
      {hasBadge && (
        <Badge
          {...BADGE_BY_KIND[message.kind]}
          label={getMessageText(message, otherProfile)}
          style={styles.badge}
        />
      )}
      {/* The key resets the card's state when the list recycles this row. */}
      {isLatest && <RequestCard key={message.requestId} requestId={message.requestId} />}
    </Column>
  );
}

const createStyles = () => ({ badge: { alignSelf: 'center', paddingVertical: 5 } });
