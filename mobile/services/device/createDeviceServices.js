import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { calendar } from './calendar';
import { location } from './location';
import NativeDateTimePicker from './NativeDateTimePicker';
import NativeMap, { isMapAvailable } from './NativeMap';
import NativePager from './NativePager';
import { createNotifications } from './notifications';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { system } from './system';
import { tokenStore } from './tokenStore';

/** Everything that needs a real phone. The app reaches it only through `useDeviceServices`. */
export function createDeviceServices() {
  return {
    apiUrl: Constants.expoConfig.extra.apiUrl,
    MapView: NativeMap,
    isMapAvailable: isMapAvailable(),
    Pager: NativePager,
    DateTimePicker: NativeDateTimePicker,
    calendar,
    location,
    notifications: createNotifications(),
    photoFiles,
    photoPicker,
    storage: AsyncStorage,
    system,
    tokenStore,
  };
}
