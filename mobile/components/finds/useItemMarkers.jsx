import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStockFormatter } from '../../hooks/map/useStockFormatter';
import { clusterItems } from '../../utils/mapClusters';
import ClusterPin from '../map/ClusterPin';
import PhotoPin from '../map/PhotoPin';
import TypePin from '../map/TypePin';

/** Returns the MapCanvas markers of `items`: a pin for each, or one count where several would overlap. */
export function useItemMarkers({ items, region, selectedItem, onItemPress, onClusterPress }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const formatStock = useStockFormatter();

  function describePin(item, isSelected) {
    if (item.type === 'find') {
      return {
        label: t('finds.pin', { title: item.title }),
        renderPin: ({ onLoad }) => <PhotoPin find={item} isSelected={isSelected} onLoad={onLoad} />,
      };
    }
    const badge = formatStock(item);
    return {
      label: [t(`places.types.${item.type}`), item.name, badge?.label].filter(Boolean).join(', '),
      renderPin: () => <TypePin type={item.type} isSelected={isSelected} badge={badge} />,
    };
  }

  function createItemMarker(item) {
    const { id, lat, lng } = item;
    const isSelected = id === selectedItem?.id;
    return {
      id,
      lat,
      lng,
      zIndex: isSelected ? 2 : 1,
      onPress: () => onItemPress(item),
      ...describePin(item, isSelected),
    };
  }

  function createClusterMarker({ lat, lng, items: clusteredItems }) {
    const count = clusteredItems.length;
    return {
      id: `${clusteredItems[0].id}:${count}`,
      lat,
      lng,
      zIndex: 1,
      label: t('map.cluster', { count }),
      renderPin: () => <ClusterPin count={count} />,
      onPress: () => onClusterPress(clusteredItems),
    };
  }

  return clusterItems(items, region, width).map((cluster) =>
    cluster.items.length === 1 ? createItemMarker(cluster.items[0]) : createClusterMarker(cluster),
  );
}
