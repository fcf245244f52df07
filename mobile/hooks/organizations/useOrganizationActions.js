import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRemoveOrgMemberMutation } from '../../services/api/organizations';
import { useSafetyActions } from '../safety/useSafetyActions';
import { useConfirmedMutation } from '../useConfirmedMutation';
import { useMe } from '../useMe';

function getLeaveMessage(t, { role, memberCount, stewardCount }) {
  if (memberCount === 1) {
    return t('organizations.leave.lastMemberMessage');
  }
  return role === 'steward' && stewardCount === 1
    ? t('organizations.leave.lastStewardMessage')
    : t('organizations.leave.message');
}

/** Returns the ActionSheet actions of an organization's page, for the viewer's role in it. */
export function useOrganizationActions(organization) {
  const { id: orgId, name, role, memberCount } = organization;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const confirmMutation = useConfirmedMutation();
  const [removeOrgMember] = useRemoveOrgMemberMutation();
  const safetyActions = useSafetyActions({ targetType: 'organization', targetId: orgId });

  async function leaveOrganization() {
    const hasSucceeded = await confirmMutation({
      title: t('organizations.leave.title', { name }),
      message: getLeaveMessage(t, organization),
      confirmLabel: t('organizations.leave.confirm'),
      isDestructive: true,
      startMutation: () => removeOrgMember({ orgId, profileId: me.id }),
      successMessage: t('organizations.leave.done', { name }),
    });
    // Without its last member the organization is archived, so its page is gone.
    if (hasSucceeded && memberCount === 1 && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!role) {
    return safetyActions;
  }
  return [
    {
      icon: 'account-group-outline',
      label: t('organizations.members.title'),
      onPress: () => navigation.navigate('OrgMembers', { orgId }),
    },
    ...(role === 'steward' ? [] : safetyActions),
    {
      icon: 'exit-to-app',
      label: t('organizations.leave.action'),
      isDestructive: true,
      onPress: leaveOrganization,
    },
  ];
}
