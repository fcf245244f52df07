import { compileSerializer } from '../../http/serialization.js';
import { ownProfileSchema } from '../profiles/schemas.js';
import { getOwnProfile } from '../profiles/service.js';
import { selectExportJson } from './exportQueries.js';

const serializeProfile = compileSerializer({ schema: ownProfileSchema });

/** Resolves to JSON text. An export has no size limit, so the server never parses it into objects. */
export async function exportAccount(context, viewer) {
  const { json } = await selectExportJson(context.db, viewer.id, {
    profileJson: serializeProfile(await getOwnProfile(context, viewer)),
    now: context.clock.now(),
  });
  return json;
}
