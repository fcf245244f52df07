import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const DIRECTORY_NAME = 'photos';
const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

// Under the document directory, because the system may empty the cache while a post is queued.
function ensurePhotoDirectory() {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

// The load options downsample while decoding. A 50-megapixel photo would take 200 MB at full size.
async function resizeToJpeg(uri) {
  const manipulation = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_SIDE_PX,
    maxHeight: MAX_SIDE_PX,
  });
  const image = await manipulation.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  manipulation.release();
  image.release();
  return new File(result.uri);
}

const getUri = (fileName) => new File(Paths.document, DIRECTORY_NAME, fileName).uri;

/** Photos of drafts and queued posts. Only names are stored: an iOS update changes the full path. */
export const photoFiles = {
  getUri,

  /** Resizes a picked image, stores it and resolves to its file name. */
  async saveImage({ uri }) {
    const jpegFile = await resizeToJpeg(uri);
    const fileName = `${randomUUID()}.jpg`;
    await jpegFile.move(new File(ensurePhotoDirectory(), fileName));
    return fileName;
  },

  createUploadPart: (fileName) => ({ uri: getUri(fileName), name: fileName, type: 'image/jpeg' }),

  deleteAllExcept(fileNames) {
    ensurePhotoDirectory()
      .list()
      .filter((file) => !fileNames.includes(file.name))
      .forEach((file) => file.delete());
  },
};
