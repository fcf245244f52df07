import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { photoFiles } from './photoFiles';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

// The saved file holds the name of its format.
const RENDERED_IMAGE = {
  async saveAsync({ format }) {
    const file = new File(Paths.cache, 'resized');
    await file.write(format);
    return { uri: file.uri };
  },
  release() {},
};

const saveImage = () => photoFiles.saveImage({ uri: 'file:///picked.heic' });
const openFile = (fileName) => new File(photoFiles.getUri(fileName));

beforeEach(() => {
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => RENDERED_IMAGE,
    release() {},
  });
});

describe('photoFiles', () => {
  it('stores a picked image as a JPEG', async () => {
    expect(await openFile(await saveImage()).text()).toBe('jpeg');
  });

  it('decodes a picked image at no more than 1,600 px a side', async () => {
    await saveImage();

    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///picked.heic', {
      maxWidth: 1600,
      maxHeight: 1600,
    });
  });

  it('deletes only the files that are not listed', async () => {
    const fileNames = [await saveImage(), await saveImage()];

    photoFiles.deleteAllExcept([fileNames[0]]);

    expect(fileNames.map((fileName) => openFile(fileName).exists)).toEqual([true, false]);
  });

  it("describes an upload in the form that React Native's FormData takes", () => {
    expect(photoFiles.createUploadPart('a.jpg')).toEqual({
      uri: `${Paths.document.uri}photos/a.jpg`,
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });
});
