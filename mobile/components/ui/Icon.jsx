import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from '../../context/ThemeContext';

/** Decorative: the control around it carries the label. `color` names a color token. */
export default function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}
