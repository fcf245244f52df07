import { useTranslation } from 'react-i18next';
import { SkeletonTiles } from '../../components/cards';
import { QueryScreen } from '../../components/common';
import { OrganizationPage } from '../../components/organizations';
import { Column, SkeletonRows } from '../../components/ui';
import { useGetOrganizationQuery } from '../../services/api/organizations';

export default function OrganizationScreen({ route }) {
  const { t } = useTranslation();
  const organizationQuery = useGetOrganizationQuery(route.params.orgId);

  return (
    <QueryScreen
      query={organizationQuery}
      title={t('organizations.page.title')}
      gone={{
        title: t('organizations.page.goneTitle'),
        message: t('organizations.page.goneMessage'),
      }}
      skeleton={
        <Column gap="md">
          <SkeletonRows count={1} />
          <SkeletonRows count={2} hasAvatars />
          <SkeletonTiles count={2} />
        </Column>
      }
    >
      {(organization) => (
        <OrganizationPage organization={organization} onRefresh={organizationQuery.refetch} />
      )}
    </QueryScreen>
  );
}
