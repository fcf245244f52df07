import { getOwnProfile } from '../profiles/service.js';
import { EXPORT_SECTION_NAMES, selectExportSection } from './exportQueries.js';

export async function exportAccount(context, viewer) {
  const accountExport = {
    exportedAt: context.clock.now(),
    profile: await getOwnProfile(context, viewer),
  };
  for (const sectionName of EXPORT_SECTION_NAMES) {
    accountExport[sectionName] = await selectExportSection(context.db, sectionName, viewer.id);
  }
  return accountExport;
}
