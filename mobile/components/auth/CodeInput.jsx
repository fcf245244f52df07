import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Text } from '../ui';

export const CODE_LENGTH = 6;

/** One pasteable, autofilled input, laid invisibly over six boxes that show its digits. */
export default function CodeInput({ value, isInvalid, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '');
    // Digits that are typed, pasted or autofilled after a refused code start a new one.
    const startsNewCode = isInvalid && digits.length > CODE_LENGTH;
    const code = startsNewCode ? digits.slice(value.length) : digits;
    onChange(code.slice(0, CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.current,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={handleChangeText}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  current: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches, and so offers no Paste, to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    inset: 0,
    minHeight: 62,
    opacity: 0.02,
    color: colors.transparent,
  },
});
