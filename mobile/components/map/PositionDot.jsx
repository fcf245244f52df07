import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { MAP_COLORS } from '../../styles/mapColors';
import PinFrame from './PinFrame';

export default function PositionDot() {
  const styles = useStyles(createStyles);

  return (
    <View collapsable={false} style={styles.halo}>
      <PinFrame style={styles.dot} />
    </View>
  );
}

const createStyles = ({ radii }) => ({
  halo: { padding: 6, borderRadius: radii.round, backgroundColor: MAP_COLORS.positionHalo },
  dot: { width: 20, height: 20, backgroundColor: MAP_COLORS.position },
});
