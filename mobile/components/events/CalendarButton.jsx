import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAddToCalendar } from '../../hooks/events/useAddToCalendar';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useShareLink } from '../../hooks/useShareLink';
import { Button, IconButton } from '../ui';

const MIN_WIDTH_FOR_LABEL = 380;

/** On a narrow phone or with large text it is an icon, so that the footer stays one row. */
export default function CalendarButton({ event }) {
  const { t } = useTranslation();
  const addToCalendar = useAddToCalendar();
  const { getLinkUrl } = useShareLink();
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const label = t('events.calendar.add');

  function handlePress() {
    const { id, title, description, startsAt, endsAt, timeZone, placeText } = event;
    const notes = `${description}\n\n${getLinkUrl(`events/${id}`)}`.trim();
    addToCalendar({ title, startsAt, endsAt, timeZone, location: placeText, notes });
  }

  return isLargeText || width < MIN_WIDTH_FOR_LABEL ? (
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
