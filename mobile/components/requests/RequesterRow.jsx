import { useNavigation } from '@react-navigation/native';
import { useAge } from '../../hooks/useAge';
import { useFormatters } from '../../hooks/useFormatters';
import { useStyles } from '../../hooks/useStyles';
import { Avatar, Column, Row, Text, Touchable } from '../ui';
import RequestStateBadge from './RequestStateBadge';

export default function RequesterRow({ exchangeRequest }) {
  const { chatId, requester, note, terms, createdAt } = exchangeRequest;
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { formatName } = useFormatters();
  const age = useAge(createdAt);
  const excerpt = note || terms;

  return (
    <Touchable
      pressedScale={0.98}
      onPress={() => navigation.navigate('ChatThread', { chatId })}
      style={styles.row}
    >
      <Row gap="md" stacksOnLargeText>
        <Avatar profile={requester} />
        <Column fills>
          <Text variant="rowTitle">{formatName(requester)}</Text>
          <Text variant="caption" color="textMuted">
            {age}
          </Text>
        </Column>
        <RequestStateBadge exchangeRequest={exchangeRequest} />
      </Row>
      {excerpt ? (
        <Text color="textMuted" numberOfLines={2}>
          {excerpt}
        </Text>
      ) : null}
    </Touchable>
  );
}

const createStyles = ({ spacing }) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
