import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  plain: { background: 'transparent', foreground: 'textMuted' },
  header: { background: 'headerControl', foreground: 'onHeader' },
  surface: { background: 'surface', foreground: 'text', isRaised: true },
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySoft', foreground: 'onPrimarySoft' },
};

/** `label` is what a screen reader announces. `color` overrides the variant's icon color. */
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = MIN_TARGET_SIZE,
  hasDot,
  isDisabled,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { background, foreground, isRaised } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      pressedScale={0.9}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        isRaised && styles.raised,
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={color ?? foreground} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const createStyles = ({ colors, radii, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  raised: { boxShadow: shadows.raised },
  disabled: { opacity: 0.45 },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
