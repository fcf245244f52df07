import { useState } from 'react';
import { getListItems } from '../../services/api/api';
import { useGetListingQuery, useListMyListingsInfiniteQuery } from '../../services/api/listings';

/**
 * Lists the member's available Gives. The listing that a draft or a swap preselected comes first,
 * even if it is no longer available, so that the member sees it and can clear it.
 */
export function useOfferableListings(selectedId) {
  const [preselectedId] = useState(selectedId);
  const { currentData: preselected } = useGetListingQuery(preselectedId, { skip: !preselectedId });
  const query = useListMyListingsInfiniteQuery({ status: 'available', kind: 'give' });
  const otherListings = getListItems(query.currentData).filter(({ id }) => id !== preselected?.id);

  return { query, listings: preselected ? [preselected, ...otherListings] : otherListings };
}
