// These tests run react-native-maps' own JavaScript, and stop at its native views and commands.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import MapView, { MapMarker } from 'react-native-maps';
import NativeMap, { isMapAvailable } from './NativeMap';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const IS_ANDROID = Platform.OS === 'android';
const POINT = { lat: 40.68, lng: -73.97 };
const NATIVE_POINT = { latitude: 40.68, longitude: -73.97 };
const REGION = { ...POINT, latDelta: 0.01, lngDelta: 0.02 };
const NATIVE_REGION = { ...NATIVE_POINT, latitudeDelta: 0.01, longitudeDelta: 0.02 };
const MARKER = {
  ...POINT,
  id: 'chair',
  label: 'Chair',
  renderPin: ({ onLoad }) => <Text onLoad={onLoad}>Pin</Text>,
};

const getNativeView = (propName) => screen.container.queryAll(({ props }) => propName in props)[0];
const emitMapEvent = (eventName, nativeEvent) =>
  fireEvent(getNativeView('initialRegion'), eventName, { nativeEvent });
const emitMarkerEvent = (eventName, nativeEvent) =>
  fireEvent(screen.getByLabelText('Chair'), eventName, { nativeEvent, stopPropagation() {} });

async function renderReadyMap(props) {
  await render(<NativeMap initialRegion={REGION} markers={[]} {...props} />);
  await emitMapEvent('mapReady');
}

beforeEach(() => {
  jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
  jest.spyOn(MapMarker.prototype, 'redraw').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

describe('NativeMap', () => {
  it("draws a marker's pin at its coordinates", async () => {
    await renderReadyMap({ markers: [MARKER] });

    expect(screen.getByText('Pin').parent).toHaveProp('coordinate', NATIVE_POINT);
  });

  it('reports a press on a marker', async () => {
    const onPress = jest.fn();
    await renderReadyMap({ markers: [{ ...MARKER, onPress }] });

    await emitMarkerEvent('press');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('makes a marker with onDragEnd draggable', async () => {
    await renderReadyMap({ markers: [{ ...MARKER, onDragEnd: jest.fn() }] });

    expect(screen.getByLabelText('Chair')).toHaveProp('draggable', true);
  });

  it('reports where a draggable marker is dropped', async () => {
    const onDragEnd = jest.fn();
    await renderReadyMap({ markers: [{ ...MARKER, onDragEnd }] });

    await emitMarkerEvent('dragEnd', { coordinate: { latitude: 41, longitude: -74 } });

    expect(onDragEnd).toHaveBeenCalledWith({ lat: 41, lng: -74 });
  });

  it("redraws a marker's bitmap after its photo loads, on Android only", async () => {
    await renderReadyMap({ markers: [MARKER] });
    MapMarker.prototype.redraw.mockClear();

    await fireEvent(screen.getByText('Pin'), 'load');

    expect(MapMarker.prototype.redraw).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
  });

  it('draws the line as a dashed polyline', async () => {
    await renderReadyMap({ line: [POINT, { lat: 41, lng: -74 }] });

    expect(getNativeView('lineDashPattern')).toHaveProp('coordinates', [
      NATIVE_POINT,
      { latitude: 41, longitude: -74 },
    ]);
  });

  it("draws the operator's tiles", async () => {
    const tileUrl = 'https://tiles.example.org/{z}/{x}/{y}.png';

    await renderReadyMap({ tileUrl });

    expect(getNativeView('urlTemplate')).toHaveProp('urlTemplate', tileUrl);
  });

  it('reports a press on the map', async () => {
    const onPress = jest.fn();
    await renderReadyMap({ onPress });

    await emitMapEvent('press', { coordinate: NATIVE_POINT });

    expect(onPress).toHaveBeenCalledWith(POINT);
  });

  it('ignores a map press that hit a marker', async () => {
    const onPress = jest.fn();
    await renderReadyMap({ onPress });

    await emitMapEvent('press', { coordinate: NATIVE_POINT, action: 'marker-press' });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports the region after a pan', async () => {
    const onRegionChange = jest.fn();
    await renderReadyMap({ onRegionChange });

    await emitMapEvent('regionChangeComplete', { region: NATIVE_REGION });

    expect(onRegionChange).toHaveBeenCalledWith(REGION);
  });

  it('delays moveTo until the native map is ready', async () => {
    const ref = createRef();
    await render(<NativeMap ref={ref} initialRegion={REGION} markers={[]} moveDurationMs={0} />);
    await act(async () => ref.current.moveTo(REGION));
    expect(MapView.prototype.animateToRegion).not.toHaveBeenCalled();

    await emitMapEvent('mapReady');

    expect(MapView.prototype.animateToRegion).toHaveBeenCalledWith(NATIVE_REGION, 0);
  });
});

describe('isMapAvailable', () => {
  it.each([
    { hasGoogleMapsKey: false, isExpoGo: false, expected: !IS_ANDROID },
    { hasGoogleMapsKey: false, isExpoGo: true, expected: true },
    { hasGoogleMapsKey: true, isExpoGo: false, expected: true },
  ])(
    'is $expected with hasGoogleMapsKey $hasGoogleMapsKey and isExpoGo $isExpoGo',
    ({ hasGoogleMapsKey, isExpoGo, expected }) => {
      Constants.expoConfig.extra.hasGoogleMapsKey = hasGoogleMapsKey;
      isRunningInExpoGo.mockReturnValue(isExpoGo);

      expect(isMapAvailable()).toBe(expected);
    },
  );
});
