import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useWallClockFormatters } from '../../hooks/useWallClockFormatters';
import { Text } from '../ui';

export default function DateTile({ wallClock, isMuted }) {
  const styles = useStyles(createStyles);
  const { formatFields } = useWallClockFormatters();
  const color = isMuted ? 'textMuted' : 'onPrimarySoft';

  return (
    <View style={[styles.tile, isMuted && styles.muted]}>
      <Text variant="badge" color={color} style={styles.month}>
        {formatFields(wallClock, { month: 'short' })}
      </Text>
      <Text variant="section" role="none" color={color}>
        {formatFields(wallClock, { day: 'numeric' })}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  tile: {
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.primarySoft,
  },
  muted: { backgroundColor: colors.border },
  month: { marginBottom: -3, textTransform: 'uppercase' },
});
