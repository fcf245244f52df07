import PlaceRow from '../places/PlaceRow';
import FindRow from './FindRow';

export default function MapItemRow({ item, onPress }) {
  return item.type === 'find' ? (
    <FindRow find={item} onPress={() => onPress(item)} />
  ) : (
    <PlaceRow place={item} onPress={() => onPress(item)} />
  );
}
