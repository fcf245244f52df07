import { useRef, useState } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { useMapItems } from '../../hooks/map/useMapItems';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { isTypeShown } from '../../utils/pinTypes';
import FindList from './FindList';
import FindMap from './FindMap';

export default function FindsTab() {
  const { isMapAvailable } = useDeviceServices();
  const isLargeText = useIsLargeText();
  const [chosenView, setChosenView] = useState(null);
  const [selectedTypes, setSelectedTypes] = useState([]);
  const mapRef = useRef(null);
  const camera = useMapCamera(mapRef);
  const content = useMapItems(camera.region, camera.origin);
  // Large text leaves little room for the map, so the list opens first.
  const view = chosenView ?? (isLargeText ? 'list' : 'map');

  const viewProps = {
    content: {
      ...content,
      items: content.items.filter(({ type }) => isTypeShown(type, selectedTypes)),
    },
    selectedTypes,
    onTypesChange: setSelectedTypes,
  };

  return isMapAvailable && view === 'map' ? (
    <FindMap
      {...viewProps}
      mapRef={mapRef}
      camera={camera}
      onShowList={() => setChosenView('list')}
    />
  ) : (
    <FindList {...viewProps} onShowMap={isMapAvailable ? () => setChosenView('map') : null} />
  );
}
