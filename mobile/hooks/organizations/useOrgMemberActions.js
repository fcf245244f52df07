import { useTranslation } from 'react-i18next';
import {
  useRemoveOrgMemberMutation,
  useSetOrgMemberRoleMutation,
} from '../../services/api/organizations';
import { useConfirmedMutation } from '../useConfirmedMutation';
import { useMe } from '../useMe';

/** Returns the ActionSheet actions that the viewer has on one member, who is shown as `name`. */
export function useOrgMemberActions(organization, member, name) {
  const { t } = useTranslation();
  const me = useMe();
  const confirmMutation = useConfirmedMutation();
  const [setOrgMemberRole] = useSetOrgMemberRoleMutation();
  const [removeOrgMember] = useRemoveOrgMemberMutation();
  const membership = { orgId: organization.id, profileId: member.id };

  function promoteMember() {
    return confirmMutation({
      illustration: 'key',
      title: t('organizations.members.promoteTitle', { name }),
      message: t('organizations.members.promoteMessage'),
      confirmLabel: t('organizations.members.promote'),
      startMutation: () => setOrgMemberRole({ ...membership, role: 'steward' }),
      successMessage: t('organizations.members.promoted', { name }),
    });
  }

  function demoteSteward() {
    return confirmMutation({
      title: t('organizations.members.demoteTitle', { name }),
      message: t('organizations.members.demoteMessage'),
      confirmLabel: t('organizations.members.demote'),
      isDestructive: true,
      startMutation: () => setOrgMemberRole({ ...membership, role: 'member' }),
      successMessage: t('organizations.members.demoted', { name }),
    });
  }

  function removeMember() {
    return confirmMutation({
      title: t('organizations.members.removeTitle', { name }),
      message: t('organizations.members.removeMessage', { organization: organization.name }),
      confirmLabel: t('organizations.members.removeConfirm'),
      isDestructive: true,
      startMutation: () => removeOrgMember(membership),
      successMessage: t('organizations.members.removed', { name }),
    });
  }

  if (organization.role !== 'steward') {
    return [];
  }
  const canDemote = member.role === 'steward' && organization.stewardCount > 1;
  return [
    member.role === 'member' && {
      icon: 'shield-star-outline',
      label: t('organizations.members.promote'),
      onPress: promoteMember,
    },
    canDemote && {
      icon: 'shield-off-outline',
      label: t('organizations.members.demote'),
      onPress: demoteSteward,
    },
    member.id !== me.id && {
      icon: 'account-remove-outline',
      label: t('organizations.members.remove'),
      isDestructive: true,
      onPress: removeMember,
    },
  ].filter(Boolean);
}
