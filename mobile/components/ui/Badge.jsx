import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import Icon from './Icon';
import Text from './Text';
import { TONES } from './tones';

/** Put it in a Row: in a column it would stretch to the full width. */
export default function Badge({ label, icon, tone = 'primary', style }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && !isLargeText && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = ({ spacing, radii }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
