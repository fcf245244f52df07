import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganizationActions } from '../../hooks/organizations/useOrganizationActions';
import { useListEventsInfiniteQuery } from '../../services/api/events';
import { useListOrgListingsInfiniteQuery } from '../../services/api/organizations';
import { useListOrgAsksQuery } from '../../services/api/orgAsks';
import { HeroScreen, OfflineBanner } from '../common';
import { MenuButton } from '../modals';
import { CardList, IconButton, MenuRow, Notice } from '../ui';
import OrganizationHero from './OrganizationHero';
import OrgAsksSection from './OrgAsksSection';
import OrgEventsSection from './OrgEventsSection';
import OrgListingsSection from './OrgListingsSection';

export default function OrganizationPage({ organization, onRefresh }) {
  const { id: orgId, name, role, memberCount } = organization;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const asksQuery = useListOrgAsksQuery(orgId);
  const eventsQuery = useListEventsInfiniteQuery({ orgId });
  const listingsQuery = useListOrgListingsInfiniteQuery(orgId);
  const menuActions = useOrganizationActions(organization);

  const handleRefresh = () =>
    Promise.all([onRefresh(), asksQuery.refetch(), eventsQuery.refetch(), listingsQuery.refetch()]);

  return (
    <HeroScreen
      hero={<OrganizationHero organization={organization} />}
      onRefresh={handleRefresh}
      actions={
        <>
          {role === 'steward' && (
            <>
              <IconButton
                variant="header"
                icon="account-plus-outline"
                label={t('organizations.members.add')}
                onPress={() => navigation.navigate('AddOrgMember', { orgId })}
              />
              <IconButton
                variant="header"
                icon="pencil-outline"
                label={t('common.edit')}
                onPress={() => navigation.navigate('EditOrganization', { orgId })}
              />
            </>
          )}
          <MenuButton variant="header" title={name} actions={menuActions} />
        </>
      }
    >
      <OfflineBanner />
      <OrgAsksSection organization={organization} query={asksQuery} />
      <OrgListingsSection organization={organization} query={listingsQuery} />
      <OrgEventsSection orgId={orgId} query={eventsQuery} />
      {role ? (
        <CardList>
          <MenuRow
            icon="account-group-outline"
            label={t('organizations.members.title')}
            detail={t('organizations.memberCount', { count: memberCount })}
            onPress={() => navigation.navigate('OrgMembers', { orgId })}
          />
        </CardList>
      ) : (
        <Notice
          tone="primary"
          icon="account-plus-outline"
          title={t('organizations.page.joinTitle')}
          message={t('organizations.page.howToJoin')}
        />
      )}
    </HeroScreen>
  );
}
