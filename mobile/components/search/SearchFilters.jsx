import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Chip } from '../ui';

export default function SearchFilters({ filterNames, selectedName, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      role="radiogroup"
      aria-label={t('search.filters.label')}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {filterNames.map((name) => (
        <Chip
          key={name}
          role="radio"
          label={t(`search.filters.${name}`)}
          isSelected={name === selectedName}
          onPress={() => onSelect(name)}
        />
      ))}
    </ScrollView>
  );
}

const createStyles = ({ spacing }) => ({
  strip: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
