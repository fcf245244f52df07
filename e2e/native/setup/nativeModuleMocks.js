import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-safe-area-context', () => {
  const libraryMock = require('react-native-safe-area-context/jest/mock').default;
  const initialMetrics = require('../support/screenMetrics').SCREEN_METRICS;
  return {
    ...libraryMock,
    SafeAreaProvider: (props) => libraryMock.SafeAreaProvider({ ...props, initialMetrics }),
  };
});
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => {
  const library = jest.requireActual('expo-localization');
  return { ...library, useLocales: jest.fn(library.useLocales) };
});
