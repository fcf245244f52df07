import { useNavigation } from '@react-navigation/native';
import { useWalkLabel } from '../../hooks/map/useWalkLabel';
import { getFindPhoto } from '../../utils/findPhoto';
import { TileCard } from '../cards';
import TimeLeftBadge from './TimeLeftBadge';

export default function FindTile({ find }) {
  const navigation = useNavigation();
  const walkLabel = useWalkLabel(find.distanceM);

  return (
    <TileCard
      photo={getFindPhoto(find)}
      badge={<TimeLeftBadge find={find} />}
      title={find.title}
      caption={walkLabel}
      onPress={() => navigation.navigate('FindDetail', { findId: find.id })}
    />
  );
}
