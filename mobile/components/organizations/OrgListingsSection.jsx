import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getListItems } from '../../services/api/api';
import { SkeletonTiles } from '../cards';
import { QueryState } from '../common';
import { Button, Column, EmptySection, Grid, SectionHeader } from '../ui';
import OrgListingTile from './OrgListingTile';

const PREVIEW_SIZE = 6;

export default function OrgListingsSection({ organization: { id: orgId, name, role }, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listings = getListItems(query.currentData);
  const postAction = role !== null && {
    label: t('organizations.listings.post'),
    'aria-label': t('organizations.listings.postFor', { name }),
    icon: 'plus',
    onPress: () => navigation.navigate('ComposeListing', { orgId }),
  };

  return (
    <Column gap="md">
      <SectionHeader title={t('organizations.listings.title')} action={postAction} />
      <QueryState isSection query={query} skeleton={<SkeletonTiles count={2} />}>
        {() =>
          listings.length > 0 ? (
            <Grid>
              {listings.slice(0, PREVIEW_SIZE).map((listing) => (
                <OrgListingTile key={listing.id} listing={listing} />
              ))}
            </Grid>
          ) : (
            <EmptySection illustration="basket" message={t('organizations.listings.empty')} />
          )
        }
      </QueryState>
      {listings.length > PREVIEW_SIZE && (
        <Button
          variant="secondary"
          isCompact
          label={t('organizations.listings.all')}
          onPress={() => navigation.navigate('OrgListings', { orgId })}
        />
      )}
    </Column>
  );
}
