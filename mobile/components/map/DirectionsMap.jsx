import { useTranslation } from 'react-i18next';
import { fitRegion } from '../../utils/mapRegion';
import MapCanvas from './MapCanvas';
import { createOriginMarker } from './originMarker';
import TypePin from './TypePin';

/** A dashed line to `destination`. `directions` is the result of useDirections. */
export default function DirectionsMap({ destination, directions, ...mapProps }) {
  const { t } = useTranslation();
  const originMarker = createOriginMarker(t, directions);
  const { id, type, name, lat, lng } = destination;
  const line = [directions.origin, { lat, lng }];
  const destinationMarker = {
    id,
    lat,
    lng,
    label: name,
    zIndex: 1,
    renderPin: () => <TypePin type={type} />,
  };

  return (
    // The key fits the line again when its start changes from home to the phone's position.
    <MapCanvas
      key={originMarker.id}
      initialRegion={fitRegion(line)}
      line={line}
      markers={[originMarker, destinationMarker]}
      {...mapProps}
    />
  );
}
