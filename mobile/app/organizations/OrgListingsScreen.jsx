import { useTranslation } from 'react-i18next';
import { Screen, ScreenList } from '../../components/common';
import { OrgListingRow } from '../../components/organizations';
import { StateCard } from '../../components/ui';
import {
  useGetOrganizationQuery,
  useListOrgListingsInfiniteQuery,
} from '../../services/api/organizations';

const renderListing = ({ item }) => <OrgListingRow listing={item} />;

export default function OrgListingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orgId } = route.params;
  const { currentData: organization } = useGetOrganizationQuery(orgId);
  const listingsQuery = useListOrgListingsInfiniteQuery(orgId);

  return (
    <Screen title={t('organizations.listings.title')} subtitle={organization?.name}>
      <ScreenList
        query={listingsQuery}
        renderItem={renderListing}
        empty={
          <StateCard
            illustration="basket"
            title={t('organizations.listings.empty')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
