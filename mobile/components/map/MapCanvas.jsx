import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { useGetConfigQuery } from '../../services/api/system';
import { Text } from '../ui';

const MOVE_DURATION_MS = 350;

/**
 * The device's map with the theme and the operator's tiles. Mount it only if `isMapAvailable`.
 * - `initialRegion`, `onRegionChange(region)` and `ref.moveTo(region)`: see utils/mapRegion.js.
 * - `markers`: each is `{ id, lat, lng, label, renderPin({ onLoad }), zIndex?, onPress?,
 *   onDragEnd?(coordinates) }`. A pin with a photo calls `onLoad` once the photo shows.
 * - `line`: the points of a dashed line.
 * - `padding`: `{ top, right, bottom, left }` that controls cover, so that legal notices stay visible.
 * - `onPress(coordinates)`; `isStatic` turns every gesture off.
 */
export default function MapCanvas({ padding, isStatic, style, ...mapProps }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const { MapView } = useDeviceServices();
  const { data: config } = useGetConfigQuery();
  const isMotionReduced = useReducedMotion();

  return (
    <View style={[styles.frame, isStatic && styles.static, style]}>
      {/* Google Maps reads its color scheme only when it is created. */}
      <MapView
        key={isDark}
        tileUrl={config?.mapTileUrl}
        lineColor={colors.primary}
        padding={padding}
        isDark={isDark}
        isStatic={isStatic}
        moveDurationMs={isMotionReduced ? 0 : MOVE_DURATION_MS}
        {...mapProps}
      />
      {config?.mapAttribution ? (
        <Text variant="tab" style={[styles.attribution, { bottom: padding?.bottom ?? 0 }]}>
          {config.mapAttribution}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.border },
  static: { pointerEvents: 'none' },
  attribution: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.translucentSurface,
  },
});
