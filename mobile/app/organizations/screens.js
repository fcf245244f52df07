import { COMPOSER_OPTIONS } from '../screenOptions';
import AddOrgMemberScreen from './AddOrgMemberScreen';
import ComposeOrganizationScreen from './ComposeOrganizationScreen';
import ComposeOrgAskScreen from './ComposeOrgAskScreen';
import EditOrganizationScreen from './EditOrganizationScreen';
import OrganizationScreen from './OrganizationScreen';
import OrganizationsScreen from './OrganizationsScreen';
import OrgAskResponsesScreen from './OrgAskResponsesScreen';
import OrgEventsScreen from './OrgEventsScreen';
import OrgListingsScreen from './OrgListingsScreen';
import OrgMembersScreen from './OrgMembersScreen';

export const ORGANIZATION_SCREENS = [
  { name: 'Organizations', component: OrganizationsScreen, path: 'organizations' },
  { name: 'Organization', component: OrganizationScreen, path: 'organizations/:orgId' },
  { name: 'OrgMembers', component: OrgMembersScreen },
  { name: 'AddOrgMember', component: AddOrgMemberScreen },
  { name: 'OrgListings', component: OrgListingsScreen },
  { name: 'OrgEvents', component: OrgEventsScreen },
  { name: 'OrgAskResponses', component: OrgAskResponsesScreen },
  { name: 'ComposeOrgAsk', component: ComposeOrgAskScreen, options: COMPOSER_OPTIONS },
  { name: 'ComposeOrganization', component: ComposeOrganizationScreen, options: COMPOSER_OPTIONS },
  { name: 'EditOrganization', component: EditOrganizationScreen, options: COMPOSER_OPTIONS },
];
