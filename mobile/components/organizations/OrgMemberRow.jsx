import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useOrgMemberActions } from '../../hooks/useOrgMemberActions';
import { ActionSheet } from '../modals';
import { IconButton } from '../ui';
import PersonRow from './PersonRow';
import RoleBadge from './RoleBadge';

export default function OrgMemberRow({ organization, member }) {
  const { t } = useTranslation();
  const name = member.displayName ?? t('organizations.members.unavailable');
  const actions = useOrgMemberActions(organization, member, name);
  const [isMenuOpen, setIsMenuOpen] = useRecyclingState(false, [member.id]);

  return (
    <>
      <PersonRow
        profile={member}
        name={name}
        badge={member.role === 'steward' && <RoleBadge role={member.role} />}
        trailing={
          actions.length > 0 && (
            <IconButton
              icon="dots-horizontal"
              label={t('organizations.members.manage', { name })}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={name}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
