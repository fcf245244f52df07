import { useStyles } from '../../hooks/useStyles';
import { Icon, Text, Touchable } from '../ui';
import { createFieldBoxStyles } from '../ui/fieldBoxStyles';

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
  const boxStyles = useStyles(createFieldBoxStyles);

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text || placeholder}
      aria-expanded={isOpen}
      pressedScale={0.98}
      onPress={() => onPress()}
      style={[
        boxStyles.box,
        isOpen && boxStyles.active,
        isInvalid && boxStyles.invalid,
        styles.button,
        style,
      ]}
    >
      <Icon name={icon} size={20} color={isOpen ? 'primary' : 'textMuted'} />
      <Text color={text ? 'text' : 'textMuted'} style={styles.text}>
        {text || placeholder}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ spacing }) => ({
  button: { minHeight: 52, paddingVertical: spacing.sm },
  text: { flexShrink: 1 },
});
