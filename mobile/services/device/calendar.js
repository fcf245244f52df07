import { createEventInCalendarAsync } from 'expo-calendar/legacy';

export const calendar = {
  /** Opens the system's own form for a new event, prefilled. */
  async addEvent({ title, startsAt, endsAt, timeZone, location, notes }) {
    await createEventInCalendarAsync({
      title,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone,
      location,
      notes,
    });
  },
};
