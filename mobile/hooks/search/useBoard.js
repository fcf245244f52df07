import { getListItems } from '../../services/api/api';
import { useGetBoardInfiniteQuery } from '../../services/api/board';
import { getHomeCoordinates } from '../../utils/mapRegion';
import { useFindEvents } from '../finds/useFindEvents';
import { useMe } from '../useMe';

const LEADING_LISTING_COUNT = 3;

/** The newest listings go above the other sections and the rest below, where they can page. */
export function useBoard() {
  const me = useMe();
  const query = useGetBoardInfiniteQuery();
  const listings = getListItems(query.currentData);
  useFindEvents({ ...getHomeCoordinates(me), radiusM: me.browseRadiusM });

  return {
    query,
    sections: query.currentData?.pages[0],
    leadingListings: listings.slice(0, LEADING_LISTING_COUNT),
    remainingListings: listings.slice(LEADING_LISTING_COUNT),
  };
}
