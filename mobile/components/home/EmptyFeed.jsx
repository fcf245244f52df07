import { useTranslation } from 'react-i18next';
import { EmptySection, StateCard } from '../ui';

export default function EmptyFeed({ filters, onClearFilters }) {
  const { t } = useTranslation();

  if (!filters.kind && !filters.category) {
    // The empty deck above already offers the next actions.
    return <EmptySection illustration="seedling" message={t('listings.feed.empty')} />;
  }
  return (
    <StateCard
      illustration="magnifier"
      title={t('listings.feed.noMatches')}
      action={{ label: t('listings.feed.clearFilters'), onPress: onClearFilters }}
    />
  );
}
