import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/common';
import { EventForm } from '../../components/events';
import { Notice } from '../../components/ui';
import { useGetEventQuery, useUpdateEventMutation } from '../../services/api/events';
import { getEventValues } from '../../utils/eventForm';

export default function EditEventScreen({ navigation, route }) {
  const { t } = useTranslation();
  const eventQuery = useGetEventQuery(route.params.eventId);
  const [updateEvent] = useUpdateEventMutation();

  return (
    <QueryScreen query={eventQuery} leading="close" title={t('events.form.editTitle')}>
      {(event) => (
        <EventForm
          title={t('events.form.editTitle')}
          subtitle={event.hostName}
          submitLabel={t('common.saveChanges')}
          notice={
            event.goingCount > 0 && (
              <Notice icon="bell-outline" message={t('events.form.attendeesTold')} />
            )
          }
          initialValues={getEventValues(event)}
          draftKey={`event:${event.id}`}
          saveValues={(values, flyerUrl) => updateEvent({ ...values, flyerUrl })}
          successMessage={t('events.form.updated')}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
