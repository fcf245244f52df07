import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { clearRecentSearches } from '../../store/accountSlice';
import { OfflineBanner, ScreenScroll } from '../common';
import { Chip, Column, Row, SectionHeader } from '../ui';
import SavedSearchesSection from './SavedSearchesSection';
import SearchSuggestions from './SearchSuggestions';

/** What Search shows before the member types. */
export default function SearchStart({ onSearch }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const recentSearches = useSelector((state) => state.account.recentSearches);

  return (
    <ScreenScroll>
      <OfflineBanner />
      {recentSearches.length > 0 && (
        <Column gap="md">
          <SectionHeader
            title={t('search.recent')}
            action={{
              label: t('search.clearRecent'),
              onPress: () => dispatch(clearRecentSearches()),
            }}
          />
          <Row wraps>
            {recentSearches.map((queryText) => (
              <Chip
                key={queryText}
                role="button"
                icon="history"
                label={queryText}
                onPress={() => onSearch(queryText)}
              />
            ))}
          </Row>
        </Column>
      )}
      <SavedSearchesSection onSearch={onSearch} />
      <SearchSuggestions onSearch={onSearch} />
    </ScreenScroll>
  );
}
