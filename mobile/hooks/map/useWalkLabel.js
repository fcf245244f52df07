import { useFormatters } from '../useFormatters';

const MAX_WALKING_DISTANCE_M = 4000;

/** Returns a walking time such as "4 min walk", or the distance if it is too far to walk. */
export function useWalkLabel(distanceM) {
  const { formatDistance, formatWalkTime } = useFormatters();
  return distanceM > MAX_WALKING_DISTANCE_M ? formatDistance(distanceM) : formatWalkTime(distanceM);
}
