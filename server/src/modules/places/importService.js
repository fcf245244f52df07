import { disableStatementTimeout, runInTransaction } from '../../db/transaction.js';
import * as queries from './queries.js';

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
