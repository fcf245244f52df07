import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';

/**
 * Edits a corner `{ lat, lng, label }`. `gpsStatus` is 'idle', 'locating', 'approximate', 'denied'
 * or 'unavailable'. While `shouldLocate` is true and there is no corner, GPS is tried once without a tap.
 */
export function useCornerPicker({ value, onChange, shouldLocate }) {
  const { location } = useDeviceServices();
  const [lastGpsStatus, setLastGpsStatus] = useState('idle');
  const hasTypedLabel = useRef(false);
  const gpsStatus = shouldLocate && !value && lastGpsStatus === 'idle' ? 'locating' : lastGpsStatus;
  const { lat, lng } = value ?? {};

  function moveCorner(coordinates) {
    setLastGpsStatus('idle');
    onChange({ ...coordinates, label: hasTypedLabel.current && value ? value.label : '' });
  }

  function changeLabel(label) {
    hasTypedLabel.current = label !== '';
    onChange({ ...value, label });
  }

  const handlePosition = useEffectEvent(({ isDenied, isApproximate, coordinates }) => {
    if (!coordinates) {
      setLastGpsStatus(isDenied ? 'denied' : 'unavailable');
      return;
    }
    // An approximate fix can be kilometers off, so it moves the pin only after a tap.
    const wasTapped = lastGpsStatus === 'locating';
    if (wasTapped || !isApproximate) {
      moveCorner(coordinates);
    }
    setLastGpsStatus(isApproximate ? 'approximate' : 'idle');
  });
  useEffect(() => {
    let isCurrent = true;
    if (gpsStatus === 'locating') {
      location.requestPosition().then((result) => {
        if (isCurrent) {
          handlePosition(result);
        }
      });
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
      location.getStreetName({ lat, lng }).then((label) => {
        if (isCurrent) {
          handleStreetName(label);
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [location, lat, lng]);

  return { gpsStatus, locateCorner: () => setLastGpsStatus('locating'), moveCorner, changeLabel };
}
