import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchResults } from '../../hooks/search/useSearchResults';
import { ListingRow } from '../cards';
import { ScreenList } from '../common';
import { Column, Notice } from '../ui';
import NoResultsCard from './NoResultsCard';
import { EventResultRow, FindResultRow, OrganizationResultRow, PlaceResultRow } from './resultRows';
import SaveSearchButton from './SaveSearchButton';
import SearchFilters from './SearchFilters';

const FILTERS = {
  all: {},
  give: { kind: 'give' },
  ask: { kind: 'ask' },
  find: { type: 'find' },
  event: { type: 'event' },
  place: { type: 'place' },
  organization: { type: 'organization' },
};

function renderResult({ item }) {
  switch (item.type) {
    case 'listing':
      return <ListingRow listing={item} />;
    case 'find':
      return <FindResultRow find={item} />;
    case 'event':
      return <EventResultRow event={item} />;
    case 'place':
      return <PlaceResultRow place={item} />;
    default:
      return <OrganizationResultRow organization={item} />;
  }
}

const getResultType = ({ type }) => type;

export default function SearchResults({ queryText }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [filterName, setFilterName] = useState('all');
  const { query, results, isApproximate } = useSearchResults(queryText, FILTERS[filterName]);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [queryText]);

  return (
    <ScreenList
      ref={listRef}
      query={query}
      items={results}
      renderItem={renderResult}
      getItemType={getResultType}
      header={
        <Column gap="md">
          <SearchFilters
            filterNames={Object.keys(FILTERS)}
            selectedName={filterName}
            onSelect={setFilterName}
          />
          {isApproximate && (
            <Notice icon="spellcheck" message={t('search.approximate', { query: queryText })} />
          )}
          {results.length > 0 && <SaveSearchButton queryText={queryText} />}
        </Column>
      }
      empty={
        <NoResultsCard
          queryText={queryText}
          isFiltered={filterName !== 'all'}
          onClearFilter={() => setFilterName('all')}
        />
      }
    />
  );
}
