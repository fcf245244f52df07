import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { photoFiles } from './photoFiles';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockManipulation() {
  const manipulation = {
    resize: jest.fn(),
    renderAsync: async () => ({
      async saveAsync({ format }) {
        const file = new File(Paths.cache, 'resized');
        await file.write(format);
        return { uri: file.uri };
      },
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(manipulation);
  return manipulation;
}

const saveImage = (width = 800, height = 600) =>
  photoFiles.saveImage({ uri: 'file:///picked.heic', width, height });
const openFile = (fileName) => new File(photoFiles.getUri(fileName));

describe('photoFiles', () => {
  it('stores a picked image as a JPEG', async () => {
    mockManipulation();

    expect(await openFile(await saveImage()).text()).toBe('jpeg');
  });

  it('scales the longer side down to 1,600 px', async () => {
    const { resize } = mockManipulation();

    await saveImage(3024, 4032);

    expect(resize).toHaveBeenCalledWith({ height: 1600 });
  });

  it('does not enlarge a small image', async () => {
    const { resize } = mockManipulation();

    await saveImage(800, 600);

    expect(resize).not.toHaveBeenCalled();
  });

  it('deletes only the files that are not listed', async () => {
    mockManipulation();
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
