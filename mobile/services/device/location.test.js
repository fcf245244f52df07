import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
  watchPositionAsync,
} from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const COORDINATES = { lat: 40.68, lng: -73.97 };
const POSITION = { coords: { latitude: 40.68, longitude: -73.97, accuracy: 10 } };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});
afterEach(() => jest.useRealTimers());

describe('location.requestPosition', () => {
  it('resolves to the coordinates', async () => {
    getCurrentPositionAsync.mockResolvedValue(POSITION);

    expect(await location.requestPosition()).toEqual({
      isDenied: false,
      isApproximate: false,
      coordinates: COORDINATES,
    });
  });

  it('reports a fix with an accuracy of 2 km as approximate', async () => {
    getCurrentPositionAsync.mockResolvedValue({ coords: { ...POSITION.coords, accuracy: 2000 } });

    expect(await location.requestPosition()).toMatchObject({ isApproximate: true });
  });

  it('reports a denied permission', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await location.requestPosition()).toMatchObject({ isDenied: true, coordinates: null });
  });

  it('resolves without coordinates when location services are off', async () => {
    getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await location.requestPosition()).toMatchObject({ isDenied: false, coordinates: null });
  });

  it('resolves without coordinates after the timeout', async () => {
    getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const result = location.requestPosition();

    await jest.runAllTimersAsync();

    expect(await result).toMatchObject({ isDenied: false, coordinates: null });
  });
});

describe('location.watchPosition', () => {
  it('reports each position', async () => {
    const onChange = jest.fn();
    watchPositionAsync.mockImplementation(async (options, listener) => listener(POSITION));

    location.watchPosition(onChange);

    await jest.runAllTimersAsync();
    expect(onChange).toHaveBeenCalledWith(COORDINATES);
  });

  it('does not start without permission', async () => {
    getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    location.watchPosition(jest.fn());

    await jest.runAllTimersAsync();
    expect(watchPositionAsync).not.toHaveBeenCalled();
  });

  it('removes a subscription that starts after it was stopped', async () => {
    const remove = jest.fn();
    watchPositionAsync.mockResolvedValue({ remove });
    const stopWatching = location.watchPosition(jest.fn());

    stopWatching();

    await jest.runAllTimersAsync();
    expect(remove).toHaveBeenCalled();
  });
});

describe('location.getStreetName', () => {
  it('leaves out the house number', async () => {
    reverseGeocodeAsync.mockResolvedValue([
      { name: '12 Elm St', streetNumber: '12', street: 'Elm St' },
    ]);

    expect(await location.getStreetName(COORDINATES)).toBe('Elm St');
  });

  it('resolves to an empty name when the geocoder fails', async () => {
    reverseGeocodeAsync.mockRejectedValue(new Error('Network error'));

    expect(await location.getStreetName(COORDINATES)).toBe('');
  });
});
