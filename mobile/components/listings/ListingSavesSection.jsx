import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAge } from '../../hooks/useAge';
import { useStyles } from '../../hooks/useStyles';
import { getListItems } from '../../services/api/api';
import { useListListingSavesInfiniteQuery } from '../../services/api/saves';
import { ProfileSummary } from '../cards';
import { LoadMoreButton, QueryState } from '../common';
import { CardList, Column, SectionHeader, SkeletonRows, Touchable } from '../ui';

function SaveRow({ save: { profile, createdAt } }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const age = useAge(createdAt);

  return (
    <Touchable
      pressedScale={0.98}
      onPress={() => navigation.navigate('NeighborProfile', { profileId: profile.id })}
      style={styles.row}
    >
      <ProfileSummary profile={profile} details={[age]} hasChevron />
    </Touchable>
  );
}

/** Who saved the listing. Only its owner may load this. */
export default function ListingSavesSection({ listing }) {
  const { t } = useTranslation();
  const query = useListListingSavesInfiniteQuery(listing.id);

  return (
    <Column gap="md">
      <SectionHeader title={t('listings.detail.savedBy', { count: listing.saveCount })} />
      <QueryState isSection query={query} skeleton={<SkeletonRows count={1} hasAvatars />}>
        {(saves) => (
          <CardList>
            {getListItems(saves).map((save) => (
              <SaveRow key={save.profile.id} save={save} />
            ))}
            {query.hasNextPage && <LoadMoreButton query={query} />}
          </CardList>
        )}
      </QueryState>
    </Column>
  );
}

const createStyles = ({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
