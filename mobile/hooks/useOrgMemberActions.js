import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';
import {
  useRemoveOrgMemberMutation,
  useSetOrgMemberRoleMutation,
} from '../services/api/organizations';
import { useMe } from './useMe';
import { useMutationRunner } from './useMutationRunner';

/** Returns the ActionSheet actions that the viewer has on one member, who is shown as `name`. */
export function useOrgMemberActions(organization, member, name) {
  const { t } = useTranslation();
  const me = useMe();
  const confirmAction = useConfirm();
  const runMutation = useMutationRunner();
  const [setOrgMemberRole] = useSetOrgMemberRoleMutation();
  const [removeOrgMember] = useRemoveOrgMemberMutation();
  const membership = { orgId: organization.id, profileId: member.id };

  async function promoteMember() {
    const isConfirmed = await confirmAction({
      illustration: 'key',
      title: t('organizations.members.promoteTitle', { name }),
      message: t('organizations.members.promoteMessage'),
      confirmLabel: t('organizations.members.promote'),
    });
    if (isConfirmed) {
      const promotion = setOrgMemberRole({ ...membership, role: 'steward' });
      await runMutation(promotion, t('organizations.members.promoted', { name }));
    }
  }

  async function demoteSteward() {
    const isConfirmed = await confirmAction({
      title: t('organizations.members.demoteTitle', { name }),
      message: t('organizations.members.demoteMessage'),
      confirmLabel: t('organizations.members.demote'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const demotion = setOrgMemberRole({ ...membership, role: 'member' });
      await runMutation(demotion, t('organizations.members.demoted', { name }));
    }
  }

  async function removeMember() {
    const isConfirmed = await confirmAction({
      title: t('organizations.members.removeTitle', { name }),
      message: t('organizations.members.removeMessage', { organization: organization.name }),
      confirmLabel: t('organizations.members.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runMutation(removeOrgMember(membership), t('organizations.members.removed', { name }));
    }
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
