import { useTranslation } from 'react-i18next';
import { useOpenMapItem } from '../../hooks/map/useOpenMapItem';
import { BottomSheet } from '../modals';
import MapItemRow from './MapItemRow';

/** Lists the `items` of one corner, which no zoom level separates. It is closed while there are none. */
export default function ClusterSheet({ items, onClose }) {
  const { t } = useTranslation();
  const openItem = useOpenMapItem();

  function handlePress(item) {
    onClose();
    openItem(item);
  }

  return (
    <BottomSheet isOpen={items.length > 0} title={t('map.sameCorner')} onClose={onClose}>
      {items.map((item) => (
        <MapItemRow key={item.id} item={item} onPress={handlePress} />
      ))}
    </BottomSheet>
  );
}
