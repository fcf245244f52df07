import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

// Under the document directory, because the system may empty the cache while a post is queued.
function ensurePhotoDirectory() {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

async function resizeToJpeg({ uri, width, height }) {
  const manipulation = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX) {
    manipulation.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await manipulation.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

const getUri = (fileName) => new File(Paths.document, 'photos', fileName).uri;

/** Photos of drafts and queued posts. Only names are stored: an iOS update changes the full path. */
export const photoFiles = {
  getUri,

  /** Resizes a picked image, stores it and resolves to its file name. */
  async saveImage(image) {
    const { uri } = await resizeToJpeg(image);
    const fileName = `${randomUUID()}.jpg`;
    await new File(uri).move(new File(ensurePhotoDirectory(), fileName));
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
