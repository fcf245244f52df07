import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { PIN_TYPES } from '../../utils/pinTypes';
import { Chip } from '../ui';

/** Narrows pins or rows to `selectedTypes`; with none selected, all show. It spans its parent's padding. */
export default function PinTypeChips({ types = Object.keys(PIN_TYPES), selectedTypes, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function toggleType(type) {
    onChange(
      selectedTypes.includes(type)
        ? selectedTypes.filter((other) => other !== type)
        : [...selectedTypes, type],
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {types.map((type) => (
        <Chip
          key={type}
          label={t(`map.filters.${type}`)}
          icon={PIN_TYPES[type].icon}
          isSelected={selectedTypes.includes(type)}
          onPress={() => toggleType(type)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const createStyles = ({ spacing, shadows }) => ({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  chip: { boxShadow: shadows.card },
});
