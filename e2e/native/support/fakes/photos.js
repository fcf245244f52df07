import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

const PHOTO_BYTES = readFileSync('dev/testing/fixtures/photo.jpg');
const PICKER_RESULT = { isDenied: false, images: [{ uri: 'file:///picked.jpg' }] };

export function createFakePhotoPicker() {
  return {
    takePhoto: jest.fn().mockResolvedValue(PICKER_RESULT),
    pickFromLibrary: jest.fn().mockResolvedValue(PICKER_RESULT),
    takeInterruptedPick: jest.fn().mockResolvedValue(null),
  };
}

export function createFakePhotoFiles() {
  let storedNames = [];

  return {
    listFileNames: () => storedNames,
    getUri: (fileName) => `file:///photos/${fileName}`,
    async saveImage() {
      const fileName = `${randomUUID()}.jpg`;
      storedNames.push(fileName);
      return fileName;
    },
    createUploadPart: jest.fn((fileName) => {
      if (!storedNames.includes(fileName)) {
        throw new Error(`Photo file ${fileName} does not exist`);
      }
      return new Blob([PHOTO_BYTES], { type: 'image/jpeg' });
    }),
    deleteAllExcept(fileNames) {
      storedNames = storedNames.filter((name) => fileNames.includes(name));
    },
  };
}
