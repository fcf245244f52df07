import { getOwnProfile } from '../profiles/service.js';
import { selectExportSections } from './exportQueries.js';

export async function exportAccount(context, viewer) {
  const profile = await getOwnProfile(context, viewer);
  const sections = await selectExportSections(context.db, viewer.id);
  return { exportedAt: context.clock.now(), profile, ...sections };
}
