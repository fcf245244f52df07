import { useTranslation } from 'react-i18next';
import { DetailSkeleton, QueryScreen } from '../../components/common';
import { PlaceDetail } from '../../components/places';
import { useGetPlaceQuery } from '../../services/api/places';

export default function PlaceDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetPlaceQuery(route.params.placeId);

  return (
    <QueryScreen query={query} title={t('places.title')} skeleton={<DetailSkeleton />}>
      {(place) => <PlaceDetail place={place} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
