import { useTranslation } from 'react-i18next';
import { Chip, ScrollRow } from '../ui';

export default function SearchFilters({ filterNames, selectedName, onSelect }) {
  const { t } = useTranslation();

  return (
    <ScrollRow role="radiogroup" aria-label={t('search.filters.label')}>
      {filterNames.map((name) => (
        <Chip
          key={name}
          role="radio"
          label={t(`search.filters.${name}`)}
          isSelected={name === selectedName}
          onPress={() => onSelect(name)}
        />
      ))}
    </ScrollRow>
  );
}
