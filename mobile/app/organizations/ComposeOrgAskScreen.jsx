import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/common';
import { OrgAskForm } from '../../components/organizations';
import { useGetOrganizationQuery } from '../../services/api/organizations';

export default function ComposeOrgAskScreen({ route }) {
  const { t } = useTranslation();
  const organizationQuery = useGetOrganizationQuery(route.params.orgId);

  return (
    <QueryScreen
      query={organizationQuery}
      leading="close"
      title={t('organizations.asks.form.title')}
    >
      {(organization) => <OrgAskForm organization={organization} />}
    </QueryScreen>
  );
}
