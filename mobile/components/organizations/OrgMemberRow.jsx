import { useTranslation } from 'react-i18next';
import { useOrgMemberActions } from '../../hooks/organizations/useOrgMemberActions';
import { MenuButton } from '../modals';
import ProfileRow from './ProfileRow';
import RoleBadge from './RoleBadge';

export default function OrgMemberRow({ organization, member }) {
  const { t } = useTranslation();
  const name = member.displayName ?? t('organizations.members.unavailable');
  const actions = useOrgMemberActions(organization, member, name);

  return (
    <ProfileRow
      profile={member}
      name={name}
      badge={member.role === 'steward' && <RoleBadge role={member.role} />}
      trailing={
        // The key closes the menu when the list recycles this row for another member.
        <MenuButton
          key={member.id}
          label={t('organizations.members.manage', { name })}
          title={name}
          actions={actions}
        />
      }
    />
  );
}
