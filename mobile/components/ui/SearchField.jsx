import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.box}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  input: { ...typography.input, flex: 1, minWidth: 0, minHeight: 48, color: colors.text },
});
