import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySoft', foreground: 'onPrimarySoft' },
  surface: { background: 'surface', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSoft: { background: 'dangerSoft', foreground: 'danger' },
  text: { background: 'transparent', foreground: 'primary' },
};

/** With `fills` it takes the free space of its Row. `onPress` receives no event. Large text omits `icon`. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  fills,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        fills && styles.filling,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ spacing, radii }) => ({
  button: {
    minHeight: 52,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.tabBar,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.45 },
  filling: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
