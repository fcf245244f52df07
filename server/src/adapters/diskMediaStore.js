import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export async function createDiskMediaStore(directory) {
  await mkdir(directory, { recursive: true });

  return {
    saveFile: (fileName, content) => writeFile(join(directory, fileName), content, { flush: true }),

    /** Resolves to a readable stream, or to null if the file does not exist. */
    async openFile(fileName) {
      try {
        const file = await open(join(directory, fileName));
        return file.createReadStream();
      } catch (error) {
        if (error.code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    deleteFile: (fileName) => rm(join(directory, fileName), { force: true }),
  };
}
