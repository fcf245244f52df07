import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { EventsTab } from '../../components/events';
import { useGetOrganizationQuery } from '../../services/api/organizations';

export default function OrgEventsScreen({ route }) {
  const { t } = useTranslation();
  const { orgId } = route.params;
  const { currentData: organization } = useGetOrganizationQuery(orgId);

  return (
    <Screen title={t('events.title')} subtitle={organization?.name}>
      <EventsTab orgId={orgId} />
    </Screen>
  );
}
