import { useNavigation } from '@react-navigation/native';
import { useAge } from '../../hooks/useAge';
import { useStyles } from '../../hooks/useStyles';
import { ProfileSummary } from '../cards';
import { Text, Touchable } from '../ui';
import RequestStateBadge from './RequestStateBadge';

export default function RequesterRow({ exchangeRequest }) {
  const { chatId, requester, note, terms, createdAt } = exchangeRequest;
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const age = useAge(createdAt);
  const excerpt = note || terms;

  return (
    <Touchable
      pressedScale={0.98}
      onPress={() => navigation.navigate('ChatThread', { chatId })}
      style={styles.row}
    >
      <ProfileSummary
        profile={requester}
        details={[age]}
        trailing={<RequestStateBadge exchangeRequest={exchangeRequest} />}
      />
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
