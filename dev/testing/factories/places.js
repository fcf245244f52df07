import { DEFAULT_HOME } from './profiles.js';

/** Inserts the row directly, because only the operator's import creates places. */
export async function createPlace(server, fields = {}) {
  const place = { type: 'fridge', name: 'Corner fridge', notes: '', ...DEFAULT_HOME, ...fields };
  const { id } = await server.db.queryRow({
    text: 'INSERT INTO places (type, name, notes, lat, lng) VALUES ($1, $2, $3, $4, $5) RETURNING id',
    values: [place.type, place.name, place.notes, place.lat, place.lng],
  });
  return { ...place, id };
}
