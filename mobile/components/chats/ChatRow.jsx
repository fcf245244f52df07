import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useChatTime } from '../../hooks/chats/useChatTime';
import { useMessagePreview } from '../../hooks/chats/useMessagePreview';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Avatar, Column, Row, Text, Touchable, UnreadDot } from '../ui';
import ChatBadges from './ChatBadges';

/** The rows of the list together form one card, so the first and the last have its corners. */
export default function ChatRow({ chat, isFirst, isLast }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { formatName } = useFormatters();
  const { ageOrDay } = useChatTime(chat.lastMessageAt ?? chat.createdAt);
  const preview = useMessagePreview(chat);
  const lineCount = isLargeText ? 2 : 1;

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        pressedScale={0.98}
        onPress={() => navigation.navigate('ChatThread', { chatId: chat.id })}
        style={[styles.row, !isFirst && styles.divided]}
      >
        {!isLargeText && <Avatar profile={chat.otherProfile} size={52} />}
        <Column fills>
          <Row isSpread stacksOnLargeText gap={isLargeText ? null : 'sm'}>
            <Text variant="rowTitle" numberOfLines={lineCount} style={styles.text}>
              {formatName(chat.otherProfile)}
            </Text>
            <Text
              variant="caption"
              color={chat.isUnread ? 'primary' : 'textMuted'}
              style={styles.time}
            >
              {ageOrDay}
            </Text>
          </Row>
          <Row isSpread>
            <Text
              variant={chat.isUnread ? 'captionStrong' : 'caption'}
              color={chat.isUnread ? 'text' : 'textMuted'}
              numberOfLines={lineCount}
              style={styles.text}
            >
              {preview}
            </Text>
            {chat.isUnread && <UnreadDot />}
          </Row>
          <ChatBadges chat={chat} />
        </Column>
      </Touchable>
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  segment: { paddingHorizontal: 14, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
