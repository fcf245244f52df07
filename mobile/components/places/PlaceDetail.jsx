import { STOCKED_PLACE_TYPES } from '@stoopside/domain/places';
import { useTranslation } from 'react-i18next';
import { useStockFormatter } from '../../hooks/map/useStockFormatter';
import { getPlacePhoto, PIN_TYPES } from '../../utils/pinTypes';
import { OfflineBanner, PhotoScreen } from '../common';
import DirectionsButton from '../map/DirectionsButton';
import DirectionsCard from '../map/DirectionsCard';
import { Badge, Row, Text } from '../ui';
import StockCard from './StockCard';

export default function PlaceDetail({ place, onRefresh }) {
  const { t } = useTranslation();
  const formatStock = useStockFormatter();
  const { id, type, name, lat, lng } = place;
  const destination = { id, type, name, lat, lng };
  const stockBadge = formatStock(place);

  return (
    <PhotoScreen
      photoUrls={[]}
      {...getPlacePhoto(type)}
      footer={<DirectionsButton destination={destination} />}
      onRefresh={onRefresh}
    >
      <OfflineBanner />
      <Row wraps>
        <Badge tone="neutral" icon={PIN_TYPES[type].icon} label={t(`places.types.${type}`)} />
        {stockBadge && <Badge {...stockBadge} />}
      </Row>
      <Text variant="title">{name}</Text>
      {place.notes ? <Text selectable>{place.notes}</Text> : null}
      {STOCKED_PLACE_TYPES.includes(type) && <StockCard place={place} />}
      <DirectionsCard destination={destination} />
    </PhotoScreen>
  );
}
