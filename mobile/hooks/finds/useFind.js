import { getTimeLeftMs } from '@stoopside/domain/finds';
import { useGetFindQuery } from '../../services/api/finds';
import { useNow } from '../useNow';
import { useFindEvents } from './useFindEvents';

const WATCH_RADIUS_M = 1;

/** Keeps one find current. A cached find that has expired gets the 404 that the server would now send. */
export function useFind(findId) {
  const serverQuery = useGetFindQuery(findId);
  const now = useNow();
  const find = serverQuery.currentData;
  useFindEvents(find && { lat: find.lat, lng: find.lng, radiusM: WATCH_RADIUS_M });

  const isExpired = Boolean(find) && getTimeLeftMs(find, now) <= 0;
  const query = isExpired ? { ...serverQuery, error: { status: 404 } } : serverQuery;
  return { query, isGone: query.error?.status === 404 || Boolean(find?.goneAt) };
}
