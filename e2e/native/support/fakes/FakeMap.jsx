import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/**
 * Renders every marker under its label. A test fires 'mapPress' or 'regionChange' on the test id
 * 'map', and 'dragEnd' on a marker.
 */
export default function FakeMap({ ref, markers, onPress, onRegionChange, ...props }) {
  useImperativeHandle(ref, () => ({ moveTo: (region) => onRegionChange?.(region) }));

  return (
    <View testID="map" onMapPress={onPress} onRegionChange={onRegionChange} {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.label}
          onPress={() => marker.onPress?.()}
          onDragEnd={marker.onDragEnd}
        >
          {marker.renderPin({})}
        </Pressable>
      ))}
    </View>
  );
}
