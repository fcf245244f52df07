import { Platform } from 'react-native';

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

export function getCompassPoint(bearingDegrees) {
  const sectorDegrees = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(bearingDegrees / sectorDegrees) % COMPASS_POINTS.length];
}

/** Returns the URL that opens the point in the phone's own maps app. */
export function getMapsAppUrl({ lat, lng }) {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${point}&dirflg=w`
    : `geo:${point}?q=${point}`;
}
