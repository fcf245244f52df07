import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useToast } from '../../context/ToastContext';
import { useSystemSettingsPrompt } from '../useSystemSettingsPrompt';

/** Returns `addToCalendar({ title, startsAt, endsAt, timeZone?, location?, notes? })`. */
export function useAddToCalendar() {
  const { t } = useTranslation();
  const { calendar } = useDeviceServices();
  const offerSystemSettings = useSystemSettingsPrompt();
  const showToast = useToast();

  return async function addToCalendar(calendarEvent) {
    // Android rejects when the phone has no calendar app.
    const outcome = await calendar.addEvent(calendarEvent).catch(() => 'failed');
    if (outcome === 'saved') {
      showToast(t('events.calendar.saved'));
    } else if (outcome === 'failed') {
      showToast(t('events.calendar.failed'), 'error');
    } else if (outcome === 'denied') {
      await offerSystemSettings({
        illustration: 'calendar',
        title: t('events.calendar.deniedTitle'),
        message: t('events.calendar.deniedMessage'),
      });
    }
  };
}
