import { getDistanceM } from '@stoopside/domain/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/theme';
import { fitRegion } from '../../utils/mapRegion';
import { isTypeShown } from '../../utils/pinTypes';
import { OfflineBanner } from '../common';
import MapCanvas from '../map/MapCanvas';
import { createOriginMarker } from '../map/originMarker';
import PinTypeChips from '../map/PinTypeChips';
import { Badge, IconButton } from '../ui';
import ClusterSheet from './ClusterSheet';
import MapButtons from './MapButtons';
import MapCard from './MapCard';
import { useItemMarkers } from './useItemMarkers';

const FILTER_BAR_HEIGHT = 64;
// Pins closer than this still overlap when the map is zoomed in.
const MIN_SEPARABLE_DISTANCE_M = 25;

/** `camera` is the result of useMapCamera, and `content` that of useMapItems. */
export default function FindMap({
  mapRef,
  camera,
  content,
  selectedTypes,
  onTypesChange,
  onShowList,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const [selectedId, setSelectedId] = useState(null);
  const [sheetItems, setSheetItems] = useState([]);
  const [controlsHeight, setControlsHeight] = useState(0);
  const { items } = content;
  const showsFinds = isTypeShown('find', selectedTypes);
  const nearestItem = showsFinds ? items.find(({ type }) => type === 'find') : items[0];
  const selectedItem = items.find(({ id }) => id === selectedId) ?? nearestItem;

  function handleClusterPress(clusteredItems) {
    if (
      clusteredItems.some(
        (item) => getDistanceM(item, clusteredItems[0]) > MIN_SEPARABLE_DISTANCE_M,
      )
    ) {
      mapRef.current.moveTo(fitRegion(clusteredItems));
    } else {
      setSheetItems(clusteredItems);
    }
  }

  const itemMarkers = useItemMarkers({
    items,
    region: camera.region,
    selectedItem,
    onItemPress: ({ id }) => setSelectedId(id),
    onClusterPress: handleClusterPress,
  });

  return (
    <>
      <MapCanvas
        ref={mapRef}
        initialRegion={camera.region}
        markers={[createOriginMarker(t, camera), ...itemMarkers]}
        padding={{ top: FILTER_BAR_HEIGHT, right: 0, bottom: controlsHeight, left: 0 }}
        onRegionChange={camera.setRegion}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.topControls}>
        <PinTypeChips selectedTypes={selectedTypes} onChange={onTypesChange} />
        <OfflineBanner />
        {content.isTruncated && (
          <Badge
            tone="scrim"
            icon="magnify-plus-outline"
            label={t('map.zoomIn')}
            style={styles.hint}
          />
        )}
      </View>
      <View
        onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        style={[styles.bottomControls, { paddingBottom: bottomInset + spacing.sm }]}
      >
        <MapButtons
          viewButton={{
            icon: 'format-list-bulleted',
            label: t('map.showList'),
            onPress: onShowList,
          }}
        >
          <IconButton
            variant="surface"
            icon="crosshairs-gps"
            label={t('map.recenter')}
            onPress={camera.recenterMap}
          />
        </MapButtons>
        <MapCard
          item={selectedItem}
          query={showsFinds ? content.findsQuery : content.placesQuery}
          showsFinds={showsFinds}
          onRetry={content.refetchItems}
        />
      </View>
      <ClusterSheet items={sheetItems} onClose={() => setSheetItems([])} />
    </>
  );
}

const createStyles = () => ({
  topControls: { gap: spacing.md, padding: spacing.lg, pointerEvents: 'box-none' },
  hint: { alignSelf: 'center' },
  bottomControls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    gap: spacing.md,
    paddingTop: spacing.xs,
    pointerEvents: 'box-none',
  },
});
