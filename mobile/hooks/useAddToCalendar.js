import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useToast } from '../context/ToastContext';

/** Returns `addToCalendar({ title, startsAt, endsAt, timeZone?, location?, notes? })`. */
export function useAddToCalendar() {
  const { t } = useTranslation();
  const { calendar, system } = useDeviceServices();
  const confirmAction = useConfirm();
  const showToast = useToast();

  async function offerSystemSettings() {
    const isConfirmed = await confirmAction({
      illustration: 'calendar',
      title: t('events.calendar.deniedTitle'),
      message: t('events.calendar.deniedMessage'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await system.openSettings();
    }
  }

  return async function addToCalendar(calendarEvent) {
    // Android rejects when the phone has no calendar app.
    const outcome = await calendar.addEvent(calendarEvent).catch(() => 'failed');
    if (outcome === 'saved') {
      showToast(t('events.calendar.saved'));
    } else if (outcome === 'failed') {
      showToast(t('events.calendar.failed'), 'error');
    } else if (outcome === 'denied') {
      await offerSystemSettings();
    }
  };
}
