import { startNetworkProxy } from '@stoopside/dev/testing/networkProxy';
import App from '@stoopside/mobile/app/App';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { createFakeDeviceServices } from './fakes/createFakeDeviceServices';
import { mockSystemEvents } from './systemEvents';

/** Storage for one run of the app. After `detach`, a write from its leftover timers is dropped. */
function attachStorage(storedValues) {
  let isAttached = true;
  return {
    getItem: async (key) => storedValues.get(key),
    setItem: async (key, value) => isAttached && storedValues.set(key, value),
    detach() {
      isAttached = false;
    },
  };
}

/** A phone with empty storage, whose network reaches `server` through a proxy that can fail. */
export async function createPhone(server) {
  const network = await startNetworkProxy(server.context.config.port);
  const services = createFakeDeviceServices(network.url);
  const storedValues = new Map();
  const state = { hasNetwork: true, initialUrl: null };
  const systemEvents = mockSystemEvents(state);
  const emitSystemEvent = (...event) => act(async () => systemEvents.emit(...event));
  let storage = null;

  async function killApp() {
    storage?.detach();
    await cleanup();
  }

  function setAppState(appState) {
    AppState.currentState = appState;
    return emitSystemEvent('change', appState);
  }

  return {
    services,
    network,
    storedValues,
    killApp,

    /** Cold-starts the app, signed in as `member` if given, through a link to `path` if given. */
    async launchApp({ member, path, fontScale = 1 } = {}) {
      await killApp();
      if (member) {
        await services.tokenStore.writeToken(member.token);
      }
      state.initialUrl = path ? `stoopside://${path}` : null;
      Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
      storage = attachStorage(storedValues);
      await render(<App deviceServices={{ ...services, storage }} />);
    },

    async setAirplaneMode(isOn) {
      state.hasNetwork = !isOn;
      (isOn ? network.disconnect : network.reconnect)();
      await emitSystemEvent('network', { isConnected: !isOn });
    },

    async returnFromBackground() {
      await setAppState('background');
      await setAppState('active');
    },

    /** Moves the clocks of the server and of the phone forward. */
    advanceClocks(durationMs) {
      server.clock.advance(durationMs);
      const offsetMs = Date.now() + durationMs - new Date().getTime();
      jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
    },

    /** Waits until the stored JSON of a store slice matches `pattern`. */
    waitUntilStored: (sliceName, pattern) =>
      waitFor(() => expect(storedValues.get(`stoopside.${sliceName}`)).toMatch(pattern)),

    openLink: (url) => emitSystemEvent('url', { url }),
    pressAndroidBack: () =>
      act(async () =>
        systemEvents.listeners('hardwareBackPress').findLast((listener) => listener()),
      ),

    async close() {
      await killApp();
      await network.close();
    },
  };
}
