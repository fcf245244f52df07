import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getListItems } from '../../services/api/api';
import { useListMyOrganizationsQuery } from '../../services/api/organizations';
import { QueryState } from '../common';
import { CardList, Column, MenuRow, SectionHeader, SkeletonRows } from '../ui';
import OrganizationRow from './OrganizationRow';

export default function MyOrganizationsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListMyOrganizationsQuery();
  const organizations = getListItems(query.currentData);
  const hasOrganizations = organizations.length > 0;
  const openDirectory = () => navigation.navigate('Organizations');

  return (
    <Column gap="md">
      <SectionHeader
        title={t('organizations.mine.title')}
        action={
          hasOrganizations && { label: t('organizations.mine.browse'), onPress: openDirectory }
        }
      />
      {organizations.map((organization) => (
        <OrganizationRow key={organization.id} organization={organization} />
      ))}
      {!hasOrganizations && (
        <QueryState isSection query={query} skeleton={<SkeletonRows count={1} />}>
          {() => (
            <CardList>
              <MenuRow
                icon="account-group-outline"
                label={t('organizations.mine.emptyTitle')}
                detail={t('organizations.mine.emptyDetail')}
                onPress={openDirectory}
              />
            </CardList>
          )}
        </QueryState>
      )}
    </Column>
  );
}
