import { useNavigation } from '@react-navigation/native';

/** Returns `openItem(item)` for an item of useMapItems. A queued find opens the Outbox. */
export function useOpenMapItem() {
  const navigation = useNavigation();

  return function openItem({ id, type, isQueued }) {
    if (isQueued) {
      navigation.navigate('Outbox');
    } else if (type === 'find') {
      navigation.navigate('FindDetail', { findId: id });
    } else {
      navigation.navigate('PlaceDetail', { placeId: id });
    }
  };
}
