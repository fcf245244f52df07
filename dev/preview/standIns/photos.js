import { isPermissionDenied } from '../settings';

const KEY_PREFIX = 'photo.';
// Smaller than on a phone, because sessionStorage holds about 5 MB.
const MAX_SIDE_PX = 1000;

function chooseFiles(maxCount) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    const handleClose = () => resolve({ isDenied: false, images: [...input.files] });
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

export const photoPicker = {
  takePhoto: async () =>
    isPermissionDenied('camera') ? { isDenied: true, images: [] } : chooseFiles(1),
  pickFromLibrary: chooseFiles,
  takeInterruptedPick: async () => null,
};

const getUri = (fileName) => sessionStorage.getItem(KEY_PREFIX + fileName);

export const photoFiles = {
  getUri,

  async saveImage(file) {
    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: bitmap.width * scale,
      height: bitmap.height * scale,
    });
    canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const fileName = `${crypto.randomUUID()}.jpg`;
    sessionStorage.setItem(KEY_PREFIX + fileName, canvas.toDataURL('image/jpeg', 0.8));
    return fileName;
  },

  createUploadPart: async (fileName) => (await fetch(getUri(fileName))).blob(),

  deleteAllExcept(fileNames) {
    Object.keys(sessionStorage)
      .filter(
        (key) => key.startsWith(KEY_PREFIX) && !fileNames.includes(key.slice(KEY_PREFIX.length)),
      )
      .forEach((key) => sessionStorage.removeItem(key));
  },
};
