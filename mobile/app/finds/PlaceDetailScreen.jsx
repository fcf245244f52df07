import { useTranslation } from 'react-i18next';
import { QueryState, Screen, ScreenScroll } from '../../components/common';
import { DetailSkeleton } from '../../components/map';
import { PlaceDetail } from '../../components/places';
import { useGetPlaceQuery } from '../../services/api/places';

export default function PlaceDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetPlaceQuery(route.params.placeId);

  if (query.currentData && query.error?.status !== 404) {
    return <PlaceDetail place={query.currentData} onRefresh={query.refetch} />;
  }
  return (
    <Screen title={t('places.title')}>
      <ScreenScroll>
        <QueryState query={query} skeleton={<DetailSkeleton />} />
      </ScreenScroll>
    </Screen>
  );
}
