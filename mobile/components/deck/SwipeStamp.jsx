import { useTranslation } from 'react-i18next';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from '../../hooks/useStyles';
import { Icon, Text } from '../ui';

const STAMP_BY_TYPE = {
  like: { icon: 'heart', color: 'onPrimary', direction: 1 },
  pass: { icon: 'close-thick', color: 'onDanger', direction: -1 },
};

/** Fades in as the shared value `progress` nears the threshold on the side of `type`. */
export default function SwipeStamp({ type, progress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { icon, color, direction } = STAMP_BY_TYPE[type];
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: clamp(progress.get() * direction, 0, 1),
  }));

  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[type], animatedStyle]}>
      <Icon name={icon} size={26} color={color} />
      <Text variant="title" color={color}>
        {t(`deck.${type}`)}
      </Text>
    </Animated.View>
  );
}

const createStyles = ({ colors, spacing, radii, shadows }) => ({
  stamp: {
    position: 'absolute',
    top: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.onHeader,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  like: { left: spacing.xl, backgroundColor: colors.primary, transform: [{ rotate: '-14deg' }] },
  pass: { right: spacing.xl, backgroundColor: colors.danger, transform: [{ rotate: '14deg' }] },
});
