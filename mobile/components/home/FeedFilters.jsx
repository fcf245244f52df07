import { LISTING_CATEGORIES, LISTING_KINDS } from '@stoopside/domain/schemas/listings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Chip, ScrollRow } from '../ui';

/** Chips for at most one kind and one category. Pressing a selected chip clears its filter. */
export default function FeedFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function getChipProps(filterName, value) {
    const isSelected = filters[filterName] === value;
    return {
      isSelected,
      onPress: () => onChange({ ...filters, [filterName]: isSelected ? undefined : value }),
    };
  }

  return (
    <ScrollRow>
      {LISTING_KINDS.map((kind) => (
        <Chip key={kind} label={t(`listings.feed.kinds.${kind}`)} {...getChipProps('kind', kind)} />
      ))}
      <View style={styles.divider} />
      {LISTING_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`common.categories.${category}`)}
          {...getChipProps('category', category)}
        />
      ))}
    </ScrollRow>
  );
}

const createStyles = ({ colors, spacing }) => ({
  divider: { width: 1, marginVertical: spacing.sm, backgroundColor: colors.border },
});
