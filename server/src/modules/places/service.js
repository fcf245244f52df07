import { getStockStatus, STOCKED_PLACE_TYPES } from '@stoopside/domain/places';
import { createDistancePage } from '../../db/distancePagination.js';
import { ApiError, requireFound } from '../../errors.js';
import { getQueryArea, getStraightLineDirections } from './geography.js';
import * as queries from './queries.js';

function clearExpiredStatus(place, now) {
  return getStockStatus(place, now)
    ? place
    : { ...place, stockStatus: null, stockReportedAt: null };
}

export async function listNearbyPlaces({ db, clock }, viewer, query) {
  const rows = await queries.selectNearbyPlaces(db, getQueryArea(viewer, query), query);
  const places = rows.map((place) => clearExpiredStatus(place, clock.now()));
  return createDistancePage(places, query.limit);
}

export async function getPlace({ db, clock }, viewer, placeId) {
  const place = requireFound(await queries.selectPlace(db, viewer, placeId));
  return clearExpiredStatus(place, clock.now());
}

export async function getPlaceDirections(context, viewer, placeId, origin) {
  return getStraightLineDirections(origin, await getPlace(context, viewer, placeId));
}

export async function reportStockStatus(context, viewer, placeId, status) {
  const place = await getPlace(context, viewer, placeId);
  if (!STOCKED_PLACE_TYPES.includes(place.type)) {
    throw new ApiError(409, 'place_has_no_stock');
  }
  const now = context.clock.now();
  await queries.updateStockStatus(context.db, { placeId, status, now });
  return { ...place, stockStatus: status, stockReportedAt: now };
}
