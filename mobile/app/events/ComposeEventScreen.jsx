import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/common';
import { EventForm } from '../../components/events';
import { useNow } from '../../hooks/useNow';
import { useCreateEventMutation } from '../../services/api/events';
import { useGetOrganizationQuery } from '../../services/api/organizations';
import { getNewEventValues } from '../../utils/eventForm';

export default function ComposeEventScreen({ navigation, route }) {
  const { t } = useTranslation();
  const organizationQuery = useGetOrganizationQuery(route.params.orgId);
  const [createEvent] = useCreateEventMutation();
  const now = useNow();

  return (
    <QueryScreen query={organizationQuery} leading="close" title={t('events.create')}>
      {(organization) => (
        <EventForm
          title={t('events.create')}
          subtitle={organization.name}
          submitLabel={t('events.form.submit')}
          initialValues={getNewEventValues(organization, now)}
          draftKey={`newEvent:${organization.id}`}
          saveValues={(values, flyerUrl) => createEvent({ ...values, flyerUrl })}
          successMessage={t('events.form.created')}
          onSaved={({ id }) => navigation.replace('EventDetail', { eventId: id })}
        />
      )}
    </QueryScreen>
  );
}
