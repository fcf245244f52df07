import { DEFAULT_HOME } from '@stoopside/dev/testing/factories/profiles';

/** A phone at DEFAULT_HOME that has not been asked for permission yet, and grants it when asked. */
export function createFakeLocation() {
  return {
    requestPosition: jest.fn().mockResolvedValue({ isDenied: false, coordinates: DEFAULT_HOME }),
    watchPosition: jest.fn(() => () => {}),
    getStreetName: jest.fn().mockResolvedValue('Dean St'),
  };
}
