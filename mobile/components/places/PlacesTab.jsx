import { useNavigation } from '@react-navigation/native';
import { MAX_BROWSE_RADIUS_M } from '@stoopside/domain/limits';
import { ALWAYS_FREE_PLACE_TYPES } from '@stoopside/domain/places';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '../../hooks/map/usePosition';
import { useMe } from '../../hooks/useMe';
import { getListItems } from '../../services/api/api';
import { useListPlacesInfiniteQuery } from '../../services/api/places';
import { getLoadArea, sortByDistance } from '../../utils/mapRegion';
import { isTypeShown } from '../../utils/pinTypes';
import { ScreenList } from '../common';
import PinTypeChips from '../map/PinTypeChips';
import { StateCard } from '../ui';
import PlaceRow from './PlaceRow';

const renderPlace = ({ item }) => <PlaceRow place={item} />;

export default function PlacesTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { origin } = usePosition();
  const [selectedTypes, setSelectedTypes] = useState([]);
  // Someone who needs food will go farther than their browse radius.
  const area = { ...getLoadArea(useMe(), origin), radiusM: MAX_BROWSE_RADIUS_M };
  const query = useListPlacesInfiniteQuery({ area, types: ALWAYS_FREE_PLACE_TYPES });
  const places = getListItems(query.data).filter(({ type }) => isTypeShown(type, selectedTypes));

  const emptyState =
    selectedTypes.length > 0 ? (
      <StateCard
        illustration="magnifier"
        title={t('map.noMatches')}
        action={{ label: t('map.clearFilters'), onPress: () => setSelectedTypes([]) }}
      />
    ) : (
      <StateCard
        illustration="basket"
        title={t('places.empty.title')}
        message={t('places.empty.message')}
        action={{ label: t('places.empty.action'), onPress: () => navigation.navigate('Help') }}
      />
    );

  return (
    <ScreenList
      query={query}
      items={sortByDistance(places, origin)}
      renderItem={renderPlace}
      header={
        <PinTypeChips
          types={ALWAYS_FREE_PLACE_TYPES}
          selectedTypes={selectedTypes}
          onChange={setSelectedTypes}
        />
      }
      empty={emptyState}
    />
  );
}
