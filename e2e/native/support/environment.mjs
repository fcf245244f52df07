import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { createTemporaryServer } from '@stoopside/dev/server/createTemporaryServer';

/** Runs the real API beside each test file, outside Jest's module sandbox and its React Native mocks. */
export default class ApiEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.startApiServer = async () => {
      this.server = await createTemporaryServer({ templateUrl: process.env.TEMPLATE_DATABASE_URL });
      await this.server.listen();
      return this.server;
    };
    // On a phone the store's cache expiry timers end with the process. Here teardown ends them.
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    await this.server?.close();
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
}
