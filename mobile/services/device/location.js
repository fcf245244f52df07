import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
  watchPositionAsync,
} from 'expo-location';

const POSITION_TIMEOUT_MS = 12_000;
// With permission for approximate location only, both platforms report a kilometer or more.
const MAX_PRECISE_ACCURACY_M = 200;
const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  distanceInterval: 25,
  mayShowUserSettingsDialog: false,
};

const toCoordinates = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

// getCurrentPositionAsync rejects when location services are off, and has no timeout of its own.
function readPosition() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve)
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function subscribeToPosition(onChange) {
  const { granted } = await getForegroundPermissionsAsync();
  return granted
    ? watchPositionAsync(WATCH_OPTIONS, (position) => onChange(toCoordinates(position)))
    : null;
}

export const location = {
  /**
   * Asks for permission, and resolves to `{ isDenied, isApproximate, coordinates }`.
   * `coordinates` is null without a fix.
   */
  async requestPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    const position = granted ? await readPosition() : null;
    return {
      isDenied: !granted,
      isApproximate: position?.coords.accuracy > MAX_PRECISE_ACCURACY_M,
      coordinates: position && toCoordinates(position),
    };
  },

  /** Reports each new `{ lat, lng }` if permission was already given. Returns the unsubscribe function. */
  watchPosition(onChange) {
    const pendingSubscription = subscribeToPosition(onChange).catch(() => null);
    return () => {
      pendingSubscription.then((subscription) => subscription?.remove());
    };
  },

  /** Resolves to '' offline and, on Android, without location permission. */
  async getStreetName({ lat, lng }) {
    const [address] = await reverseGeocodeAsync({ latitude: lat, longitude: lng }).catch(() => []);
    // `name` and `formattedAddress` include the house number; `street` does not.
    return address?.street ?? '';
  },
};
