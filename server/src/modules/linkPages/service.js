// Each function resolves to the `page` of sendPage. A page never names a member or a location.
import { intlFormatDistance } from 'date-fns/intlFormatDistance';
import * as queries from './queries.js';

/** `name` selects the translations under `pages.links`. */
export function createMessagePage(t, name, illustration) {
  return {
    title: t(`pages.links.${name}.title`),
    message: t(`pages.links.${name}.message`),
    illustration,
  };
}

export function createGonePage(t, name = 'gone') {
  return { ...createMessagePage(t, name, 'magnifier'), statusCode: 404 };
}

const formatAge = (t, time, now) => intlFormatDistance(time, now, { locale: t.lng });

function describeEventTime(t, { startsAt, endsAt, timeZone, isCancelled }, now) {
  const time = startsAt.toLocaleString(t.lng, { dateStyle: 'full', timeStyle: 'short', timeZone });
  if (isCancelled) {
    return t('pages.links.cancelledEvent', { time });
  }
  return endsAt <= now ? t('pages.links.pastEvent', { time }) : time;
}

export async function getListingPage({ db, clock }, t, { id }) {
  const listing = await queries.selectPublicListing(db, id);
  if (!listing) {
    return createGonePage(t);
  }
  const details = [
    t(`pages.links.kinds.${listing.kind}`),
    t(`pages.links.categories.${listing.category}`),
    formatAge(t, listing.lastActivityAt, clock.now()),
  ];
  return {
    title: listing.title,
    message: details.join(' · '),
    imageUrl: listing.photoUrls[0],
    illustration: listing.kind === 'give' ? 'gift' : 'wave',
  };
}

export async function getFindPage({ db, clock }, t, { id }) {
  const find = await queries.selectPublicFind(db, id, clock.now());
  if (!find) {
    return createGonePage(t, 'goneFind');
  }
  return {
    title: find.title,
    message: t('pages.links.find', { age: formatAge(t, find.spottedAt, clock.now()) }),
    imageUrl: find.photoUrls[0],
  };
}

export async function getEventPage({ db, clock }, t, { id }) {
  const event = await queries.selectPublicEvent(db, id);
  if (!event) {
    return createGonePage(t);
  }
  return {
    title: event.title,
    message: describeEventTime(t, event, clock.now()),
    imageUrl: event.flyerUrl,
    illustration: 'calendar',
  };
}

export async function getOrganizationPage({ db }, t, { id }) {
  const organization = await queries.selectPublicOrganization(db, id);
  if (!organization) {
    return createGonePage(t);
  }
  return {
    title: organization.name,
    message: t('pages.links.organization'),
    imageUrl: organization.logoUrl,
    illustration: 'houses',
  };
}

export async function getVouchPage({ db }, t, { token }) {
  const profile = await queries.selectPendingProfile(db, token);
  return profile ? createMessagePage(t, 'vouch', 'handshake') : createGonePage(t, 'goneVouch');
}
