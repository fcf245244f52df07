import { countCharacters } from '@stoopside/domain/text';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import Column from './Column';
import FieldError from './FieldError';
import FieldLabel from './FieldLabel';
import Icon from './Icon';
import Text from './Text';

/**
 * `characterLimit` shows a counter; it never cuts pasted text, which the form's schema refuses instead.
 * Other props go to the TextInput.
 */
export default function TextField({
  label,
  hint,
  error,
  characterLimit,
  icon,
  trailing,
  value,
  onBlur,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap="sm">
      <FieldLabel
        label={label}
        detail={characterLimit && characterCount > 0 && `${characterCount} / ${characterLimit}`}
        detailColor={characterCount > characterLimit ? 'danger' : 'textMuted'}
      />
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <TextInput
          aria-label={label}
          value={value}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const createStyles = ({ colors, spacing, radii, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
