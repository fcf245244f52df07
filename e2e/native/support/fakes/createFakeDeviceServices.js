import { View } from 'react-native';
import FakeDateTimePicker from './FakeDateTimePicker';
import FakeMap from './FakeMap';
import { createFakeLocation } from './location';
import { createFakeNotifications } from './notifications';
import { createFakePhotoFiles, createFakePhotoPicker } from './photos';

function createFakeTokenStore() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

const createAsyncMock = (result) => jest.fn().mockResolvedValue(result);

export function createFakeDeviceServices(apiUrl) {
  return {
    apiUrl,
    MapView: FakeMap,
    isMapAvailable: true,
    Pager: View,
    DateTimePicker: FakeDateTimePicker,
    calendar: { addEvent: createAsyncMock() },
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    photoFiles: createFakePhotoFiles(),
    photoPicker: createFakePhotoPicker(),
    system: {
      shareLink: createAsyncMock(),
      shareFile: createAsyncMock(),
      readClipboard: createAsyncMock(''),
      writeClipboard: createAsyncMock(),
      openUrl: createAsyncMock(),
      openSettings: createAsyncMock(),
      setColorScheme: jest.fn(),
    },
    tokenStore: createFakeTokenStore(),
  };
}
