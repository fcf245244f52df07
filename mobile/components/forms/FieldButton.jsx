import { useStyles } from '../../hooks/useStyles';
import { Icon, Text, Touchable } from '../ui';

/** Looks like a text field, and opens a picker. It shows `placeholder` while `text` is empty. */
export default function FieldButton({
  label,
  icon,
  text,
  placeholder,
  isOpen,
  isInvalid,
  onPress,
  style,
}) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text || placeholder}
      aria-expanded={isOpen}
      pressedScale={0.98}
      onPress={() => onPress()}
      style={[styles.button, isOpen && styles.open, isInvalid && styles.invalid, style]}
    >
      <Icon name={icon} size={20} color={isOpen ? 'primary' : 'textMuted'} />
      <Text color={text ? 'text' : 'textMuted'} style={styles.text}>
        {text || placeholder}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  open: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  text: { flexShrink: 1 },
});
