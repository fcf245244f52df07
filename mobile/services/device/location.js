import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';

const POSITION_TIMEOUT_MS = 12_000;

// getCurrentPositionAsync rejects when location services are off, and has no timeout of its own.
function readCoordinates(options) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    getCurrentPositionAsync(options)
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const location = {
  /** Asks for permission. Resolves to `{ isDenied, coordinates }`; `coordinates` is null without a fix. */
  async requestPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    const coordinates = granted ? await readCoordinates({ accuracy: Accuracy.High }) : null;
    return { isDenied: !granted, coordinates };
  },

  /** Shows no prompt. Resolves to `{ lat, lng }`, or to null without permission or a fix. */
  async getPositionIfPermitted() {
    const { granted } = await getForegroundPermissionsAsync();
    return granted
      ? readCoordinates({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
      : null;
  },

  /** Resolves to '' offline and, on Android, without location permission. */
  async getStreetName({ lat, lng }) {
    const [address] = await reverseGeocodeAsync({ latitude: lat, longitude: lng }).catch(() => []);
    // `name` and `formattedAddress` include the house number; `street` does not.
    return address?.street ?? '';
  },
};
