const STYLE_BY_KIND = {
  event: { icon: 'calendar-heart', illustration: 'calendar' },
  workshop: { icon: 'hammer-wrench', illustration: 'tools' },
  skill_share: { icon: 'lightbulb-on-outline', illustration: 'lightBulb' },
};

/** Returns `{ icon, illustration }`. */
export const getEventKindStyle = (kind) => STYLE_BY_KIND[kind];

/** A cached event becomes past without a refetch. */
export const isEventPast = (event, now) => event.isPast || Date.parse(event.endsAt) <= now;

/** Whether members can still sign up for it, and stewards edit it. */
export const isEventOpen = (event, now) => !event.isCancelled && !isEventPast(event, now);

export const isEventRunning = (event, now) =>
  isEventOpen(event, now) && Date.parse(event.startsAt) <= now;

/** Returns list rows `{ id, type, event? }`: the upcoming events, a header, then the past ones. */
export function createEventRows(events, now) {
  const pastEvents = events.filter((event) => isEventPast(event, now));
  const upcomingEvents = events.filter((event) => !isEventPast(event, now));
  const featuredEvent = upcomingEvents.find(({ isCancelled }) => !isCancelled);
  const createRow = (event) => ({
    id: event.id,
    type: event === featuredEvent ? 'featured' : 'event',
    event,
  });
  const pastHeaderRows = pastEvents.length > 0 ? [{ id: 'pastHeader', type: 'pastHeader' }] : [];
  return [...upcomingEvents.map(createRow), ...pastHeaderRows, ...pastEvents.map(createRow)];
}
