import { View } from 'react-native';
import { useChatTime } from '../../hooks/chats/useChatTime';
import { useStyles } from '../../hooks/useStyles';
import RequestMessage from '../requests/RequestMessage';
import { Text } from '../ui';
import MutualLikeCard from './MutualLikeCard';
import TextMessage from './TextMessage';

function DaySeparator({ time }) {
  const styles = useStyles(createStyles);
  const { day } = useChatTime(time);

  return (
    <Text role="heading" variant="captionStrong" color="textMuted" isCentered style={styles.day}>
      {day}
    </Text>
  );
}

/** Takes the fields of one row of createThreadRows. */
export default function ThreadRow({
  message,
  isLatest,
  startsDay,
  startsGroup,
  otherProfile,
  onRequest,
  ...textMessageProps
}) {
  const styles = useStyles(createStyles);
  const cardProps = { message, isLatest, otherProfile };

  return (
    <View style={startsGroup ? styles.groupStart : styles.groupMember}>
      {startsDay && <DaySeparator time={message.createdAt} />}
      {message.kind === 'text' && <TextMessage message={message} {...textMessageProps} />}
      {message.kind === 'mutual_like' && <MutualLikeCard {...cardProps} onRequest={onRequest} />}
      {message.requestId ? <RequestMessage {...cardProps} /> : null}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  groupStart: { paddingTop: spacing.md },
  groupMember: { paddingTop: spacing.xs },
  day: { marginTop: spacing.xs, marginBottom: spacing.md },
});
