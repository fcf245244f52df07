import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEventSchedule } from '../../hooks/events/useEventSchedule';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../hooks/useStyles';
import { getEventKindStyle, isEventOpen } from '../../utils/events';
import { Badge, Card, Column, Photo, Row, Text } from '../ui';
import DateTile from './DateTile';
import EventStatusBadge from './EventStatusBadge';

/** `isFeatured` adds the flyer and the host. A past event is grayed by color, which keeps its contrast. */
export default function EventRow({ event, isFeatured }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { weekdayText, timeText, zoneText } = useEventSchedule(event);
  const isOpen = isEventOpen(event, useNow());
  const { icon, illustration } = getEventKindStyle(event.kind);

  return (
    <Card isFlush onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      {isFeatured && (
        <Photo
          url={event.flyerUrl}
          isFullSize
          illustration={illustration}
          tintId={event.id}
          style={styles.flyer}
        >
          <Row style={styles.kind}>
            <Badge tone="surface" icon={icon} label={t(`events.kinds.${event.kind}`)} />
          </Row>
        </Photo>
      )}
      <Row gap="md" stacksOnLargeText style={styles.summary}>
        <Row>
          <DateTile wallClock={event.startsAtLocal} isMuted={!isOpen} />
        </Row>
        <Column fills>
          <Text variant="rowTitle" color={isOpen ? 'text' : 'textMuted'}>
            {event.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {[`${weekdayText} ${timeText}`, zoneText].filter(Boolean).join(' · ')}
          </Text>
          <Row isSpread wraps gap="xs">
            <Text variant="caption" color="textMuted" style={styles.place}>
              {event.placeText}
            </Text>
            <EventStatusBadge event={event} />
          </Row>
          {isFeatured && event.hostName ? (
            <Text variant="caption" color="textMuted">
              {t('events.hostedBy', { name: event.hostName })}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  flyer: { aspectRatio: 1.9 },
  kind: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
  summary: { padding: 14 },
  place: { flexShrink: 1 },
});
