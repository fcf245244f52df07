import { TextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';

/** A TextInput with the theme's type, colors and keyboard. It fills its Row. */
export default function ThemedTextInput({ style, ...props }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const createStyles = ({ colors, typography }) => ({
  input: { ...typography.input, flex: 1, minWidth: 0, color: colors.text },
});
