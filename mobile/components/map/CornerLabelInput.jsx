import { useTranslation } from 'react-i18next';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { Icon, Row, ThemedTextInput } from '../ui';

export default function CornerLabelInput({ value, onChangeText }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Row style={styles.box}>
      <ThemedTextInput
        aria-label={t('map.corner.name')}
        placeholder={t('map.corner.namePlaceholder')}
        keyboardType="default"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <Icon name="pencil-outline" size={18} color="textMuted" />
    </Row>
  );
}

const createStyles = ({ colors, spacing, radii, typography }) => ({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  input: {
    minHeight: MIN_TARGET_SIZE,
    fontFamily: typography.rowTitle.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
