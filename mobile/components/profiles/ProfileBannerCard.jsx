import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { getTint } from '../../styles/theme';
import { Avatar, Card, Column, Icon, Text } from '../ui';
import { ICON_BY_INTEREST } from './interestIcons';

const AVATAR_SIZE = 92;
const BANNER_ICON_POSITIONS = [
  { left: '6%', top: 14, transform: [{ rotate: '-14deg' }] },
  { left: '22%', top: 36, transform: [{ rotate: '10deg' }] },
  { right: '22%', top: 10, transform: [{ rotate: '-8deg' }] },
  { right: '6%', top: 34, transform: [{ rotate: '14deg' }] },
];

function getBannerIcon(interests, index) {
  return interests.length > 0
    ? ICON_BY_INTEREST[interests[index % interests.length]]
    : 'home-heart';
}

/** A large avatar on a banner drawn from the member's interests. Falsy `details` are skipped. */
export default function ProfileBannerCard({ profile, title, details, children }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <Card isFlush>
      <View style={[styles.banner, { backgroundColor: getTint(profile.id) }]}>
        {BANNER_ICON_POSITIONS.map((position, index) => (
          <Icon
            key={index}
            name={getBannerIcon(profile.interests, index)}
            size={34}
            color="onTint"
            style={[styles.bannerIcon, position]}
          />
        ))}
      </View>
      <View style={styles.avatarRing}>
        <Avatar profile={profile} size={AVATAR_SIZE} />
      </View>
      <Column gap="md" style={styles.content}>
        <Column gap="xs">
          <Text variant="section" isCentered>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" isCentered>
            {details.filter(Boolean).join(isLargeText ? '\n' : ' · ')}
          </Text>
        </Column>
        {children}
      </Column>
    </Card>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  banner: { height: 80 },
  bannerIcon: { position: 'absolute', opacity: 0.14 },
  avatarRing: {
    alignSelf: 'center',
    marginTop: -AVATAR_SIZE * 0.6,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.lg, paddingTop: spacing.xs },
});
