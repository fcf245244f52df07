import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenMapItem } from '../../hooks/map/useOpenMapItem';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/theme';
import { isTypeShown } from '../../utils/pinTypes';
import { QueryState, ScreenList } from '../common';
import PinTypeChips from '../map/PinTypeChips';
import { StateCard } from '../ui';
import MapButtons from './MapButtons';
import MapItemRow from './MapItemRow';
import NoFindsCard from './NoFindsCard';

const BUTTON_CLEARANCE = 80;

const getItemType = ({ type }) => (type === 'find' ? 'find' : 'place');

/** The map's pins as rows. `content` is the result of useMapItems; `onShowMap` is null without a map. */
export default function FindList({ content, selectedTypes, onTypesChange, onShowMap }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const openItem = useOpenMapItem();
  const { items, findsQuery, placesQuery } = content;
  const showsFinds = isTypeShown('find', selectedTypes);
  const hasPlaces = items.some(({ type }) => type !== 'find');
  const hasOnlyPlaces = hasPlaces && items[0].type !== 'find';
  // Finds come first, so their pages and states do too.
  const query = showsFinds && (findsQuery.hasNextPage || !hasPlaces) ? findsQuery : placesQuery;

  return (
    <>
      <ScreenList
        query={query}
        items={items}
        getItemType={getItemType}
        renderItem={({ item }) => <MapItemRow item={item} onPress={openItem} />}
        header={
          <>
            <PinTypeChips selectedTypes={selectedTypes} onChange={onTypesChange} />
            {showsFinds && hasOnlyPlaces && (
              <QueryState query={findsQuery}>{() => <NoFindsCard />}</QueryState>
            )}
          </>
        }
        empty={
          showsFinds ? (
            <NoFindsCard />
          ) : (
            <StateCard
              illustration="magnifier"
              title={t('map.noMatches')}
              action={{ label: t('map.clearFilters'), onPress: () => onTypesChange([]) }}
            />
          )
        }
        onRefresh={content.refetchItems}
        contentContainerStyle={{
          padding: spacing.lg,
          paddingBottom: bottomInset + BUTTON_CLEARANCE,
        }}
      />
      <View style={[styles.buttons, { bottom: bottomInset + spacing.sm }]}>
        <MapButtons
          viewButton={
            onShowMap && {
              variant: 'secondary',
              icon: 'map-outline',
              label: t('map.showMap'),
              onPress: onShowMap,
            }
          }
        />
      </View>
    </>
  );
}

const createStyles = () => ({
  buttons: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
});
