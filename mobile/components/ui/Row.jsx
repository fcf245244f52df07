import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/theme';

/** Children side by side. With `stacksOnLargeText` they become a column at large text sizes. */
export default function Row({ gap = 'sm', wraps, isSpread, stacksOnLargeText, style, ...props }) {
  const styles = useStyles(createStyles);
  const isStacked = useIsLargeText() && stacksOnLargeText;
  const rowStyle = [styles.row, wraps && styles.wrapping, isSpread && styles.spread];

  return <View style={[!isStacked && rowStyle, { gap: spacing[gap] }, style]} {...props} />;
}

const createStyles = () => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
