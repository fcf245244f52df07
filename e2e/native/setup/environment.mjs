import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { createTemporaryServer } from '@stoopside/dev/server/createTemporaryServer';
import { createTimeoutTracker } from './timeoutTracker.mjs';

/** Runs the real API beside each test file, outside Jest's module sandbox and its React Native mocks. */
export default class ApiEnvironment extends ReactNativeEnvironment {
  timeouts = createTimeoutTracker();

  async setup() {
    await super.setup();
    this.global.startApiServer = async () => {
      this.server = await createTemporaryServer({ templateUrl: process.env.TEMPLATE_DATABASE_URL });
      await this.server.listen();
      return this.server;
    };
    this.global.setTimeout = this.timeouts.setTimeout;
    this.global.clearTimeout = this.timeouts.clearTimeout;
    this.global.expireTimeouts = this.timeouts.expireTimeouts;
  }

  async teardown() {
    // On a phone the store's cache expiry timers end with the process.
    this.timeouts.stop();
    await this.server?.close();
    await super.teardown();
  }
}
