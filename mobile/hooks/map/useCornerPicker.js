import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';

/**
 * Edits a corner `{ lat, lng, label }`. `gpsStatus` is 'idle', 'locating', 'denied' or 'unavailable'.
 * While `shouldLocate` is true and there is no corner, GPS is tried once without a tap.
 */
export function useCornerPicker({ value, onChange, shouldLocate }) {
  const { location } = useDeviceServices();
  const [lastGpsStatus, setGpsStatus] = useState('idle');
  const hasTypedLabel = useRef(false);
  const gpsStatus = shouldLocate && !value && lastGpsStatus === 'idle' ? 'locating' : lastGpsStatus;
  const { lat, lng } = value ?? {};

  function moveCorner(coordinates) {
    setGpsStatus('idle');
    onChange({ ...coordinates, label: hasTypedLabel.current && value ? value.label : '' });
  }

  function changeLabel(label) {
    hasTypedLabel.current = label !== '';
    onChange({ ...value, label });
  }

  const handlePosition = useEffectEvent(({ isDenied, coordinates }) => {
    if (coordinates) {
      moveCorner(coordinates);
    } else {
      setGpsStatus(isDenied ? 'denied' : 'unavailable');
    }
  });
  useEffect(() => {
    let isCurrent = true;
    if (gpsStatus === 'locating') {
      location.requestPosition().then((result) => isCurrent && handlePosition(result));
    }
    return () => {
      isCurrent = false;
    };
  }, [location, gpsStatus]);

  const handleStreetName = useEffectEvent((label) => {
    if (label && !value.label) {
      onChange({ ...value, label });
    }
  });
  useEffect(() => {
    let isCurrent = true;
    if (lat !== undefined) {
      location.getStreetName({ lat, lng }).then((label) => isCurrent && handleStreetName(label));
    }
    return () => {
      isCurrent = false;
    };
  }, [location, lat, lng]);

  return { gpsStatus, locateCorner: () => setGpsStatus('locating'), moveCorner, changeLabel };
}
