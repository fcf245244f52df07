import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { isEventPast, isEventRunning } from '../../utils/events';
import { Badge } from '../ui';

/** Shows the first that applies of canceled, past, running and going, or nothing. */
export default function EventStatusBadge({ event }) {
  const { t } = useTranslation();
  const now = useNow();

  if (event.isCancelled) {
    return <Badge tone="danger" label={t('events.cancelled')} />;
  }
  if (isEventPast(event, now)) {
    return <Badge tone="neutral" label={t('events.past')} />;
  }
  if (isEventRunning(event, now)) {
    return <Badge tone="accent" label={t('events.happeningNow')} />;
  }
  return event.isGoing ? <Badge icon="check" label={t('events.going.badge')} /> : null;
}
