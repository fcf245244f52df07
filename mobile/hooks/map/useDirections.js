import { getBearingDegrees, getDistanceM } from '@stoopside/domain/geo';
import { useTranslation } from 'react-i18next';
import { useGetDirectionsQuery } from '../../services/api/directions';
import { getCompassPoint } from '../../utils/directions';
import { useFormatters } from '../useFormatters';
import { usePosition } from './usePosition';

const ARRIVAL_DISTANCE_M = 40;

/** The straight line from the member to `destination`, a `{ type, id, lat, lng }` of a find or place. */
export function useDirections(destination) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { position, origin, requestPosition } = usePosition();
  const { currentData } = useGetDirectionsQuery({
    type: destination.type,
    id: destination.id,
    origin,
  });
  // The server's formulas also run here, so that directions work offline and between responses.
  const { distanceM, bearingDegrees } = currentData ?? {
    distanceM: getDistanceM(origin, destination),
    bearingDegrees: getBearingDegrees(origin, destination),
  };
  const arrivalSummary = position ? t('map.directions.atPosition') : t('map.directions.atHome');
  const lineSummary = t('map.directions.summary', {
    distance: formatDistance(distanceM),
    direction: t(`map.compass.${getCompassPoint(bearingDegrees)}`),
  });

  return {
    position,
    origin,
    requestPosition,
    distanceM,
    bearingDegrees,
    summary: distanceM <= ARRIVAL_DISTANCE_M ? arrivalSummary : lineSummary,
  };
}
