import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { PIN_COLOR_BY_TYPE } from '../../styles/mapColors';
import { PIN_TYPES } from '../../utils/pinTypes';
import { Badge } from '../ui';
import IconPin from './IconPin';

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
      {badge && <Badge label={badge.label} tone={badge.tone} style={styles.badge} />}
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  // The padding balances the badge, so that the icon stays centered on the coordinates.
  withBadge: { alignItems: 'center', paddingTop: spacing.md },
  badge: {
    marginTop: -spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 0,
    borderWidth: 1,
    borderColor: colors.surface,
  },
});
