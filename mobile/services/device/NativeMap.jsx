import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Google's own business pins would compete with ours. Apple Maps uses showsPointsOfInterests.
const GOOGLE_MAP_STYLE = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }];

const toLatLng = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const fromLatLng = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

function toNativeRegion(region) {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

function fromNativeRegion({ latitudeDelta, longitudeDelta, ...center }) {
  // The width is east minus west, which is negative across the antimeridian.
  const lngDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { ...fromLatLng(center), latDelta: latitudeDelta, lngDelta };
}

/** Google Maps crashes an Android app that has no API key. Expo Go has a key of its own. */
export function isMapAvailable() {
  return (
    Platform.OS !== 'android' ||
    isRunningInExpoGo() ||
    Boolean(Constants.expoConfig.extra.hasGoogleMapsKey)
  );
}

function NativeMarker({ marker }) {
  const { label, zIndex, onPress, onDragEnd, renderPin } = marker;
  const markerRef = useRef(null);
  const [loadCount, setLoadCount] = useState(0);

  // Android shows a bitmap of the pin, which must be redrawn when its photo loads or its text changes.
  useEffect(() => {
    if (Platform.OS === 'android') {
      markerRef.current.redraw();
    }
  }, [loadCount, label]);

  return (
    <Marker
      ref={markerRef}
      accessibilityLabel={label}
      coordinate={toLatLng(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      draggable={Boolean(onDragEnd)}
      // Apple Maps drags only a selected marker.
      isPreselected={Boolean(onDragEnd)}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd(fromLatLng(nativeEvent.coordinate))}
    >
      {renderPin({ onLoad: () => setLoadCount((count) => count + 1) })}
    </Marker>
  );
}

/** The phone's map. components/map/MapCanvas.jsx documents the props. */
export default function NativeMap({
  ref,
  initialRegion,
  markers,
  line,
  lineColor,
  tileUrl,
  padding,
  isDark,
  isStatic,
  moveDurationMs,
  onPress,
  onRegionChange,
}) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [targetRegion, setTargetRegion] = useState(null);

  useImperativeHandle(ref, () => ({ moveTo: (region) => setTargetRegion(toNativeRegion(region)) }));
  // The native map ignores a camera command that arrives before it is ready.
  useEffect(() => {
    if (isReady && targetRegion) {
      mapRef.current.animateToRegion(targetRegion, moveDurationMs);
    }
  }, [isReady, targetRegion, moveDurationMs]);

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(fromLatLng(nativeEvent.coordinate));
    }
  }

  return (
    <MapView
      ref={mapRef}
      initialRegion={toNativeRegion(initialRegion)}
      mapType={tileUrl && Platform.OS === 'android' ? 'none' : 'standard'}
      mapPadding={padding}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      customMapStyle={GOOGLE_MAP_STYLE}
      showsPointsOfInterests={false}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onRegionChangeComplete={(region) => onRegionChange?.(fromNativeRegion(region))}
      style={StyleSheet.absoluteFill}
    >
      {tileUrl ? <UrlTile urlTemplate={tileUrl} shouldReplaceMapContent zIndex={-1} /> : null}
      {line && (
        <Polyline
          coordinates={line.map(toLatLng)}
          strokeColor={lineColor}
          strokeWidth={4}
          lineCap="round"
          lineDashPattern={[2, 10]}
        />
      )}
      {/* Android reads zIndex only when it creates a marker, so the key includes it. */}
      {markers.map((marker) => (
        <NativeMarker key={`${marker.id}:${marker.zIndex}`} marker={marker} />
      ))}
    </MapView>
  );
}
