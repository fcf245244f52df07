import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { useStyles } from '../../hooks/useStyles';
import { createRegion, getHomeCoordinates } from '../../utils/mapRegion';
import IconPin from './IconPin';
import MapCanvas from './MapCanvas';

const CORNER_RADIUS_M = 110;
const NEIGHBORHOOD_RADIUS_M = 220;
const UNITED_STATES_REGION = { lat: 39, lng: -97, latDelta: 26, lngDelta: 58 };

function getInitialRegion(corner, me) {
  if (corner) {
    return createRegion(corner, CORNER_RADIUS_M);
  }
  return me.homeLat === null
    ? UNITED_STATES_REGION
    : createRegion(getHomeCoordinates(me), NEIGHBORHOOD_RADIUS_M);
}

/** A map on which a tap or a drag moves the pin of `corner`, and which keeps that pin centered. */
export default function CornerMap({ corner, pinIcon, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const me = useMe();
  const mapRef = useRef(null);
  const visibleRegion = useRef(null);
  const centeredCorner = useRef(corner);
  const { lat, lng } = corner ?? {};

  useEffect(() => {
    const isCentered = lat === centeredCorner.current?.lat && lng === centeredCorner.current?.lng;
    if (lat !== undefined && !isCentered) {
      centeredCorner.current = { lat, lng };
      const region = createRegion({ lat, lng }, CORNER_RADIUS_M);
      const isZoomedCloser = visibleRegion.current?.latDelta < region.latDelta;
      mapRef.current.moveTo(isZoomedCloser ? { ...visibleRegion.current, lat, lng } : region);
    }
  }, [lat, lng]);

  const marker = {
    id: 'corner',
    lat,
    lng,
    label: t('map.corner.pin'),
    renderPin: () => <IconPin icon={pinIcon} size={44} />,
    onDragEnd: onMove,
  };

  return (
    <MapCanvas
      ref={mapRef}
      initialRegion={getInitialRegion(corner, me)}
      markers={corner ? [marker] : []}
      onPress={onMove}
      onRegionChange={(region) => {
        visibleRegion.current = region;
      }}
      style={styles.map}
    />
  );
}

const createStyles = () => ({ map: { height: 170 } });
