import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Avatar, Column, IconCircle, Row, Text } from '../ui';

const AVATAR_SIZE = 34;
const AVATAR_OVERLAP = 7;

/** How many are in on a weekly ask, with their avatars for a steward. */
export default function GoingSummary({ orgAsk: { goingPreview, goingCount, isGoing } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Row style={styles.summary}>
      {goingPreview.length > 0 ? (
        <View style={styles.avatars}>
          {goingPreview.map((profile) => (
            <Avatar key={profile.id} profile={profile} size={AVATAR_SIZE} style={styles.avatar} />
          ))}
        </View>
      ) : (
        <IconCircle icon="account-multiple-outline" tone="accent" size={AVATAR_SIZE} />
      )}
      <Column fills>
        <Text variant="caption" color="textMuted">
          {isGoing
            ? t('organizations.asks.countWithYou', { count: goingCount - 1 })
            : t('organizations.asks.count', { count: goingCount })}
        </Text>
      </Column>
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  summary: { flexGrow: 1, flexShrink: 1 },
  avatars: { flexDirection: 'row', paddingRight: AVATAR_OVERLAP },
  avatar: { marginRight: -AVATAR_OVERLAP, borderWidth: 2, borderColor: colors.surface },
});
