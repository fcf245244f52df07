import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import Icon from './Icon';
import { TONES } from './tones';

export default function IconCircle({ icon, tone = 'primary', size = 36 }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { background, foreground } = TONES[tone];

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const createStyles = ({ radii }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
