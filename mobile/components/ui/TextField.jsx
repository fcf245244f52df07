import { countCharacters } from '@stoopside/domain/text';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import Column from './Column';
import { createFieldBoxStyles } from './fieldBoxStyles';
import FieldError from './FieldError';
import FieldLabel from './FieldLabel';
import Icon from './Icon';
import Text from './Text';
import ThemedTextInput from './ThemedTextInput';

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
  const styles = useStyles(createStyles);
  const boxStyles = useStyles(createFieldBoxStyles);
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
      <View style={[boxStyles.box, isFocused && boxStyles.active, error && boxStyles.invalid]}>
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <ThemedTextInput
          aria-label={label}
          value={value}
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

const createStyles = ({ spacing }) => ({
  input: {
    minHeight: 50,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
