import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Icon } from '../ui';

/** An arrow that points along `bearingDegrees`, with north at the top. */
export default function BearingDial({ bearingDegrees, size }) {
  const styles = useStyles(createStyles);

  return (
    <View
      style={[
        styles.dial,
        { width: size, height: size, transform: [{ rotate: `${bearingDegrees}deg` }] },
      ]}
    >
      <Icon name="navigation" size={size * 0.55} color="onPrimarySoft" />
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primarySoft,
  },
});
