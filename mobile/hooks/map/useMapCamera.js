import { getDistanceM } from '@stoopside/domain/geo';
import { useEffect, useEffectEvent, useState } from 'react';
import { createRegion, getHomeCoordinates } from '../../utils/mapRegion';
import { useMe } from '../useMe';
import { usePosition } from './usePosition';

const INITIAL_RADIUS_M = 350;

/** The visible region of the map behind `mapRef`. It starts at the phone's position, or else at home. */
export function useMapCamera(mapRef) {
  const home = getHomeCoordinates(useMe());
  const { position, origin, requestPosition } = usePosition();
  const [reportedRegion, setRegion] = useState(null);
  const region = reportedRegion ?? createRegion(origin, INITIAL_RADIUS_M);
  const hasPosition = Boolean(position);

  const centerMap = (point) => mapRef.current?.moveTo(createRegion(point, INITIAL_RADIUS_M));

  // The map opens before the first fix arrives, and by then the member may have panned away.
  const handleFirstPosition = useEffectEvent(() => {
    if (!reportedRegion || getDistanceM(reportedRegion, home) < INITIAL_RADIUS_M) {
      centerMap(position);
    }
  });
  useEffect(() => {
    if (hasPosition) {
      handleFirstPosition();
    }
  }, [hasPosition]);

  async function recenterMap() {
    centerMap(position ?? (await requestPosition()) ?? home);
  }

  return { region, setRegion, position, origin, recenterMap };
}
