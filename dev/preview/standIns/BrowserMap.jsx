import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createViewport } from './mapViewport';
import StreetGrid from './StreetGrid';
import { usePointerDrag } from './usePointerDrag';

const LAYER_STYLE = { position: 'absolute', inset: 0, userSelect: 'none', touchAction: 'none' };
const ZOOM_PER_WHEEL_PIXEL = 1.002;
const SIZE_BEFORE_LAYOUT = { width: 390, height: 680 };

const addOffset = (pixel, offset) => ({ x: pixel.x + offset.x, y: pixel.y + offset.y });

function BrowserMarker({ marker, viewport }) {
  const pixel = viewport.toPixel(marker);
  const { offset, handlers } = usePointerDrag({
    onClick: () => marker.onPress?.(),
    onDragEnd: (finalOffset) =>
      marker.onDragEnd?.(viewport.toCoordinates(addOffset(pixel, finalOffset))),
  });
  const { x, y } = marker.onDragEnd ? addOffset(pixel, offset) : pixel;

  return (
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.label}
      {...handlers}
      style={{
        position: 'absolute',
        left: x,
        top: y,
        width: 'max-content',
        zIndex: marker.zIndex,
        transform: 'translate(-50%, -50%)',
        cursor: 'pointer',
      }}
    >
      {marker.renderPin({})}
    </div>
  );
}

function DashedLine({ pixels, color }) {
  return (
    <svg aria-hidden width="100%" height="100%" style={LAYER_STYLE}>
      <polyline
        points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
        stroke={color}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="2 10"
      />
    </svg>
  );
}

/** Takes the props of NativeMap. A drag pans and the wheel zooms. */
export default function BrowserMap({
  ref,
  initialRegion,
  markers,
  line,
  lineColor,
  padding,
  isDark,
  onPress,
  onRegionChange,
}) {
  const [size, setSize] = useState(SIZE_BEFORE_LAYOUT);
  const [region, setRegion] = useState(initialRegion);
  const restingViewport = createViewport(region, size, padding);

  function moveTo(nextRegion) {
    setRegion(nextRegion);
    onRegionChange?.(createViewport(nextRegion, size, padding).region);
  }
  useImperativeHandle(ref, () => ({ moveTo }));

  function getPannedRegion({ x, y }) {
    const centerPixel = addOffset(restingViewport.center, { x: -x, y: -y });
    return { ...restingViewport.region, ...restingViewport.toCoordinates(centerPixel) };
  }

  function handleWheel({ deltaY }) {
    const { lat, lng, latDelta, lngDelta } = restingViewport.region;
    const scale = ZOOM_PER_WHEEL_PIXEL ** deltaY;
    moveTo({ lat, lng, latDelta: latDelta * scale, lngDelta: lngDelta * scale });
  }

  // A screen that another one covers is laid out with no size.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);

  const { offset, handlers } = usePointerDrag({
    onClick: (pixel) => onPress?.(restingViewport.toCoordinates(pixel)),
    onDragEnd: (finalOffset) => moveTo(getPannedRegion(finalOffset)),
  });
  const viewport = createViewport(getPannedRegion(offset), size, padding);

  return (
    <View testID="map" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <div {...handlers} onWheel={handleWheel} style={{ ...LAYER_STYLE, overflow: 'clip' }}>
        <StreetGrid viewport={viewport} isDark={isDark} />
        {line && <DashedLine pixels={line.map(viewport.toPixel)} color={lineColor} />}
        {markers.map((marker) => (
          <BrowserMarker key={marker.id} marker={marker} viewport={viewport} />
        ))}
      </div>
    </View>
  );
}
