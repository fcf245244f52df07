import { useTranslation } from 'react-i18next';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useAddOrgMemberMutation } from '../../services/api/organizations';
import { Badge, Button, Row } from '../ui';
import ProfileRow from './ProfileRow';

export default function MemberCandidateRow({ orgId, profile }) {
  const { t } = useTranslation();
  const runMutation = useMutationRunner();
  const [addOrgMember, { isLoading, isSuccess }] = useAddOrgMemberMutation();
  const { id: profileId, displayName: name } = profile;

  const handleAdd = () =>
    runMutation(addOrgMember({ orgId, profileId }), t('organizations.members.addedName', { name }));

  return (
    <ProfileRow
      profile={profile}
      stacksOnLargeText
      trailing={
        isSuccess ? (
          <Row>
            <Badge icon="check" label={t('organizations.members.added')} />
          </Row>
        ) : (
          <Button
            isCompact
            icon="plus"
            label={t('organizations.add')}
            aria-label={t('organizations.members.addName', { name })}
            isLoading={isLoading}
            onPress={handleAdd}
          />
        )
      }
    />
  );
}
