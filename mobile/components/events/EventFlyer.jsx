import { useTranslation } from 'react-i18next';
import { useEventActions } from '../../hooks/events/useEventActions';
import { useEventSchedule } from '../../hooks/events/useEventSchedule';
import { useGoingToggle } from '../../hooks/events/useGoingToggle';
import { useNow } from '../../hooks/useNow';
import { useShareLink } from '../../hooks/useShareLink';
import { useSetEventGoingMutation } from '../../services/api/events';
import { getEventKindStyle, isEventOpen } from '../../utils/events';
import { OfflineBanner, PhotoScreen } from '../common';
import { MenuButton } from '../modals';
import { Badge, Button, IconButton, Notice, Row, SectionHeader, Text } from '../ui';
import CalendarButton from './CalendarButton';
import EventFacts from './EventFacts';
import EventStatusBadge from './EventStatusBadge';

export default function EventFlyer({ event: fetchedEvent, onRefresh }) {
  const { t } = useTranslation();
  const [setEventGoing, { isLoading }] = useSetEventGoingMutation();
  const { currentItem: event, toggleGoing } = useGoingToggle(
    fetchedEvent,
    setEventGoing,
    t('events.going.joined'),
  );
  const { shareLink } = useShareLink();
  const { dayText: day, timeText: time } = useEventSchedule(event);
  const menuActions = useEventActions(event);
  const isOpen = isEventOpen(event, useNow());
  const { icon, illustration } = getEventKindStyle(event.kind);

  function handleShare() {
    const { id, title, placeText: place } = event;
    shareLink(`events/${id}`, t('events.detail.shareMessage', { title, day, time, place }));
  }

  return (
    <PhotoScreen
      photoUrls={event.flyerUrl ? [event.flyerUrl] : []}
      illustration={illustration}
      tintId={event.id}
      onRefresh={onRefresh}
      actions={
        <>
          <IconButton
            variant="surface"
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={handleShare}
          />
          <MenuButton variant="surface" title={event.title} actions={menuActions} />
        </>
      }
      footer={
        isOpen ? (
          <Row>
            <CalendarButton event={event} />
            <Button
              fills
              variant={event.isGoing ? 'secondary' : 'primary'}
              icon={event.isGoing ? 'check' : undefined}
              label={event.isGoing ? t('events.going.selected') : t('events.going.action')}
              accessibilityHint={event.isGoing ? t('events.withdraw.hint') : undefined}
              isLoading={isLoading}
              onPress={toggleGoing}
            />
          </Row>
        ) : (
          <Notice
            tone={event.isCancelled ? 'danger' : 'neutral'}
            icon={event.isCancelled ? 'calendar-remove-outline' : 'history'}
            title={
              event.isCancelled ? t('events.detail.cancelledNotice') : t('events.detail.pastNotice')
            }
          />
        )
      }
    >
      <OfflineBanner />
      <Row wraps>
        <Badge
          icon={icon}
          tone={isOpen ? 'primary' : 'neutral'}
          label={t(`events.kinds.${event.kind}`)}
        />
        <EventStatusBadge event={event} />
      </Row>
      <Text variant="title">{event.title}</Text>
      <EventFacts event={event} isOpen={isOpen} />
      {event.description ? (
        <>
          <SectionHeader title={t('events.detail.about')} />
          <Text selectable>{event.description}</Text>
        </>
      ) : null}
    </PhotoScreen>
  );
}
