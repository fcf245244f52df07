import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { PIN_COLOR_BY_TYPE } from '../../styles/mapColors';
import { PIN_TYPES } from '../../utils/pinTypes';
import { Badge, IconCircle } from '../ui';
import IconPin from './IconPin';

// At large text sizes the label would cover neighboring pins, so the icon stands for it.
function PinBadge({ icon, label, tone }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.badgeFrame}>
      {useIsLargeText() ? (
        <IconCircle icon={icon} tone={tone} size={28} />
      ) : (
        <Badge label={label} tone={tone} style={styles.badge} />
      )}
    </View>
  );
}

/** The icon pin of a `type` in PIN_TYPES, over an optional `badge` of Badge props. */
export default function TypePin({ type, isSelected, badge }) {
  const styles = useStyles(createStyles);

  return (
    <View collapsable={false} style={badge && styles.withBadge}>
      <IconPin
        icon={PIN_TYPES[type].icon}
        backgroundColor={PIN_COLOR_BY_TYPE[type]}
        size={isSelected ? 52 : 38}
      />
      {badge && <PinBadge {...badge} />}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  // The padding balances the badge, so that the icon stays centered on the coordinates.
  withBadge: { alignItems: 'center', paddingTop: spacing.md },
  badgeFrame: {
    marginTop: -spacing.sm,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  badge: { paddingHorizontal: 6, paddingVertical: 0 },
});
