import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStockFormatter } from '../../hooks/map/useStockFormatter';
import { useWalkLabel } from '../../hooks/map/useWalkLabel';
import { getPlacePhoto } from '../../utils/pinTypes';
import { RowCard } from '../cards';
import { Badge } from '../ui';

export default function PlaceRow({ place, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatStock = useStockFormatter();
  const walkLabel = useWalkLabel(place.distanceM);
  const stockBadge = formatStock(place);

  return (
    <RowCard
      photo={getPlacePhoto(place.type)}
      badges={stockBadge && <Badge {...stockBadge} />}
      title={place.name}
      caption={`${t(`places.types.${place.type}`)} · ${walkLabel}`}
      onPress={onPress ?? (() => navigation.navigate('PlaceDetail', { placeId: place.id }))}
    />
  );
}
