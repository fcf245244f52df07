import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DeviceServicesContext } from '../context/DeviceServicesContext';
import { SocketContext } from '../context/SocketContext';
import { createSocket } from '../services/realtime/socket';
import { createStore } from '../store/createStore';
import AppShell from './AppShell';

function createAppServices(deviceServices) {
  const socket = createSocket(deviceServices.apiUrl, () => store.getState().auth.token);
  const store = createStore({ deviceServices, socket });
  return { socket, store };
}

export default function App({ deviceServices }) {
  const [{ socket, store }] = useState(() => createAppServices(deviceServices));

  return (
    <DeviceServicesContext value={deviceServices}>
      <SocketContext value={socket}>
        <Provider store={store}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <AppShell />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </SocketContext>
    </DeviceServicesContext>
  );
}
