import { isFindLive } from '@stoopside/domain/finds';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { getListItems } from '../../services/api/api';
import { useListFindsInfiniteQuery } from '../../services/api/finds';
import { useListPlacesInfiniteQuery } from '../../services/api/places';
import { getCoverageRadiusM, getLoadArea, sortByDistance } from '../../utils/mapRegion';
import { useFindEvents } from '../finds/useFindEvents';
import { useQueuedItems } from '../sync/useQueuedItems';
import { useMe } from '../useMe';
import { useNow } from '../useNow';
import { usePagesWithin } from './usePagesWithin';

function useQueuedFinds() {
  const { photoFiles } = useDeviceServices();
  const items = useQueuedItems(({ endpointName }) => endpointName === 'createFind');
  return items.map(({ payload, photos }) => ({
    ...payload,
    isQueued: true,
    photoUrls: photos.map(({ fileName }) => photoFiles.getUri(fileName)),
  }));
}

/** Returns the `items` around `region`: finds (of the type 'find'), then places, each nearest `origin` first. */
export function useMapItems(region, origin) {
  const now = useNow();
  const area = getLoadArea(useMe(), region);
  const coverageRadiusM = getCoverageRadiusM(region);
  const findsQuery = useListFindsInfiniteQuery(area);
  const placesQuery = useListPlacesInfiniteQuery({ area });
  const areFindsTruncated = usePagesWithin(coverageRadiusM, findsQuery);
  const arePlacesTruncated = usePagesWithin(coverageRadiusM, placesQuery);
  const queuedFinds = useQueuedFinds();
  useFindEvents(area);

  // `data`, unlike `currentData`, keeps the previous area's pins while the next one loads or fails.
  const liveFinds = getListItems(findsQuery.data).filter((find) => isFindLive(find, now));
  const unsentFinds = queuedFinds.filter(({ id }) => !liveFinds.some((find) => find.id === id));
  const finds = [...unsentFinds, ...liveFinds].map((find) => ({ ...find, type: 'find' }));

  return {
    items: [
      ...sortByDistance(finds, origin),
      ...sortByDistance(getListItems(placesQuery.data), origin),
    ],
    findsQuery,
    placesQuery,
    isTruncated: areFindsTruncated || arePlacesTruncated || coverageRadiusM > area.radiusM,
    refetchItems: () => Promise.all([findsQuery.refetch(), placesQuery.refetch()]),
  };
}
