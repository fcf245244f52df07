import { useTranslation } from 'react-i18next';
import { QueryScreen, Screen, ScreenList } from '../../components/common';
import { OrgMemberRow } from '../../components/organizations';
import { Button, SkeletonRows } from '../../components/ui';
import {
  useGetOrganizationQuery,
  useListOrgMembersInfiniteQuery,
} from '../../services/api/organizations';

export default function OrgMembersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orgId } = route.params;
  const organizationQuery = useGetOrganizationQuery(orgId);
  const membersQuery = useListOrgMembersInfiniteQuery(orgId);
  const title = t('organizations.members.title');

  return (
    <QueryScreen query={organizationQuery} title={title}>
      {(organization) => (
        <Screen
          title={title}
          subtitle={organization.name}
          footer={
            organization.role === 'steward' && (
              <Button
                icon="account-plus-outline"
                label={t('organizations.members.add')}
                onPress={() => navigation.navigate('AddOrgMember', { orgId })}
              />
            )
          }
        >
          <ScreenList
            query={membersQuery}
            renderItem={({ item }) => <OrgMemberRow organization={organization} member={item} />}
            skeleton={<SkeletonRows hasAvatars />}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
