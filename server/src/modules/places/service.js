import { getStockStatus, STOCKED_PLACE_TYPES } from '@stoopside/domain/places';
import { createDistancePage } from '../../db/distancePagination.js';
import { disableStatementTimeout, runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { getQueryArea, getStraightLineDirections } from './geography.js';
import * as queries from './queries.js';

function clearLapsedStatus(place, now) {
  return getStockStatus(place, now)
    ? place
    : { ...place, stockStatus: null, stockReportedAt: null };
}

export async function listNearbyPlaces({ db, clock }, viewer, query) {
  const rows = await queries.selectNearbyPlaces(db, getQueryArea(viewer, query), query);
  const places = rows.map((place) => clearLapsedStatus(place, clock.now()));
  return createDistancePage(places, query.limit);
}

export async function getPlace({ db, clock }, viewer, placeId) {
  const place = requireFound(await queries.selectPlace(db, viewer, placeId));
  return clearLapsedStatus(place, clock.now());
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

// Ignores case, punctuation and digits below about 10 m, all of which a spreadsheet may change.
function getImportKey({ openStreetMapId, type, name, lat, lng }) {
  const nameKey = name.toLowerCase().replace(/[\p{P}\s]/gu, '');
  return openStreetMapId ?? [type, nameKey, lat.toFixed(4), lng.toFixed(4)].join('|');
}

/** Creates or updates each of `places`. Of several with the same import key, the last one is stored. */
export function importPlaces(context, places) {
  const placesByKey = new Map(places.map((place) => [getImportKey(place), place]));
  const distinctPlaces = Array.from(placesByKey, ([importKey, place]) => ({ ...place, importKey }));

  return runInTransaction(context, async (transaction) => {
    await disableStatementTimeout(transaction);
    const { createdCount, updatedCount } = await queries.upsertPlaces(
      transaction.db,
      distinctPlaces,
    );
    return {
      createdCount,
      updatedCount,
      unchangedCount: distinctPlaces.length - createdCount - updatedCount,
      duplicateCount: places.length - distinctPlaces.length,
    };
  });
}
