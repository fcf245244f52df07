import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAge } from '../../hooks/useAge';
import { useFormatters } from '../../hooks/useFormatters';
import { useStyles } from '../../hooks/useStyles';
import { getListItems } from '../../services/api/api';
import { useListListingSavesInfiniteQuery } from '../../services/api/saves';
import { QueryState } from '../common';
import {
  Avatar,
  Button,
  CardList,
  Column,
  Icon,
  SectionHeader,
  SkeletonRows,
  Text,
  Touchable,
} from '../ui';

function SaveRow({ save: { profile, createdAt } }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatName } = useFormatters();
  const age = useAge(createdAt);

  return (
    <Touchable
      pressedScale={0.98}
      onPress={() => navigation.push('NeighborProfile', { profileId: profile.id })}
      style={styles.row}
    >
      <Avatar profile={profile} size={40} />
      <Column fills>
        <Text variant="rowTitle">{formatName(profile)}</Text>
        <Text variant="caption" color="textMuted">
          {age}
        </Text>
      </Column>
      <Icon name="chevron-right" color="textMuted" />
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
      <QueryState query={query} skeleton={<SkeletonRows count={1} hasAvatars />}>
        {(saves) => (
          <CardList>
            {getListItems(saves).map((save) => (
              <SaveRow key={save.profile.id} save={save} />
            ))}
            {query.hasNextPage && (
              <Button
                label={t('common.loadMore')}
                variant="text"
                isLoading={query.isFetching}
                onPress={query.fetchNextPage}
              />
            )}
          </CardList>
        )}
      </QueryState>
    </Column>
  );
}

const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
