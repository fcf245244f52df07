import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
  watchPositionAsync,
} from 'expo-location';

const POSITION_TIMEOUT_MS = 12_000;
const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  distanceInterval: 25,
  mayShowUserSettingsDialog: false,
};

const toCoordinates = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

// getCurrentPositionAsync rejects when location services are off, and has no timeout of its own.
function readCoordinates() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then((position) => resolve(toCoordinates(position)))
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
  /** Asks for permission. Resolves to `{ isDenied, coordinates }`; `coordinates` is null without a fix. */
  async requestPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    const coordinates = granted ? await readCoordinates() : null;
    return { isDenied: !granted, coordinates };
  },

  /** Reports each new `{ lat, lng }` if permission was already given. Returns a function that stops. */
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
