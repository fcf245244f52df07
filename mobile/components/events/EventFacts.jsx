import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEventSchedule } from '../../hooks/events/useEventSchedule';
import { useOpenMapsApp } from '../../hooks/map/useOpenMapsApp';
import { useFormatters } from '../../hooks/useFormatters';
import OrganizationLogo from '../organizations/OrganizationLogo';
import { CardList, IconCircle } from '../ui';
import FactRow from './FactRow';

/** When, where, who hosts and how many are going. */
export default function EventFacts({ event, isOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMapsApp = useOpenMapsApp();
  const { formatDistance } = useFormatters();
  const { dayText, timeText, zoneText } = useEventSchedule(event);
  const { id: eventId, orgId, goingCount: count } = event;
  const tone = isOpen ? 'primary' : 'neutral';

  return (
    <CardList>
      <FactRow
        leading={<IconCircle icon="calendar-blank-outline" tone={tone} />}
        title={dayText}
        detail={[timeText, zoneText].filter(Boolean).join(' · ')}
      />
      <FactRow
        leading={<IconCircle icon="map-marker-outline" tone={tone} />}
        title={event.placeText}
        detail={t('common.distance.about', { distance: formatDistance(event.distanceM) })}
        actionIcon="open-in-new"
        hint={t('events.detail.openMap')}
        onPress={() => openMapsApp(event)}
      />
      {event.hostName !== null && (
        <FactRow
          leading={<OrganizationLogo orgId={orgId ?? eventId} url={event.orgLogoUrl} size={36} />}
          title={event.hostName}
          detail={t('events.host')}
          onPress={orgId ? () => navigation.navigate('Organization', { orgId }) : undefined}
        />
      )}
      <FactRow
        leading={<IconCircle icon="account-multiple-outline" tone={tone} />}
        title={
          isOpen ? t('events.going.count', { count }) : t('events.going.finalCount', { count })
        }
        detail={orgId && t('events.going.privacy')}
        hint={t('events.going.list')}
        onPress={
          event.canManage ? () => navigation.navigate('EventAttendees', { eventId }) : undefined
        }
      />
    </CardList>
  );
}
