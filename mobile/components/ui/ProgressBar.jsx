import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';

/** `fraction` is from 0 to 1. */
export default function ProgressBar({ fraction, label, color = 'primary' }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  track: {
    height: 8,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.round },
});
