import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

// Android and iOS 17 show the system's event form without giving the app any calendar access.
function needsPermission() {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
}

export const calendar = {
  /**
   * Opens the system's own form for a new event, prefilled. Resolves to 'saved', 'canceled' or
   * 'denied' on iOS, and to 'done' on Android, which does not report what the member did.
   */
  async addEvent({ title, startsAt, endsAt, timeZone, location = '', notes = '' }) {
    if (needsPermission() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    const { action } = await createEventInCalendarAsync({
      title,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone,
      location,
      notes,
    });
    return action;
  },
};
