import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import Touchable from './Touchable';

/** With `onPress` the whole card is one button. `isFlush` removes the padding, for photos and maps. */
export default function Card({ onPress, isFlush, style, ...props }) {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];

  return onPress ? (
    <Touchable pressedScale={0.98} onPress={() => onPress()} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const createStyles = ({ colors, spacing, radii, shadows }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
});
