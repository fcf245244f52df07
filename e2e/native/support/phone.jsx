import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { startNetworkProxy } from '@stoopside/dev/testing/networkProxy';
import App from '@stoopside/mobile/app/App';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { AppState, Dimensions } from 'react-native';
import { createFakeDeviceServices } from './fakes/createFakeDeviceServices';
import { SCREEN_METRICS } from './screenMetrics';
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

  /** Cold-starts the app, signed in as `member` if given, through a link to `path` if given. */
  async function launchApp({ member, path, languageTag = 'en-US' } = {}) {
    await killApp();
    if (member) {
      await services.tokenStore.writeToken(member.token);
    }
    state.initialUrl = path ? `stoopside://${path}` : null;
    useLocales.mockReturnValue([{ languageTag, regionCode: 'US', measurementSystem: 'us' }]);
    Dimensions.set({ window: { ...SCREEN_METRICS.frame, scale: 3, fontScale: 1 } });
    storage = attachStorage(storedValues);
    await render(<App deviceServices={{ ...services, storage }} />);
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
    launchApp,
    setAppState,

    /** Launches the app as a new active member with `profileFields`, and resolves to that member. */
    async launchAsNewMember(path, profileFields) {
      const member = await createActiveProfile(server, profileFields);
      await launchApp({ member, path });
      return member;
    },

    async reinstallApp() {
      await killApp();
      storedValues.clear();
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

    /** Stops the phone's clock, so that no row re-renders because its age changed. */
    freezeClock() {
      const nowMs = Date.now();
      jest.spyOn(Date, 'now').mockReturnValue(nowMs);
    },

    /** Waits until the app has set a timeout of `delayMs`, and runs it without the delay. */
    expireTimeout: (delayMs) =>
      waitFor(() => expect(globalThis.expireTimeouts(delayMs)).toBeGreaterThan(0)),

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
