import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { MAP_COLORS } from '../../styles/mapColors';

/** The white rim and shadow of every pin. `style` gives its size, radius and color. */
export default function PinFrame({ style, children }) {
  const styles = useStyles(createStyles);

  return (
    <View collapsable={false} style={styles.bounds}>
      <View style={[styles.pin, style]}>{children}</View>
    </View>
  );
}

const createStyles = ({ radii }) => ({
  // Android clips a marker to its bounds, so they include the shadow.
  bounds: { padding: 6 },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: MAP_COLORS.pinRim,
    boxShadow: `0 2px 4px ${MAP_COLORS.pinShadow}`,
  },
});
