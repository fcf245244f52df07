import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import Icon from './Icon';
import IconButton from './IconButton';
import ThemedTextInput from './ThemedTextInput';

export default function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.box}>
      <Icon name="magnify" color="textMuted" />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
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

const createStyles = ({ colors, spacing, radii }) => ({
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
  input: { minHeight: 48 },
});
