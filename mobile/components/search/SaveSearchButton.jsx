import { useTranslation } from 'react-i18next';
import { useSavedSearches } from '../../hooks/search/useSavedSearches';
import { Button } from '../ui';

/** Saves `queryText`, or removes it once it is saved. */
export default function SaveSearchButton({ queryText }) {
  const { t } = useTranslation();
  const { savedSearches, isUpdating, saveSearch, removeSearch } = useSavedSearches();
  const savedSearch = savedSearches.find(
    ({ query }) => query.toLowerCase() === queryText.toLowerCase(),
  );

  return (
    <Button
      isCompact
      variant="secondary"
      icon={savedSearch ? 'bell-check' : 'bell-plus-outline'}
      label={savedSearch ? t('search.saved.isSaved') : t('search.saved.save')}
      accessibilityHint={savedSearch ? t('search.saved.removeHint') : t('search.saved.saveHint')}
      isLoading={isUpdating}
      onPress={() => (savedSearch ? removeSearch(savedSearch) : saveSearch(queryText))}
    />
  );
}
