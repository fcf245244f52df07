import { OperatorError } from '../errors.js';
import { importPlaces } from '../modules/places/importService.js';
import { readImportFile } from './importRows.js';
import { parsePlaceFile } from './placeFile.js';

export const importPlacesCommand = {
  name: 'import-places',
  usage: 'FILE',
  options: {},

  async run(context, { positionals }) {
    if (positionals.length !== 1) {
      throw new OperatorError(
        `import-places takes one CSV or GeoJSON FILE, received ${positionals.length} arguments`,
      );
    }
    const { places, skippedCount } = parsePlaceFile(await readImportFile(positionals[0]));
    const counts = await importPlaces(context, places);
    return (
      `Places: ${counts.createdCount} created, ${counts.updatedCount} updated, ` +
      `${counts.unchangedCount} unchanged, ${counts.duplicateCount} repeated in the file, ` +
      `${skippedCount} skipped (other OpenStreetMap tags).`
    );
  },
};
