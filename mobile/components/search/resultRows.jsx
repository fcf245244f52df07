// Search results mix several types, so each row starts with a badge that names its type.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWalkLabel } from '../../hooks/map/useWalkLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useWallClockFormatters } from '../../hooks/useWallClockFormatters';
import { WEEKDAY_DATE_TIME_FORMAT } from '../../utils/dateFormats';
import { getEventKindStyle } from '../../utils/events';
import { getPlacePhoto, PIN_TYPES } from '../../utils/pinTypes';
import { RowCard } from '../cards';
import TimeLeftBadge from '../finds/TimeLeftBadge';
import { Badge } from '../ui';

export function FindResultRow({ find }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const walkLabel = useWalkLabel(find.distanceM);

  return (
    <RowCard
      photo={{ url: find.photoUrl, tintId: find.id }}
      badges={
        <>
          <Badge tone="neutral" icon={PIN_TYPES.find.icon} label={t('search.types.find')} />
          <TimeLeftBadge find={find} />
        </>
      }
      title={find.title}
      caption={[find.locationLabel, walkLabel].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('FindDetail', { findId: find.id })}
    />
  );
}

export function EventResultRow({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFields } = useWallClockFormatters();
  const { icon, illustration } = getEventKindStyle(event.eventKind);
  const startText = formatFields(event.startsAtLocal, WEEKDAY_DATE_TIME_FORMAT);

  return (
    <RowCard
      photo={{ url: event.photoUrl, illustration, tintId: event.id }}
      badges={<Badge tone="neutral" icon={icon} label={t(`events.kinds.${event.eventKind}`)} />}
      title={event.title}
      caption={`${startText} · ${event.locationLabel}`}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}

export function PlaceResultRow({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const walkLabel = useWalkLabel(place.distanceM);
  const { icon } = PIN_TYPES[place.placeType];

  return (
    <RowCard
      photo={getPlacePhoto(place.placeType)}
      badges={<Badge tone="neutral" icon={icon} label={t(`places.types.${place.placeType}`)} />}
      title={place.title}
      caption={walkLabel}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
    />
  );
}

export function OrganizationResultRow({ organization }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();

  return (
    <RowCard
      photo={{ url: organization.photoUrl, illustration: 'houses', tintId: organization.id }}
      badges={<Badge tone="neutral" icon="account-group" label={t('search.types.organization')} />}
      title={organization.title}
      caption={t('common.distance.about', { distance: formatDistance(organization.distanceM) })}
      onPress={() => navigation.navigate('Organization', { orgId: organization.id })}
    />
  );
}
