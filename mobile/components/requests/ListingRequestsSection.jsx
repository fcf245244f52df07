import { useTranslation } from 'react-i18next';
import { getListItems } from '../../services/api/api';
import { useListListingRequestsInfiniteQuery } from '../../services/api/requests';
import { LoadMoreButton, QueryState } from '../common';
import { CardList, Column, EmptySection, SectionHeader, SkeletonRows } from '../ui';
import RequesterRow from './RequesterRow';

function RequesterList({ query }) {
  return (
    <CardList>
      {getListItems(query.currentData).map((exchangeRequest) => (
        <RequesterRow key={exchangeRequest.id} exchangeRequest={exchangeRequest} />
      ))}
      {query.hasNextPage && <LoadMoreButton query={query} />}
    </CardList>
  );
}

/** For the owner: everyone who requested the listing, oldest first, with the open requests on top. */
export default function ListingRequestsSection({ listing }) {
  const { t } = useTranslation();
  const openQuery = useListListingRequestsInfiniteQuery({ listingId: listing.id, state: 'open' });
  const endedQuery = useListListingRequestsInfiniteQuery({ listingId: listing.id, state: 'ended' });

  return (
    <>
      {listing.status !== 'closed' && (
        <Column gap="md">
          <SectionHeader title={t('requests.list.open')} />
          <QueryState isSection query={openQuery} skeleton={<SkeletonRows count={1} hasAvatars />}>
            {(data) =>
              getListItems(data).length > 0 ? (
                <RequesterList query={openQuery} />
              ) : (
                <EmptySection illustration="mailbox" message={t('requests.list.empty')} />
              )
            }
          </QueryState>
        </Column>
      )}
      {getListItems(endedQuery.currentData).length > 0 && (
        <Column gap="md">
          <SectionHeader title={t('requests.list.ended')} />
          <RequesterList query={endedQuery} />
        </Column>
      )}
    </>
  );
}
