import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMe } from '../../hooks/useMe';
import { useStyles } from '../../hooks/useStyles';
import { Avatar, Card, Column, Row, Text, Touchable } from '../ui';

/**
 * Opens the neighbor's profile. `badge` follows the username. `trailing` is a control of its own,
 * which moves under the name with `stacksOnLargeText`.
 */
export default function ProfileRow({
  profile,
  name = profile.displayName,
  badge,
  trailing,
  stacksOnLargeText,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const isMe = profile.id === useMe().id;

  return (
    <Card style={styles.card}>
      <Row stacksOnLargeText={stacksOnLargeText}>
        <Touchable
          disabled={isMe || !profile.username}
          pressedScale={0.98}
          onPress={() => navigation.navigate('NeighborProfile', { profileId: profile.id })}
          style={styles.button}
        >
          {!isLargeText && <Avatar profile={profile} size={48} />}
          <Column fills>
            <Text variant="rowTitle">{isMe ? t('organizations.members.you', { name }) : name}</Text>
            <Row wraps>
              {profile.username ? (
                <Text variant="caption" color="textMuted" style={styles.username}>
                  @{profile.username}
                </Text>
              ) : null}
              {badge}
            </Row>
          </Column>
        </Touchable>
        {trailing}
      </Row>
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { padding: spacing.md },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  username: { maxWidth: '100%' },
});
