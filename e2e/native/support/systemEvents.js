import { EventEmitter } from 'node:events';
import NetInfo from '@react-native-community/netinfo';
import { AppState, BackHandler, Linking } from 'react-native';

/** Connects React Native's mocked event sources to one emitter that a test can drive. */
export function mockSystemEvents(phoneState) {
  const emitter = new EventEmitter().setMaxListeners(0);

  function addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  }

  AppState.currentState = 'active';
  AppState.addEventListener = addListener;
  BackHandler.addEventListener = addListener;
  Linking.addEventListener = addListener;
  Linking.getInitialURL = async () => phoneState.initialUrl;
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: phoneState.hasNetwork });
    const subscription = addListener('network', listener);
    return () => {
      subscription.remove();
    };
  });

  return emitter;
}
