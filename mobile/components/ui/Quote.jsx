import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import Text from './Text';

/** A member's own words, inside a card. */
export default function Quote({ text, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.quote, style]}>
      <Text>{t('common.quote', { text })}</Text>
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  quote: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
});
