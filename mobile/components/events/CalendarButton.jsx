import { useTranslation } from 'react-i18next';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useShareLink } from '../../hooks/useShareLink';
import { Button, IconButton } from '../ui';

/** At large text sizes it is an icon, so that the footer stays one row. */
export default function CalendarButton({ event }) {
  const { t } = useTranslation();
  const addToCalendar = useAddToCalendar();
  const { getLinkUrl } = useShareLink();
  const isLargeText = useIsLargeText();
  const label = t('events.calendar.add');

  function handlePress() {
    const { id, title, description, startsAt, endsAt, timeZone, placeText } = event;
    const notes = `${description}\n\n${getLinkUrl(`events/${id}`)}`.trim();
    addToCalendar({ title, startsAt, endsAt, timeZone, location: placeText, notes });
  }

  return isLargeText ? (
    <IconButton
      variant="secondary"
      icon="calendar-plus"
      size={56}
      label={label}
      onPress={handlePress}
    />
  ) : (
    <Button variant="secondary" label={label} onPress={handlePress} />
  );
}
