import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { calendar } from './calendar';

const EVENT = {
  title: 'Repair café',
  startsAt: '2027-03-14T14:00:00Z',
  endsAt: '2027-03-14T16:00:00Z',
  timeZone: 'America/New_York',
  location: 'Library annex',
};

// Only the native module is replaced, so the package's own JavaScript runs.
jest.mock('expo', () => {
  const nativeModule = {};
  return { ...jest.requireActual('expo'), requireNativeModule: () => nativeModule };
});
const nativeCalendar = requireNativeModule('ExpoCalendar');

function setUpPhone({ os, version, isGranted = true }) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  nativeCalendar.createEventInCalendarAsync = jest.fn().mockResolvedValue({ action: 'saved' });
  nativeCalendar.requestCalendarPermissionsAsync = jest
    .fn()
    .mockResolvedValue({ granted: isGranted });
}

afterEach(() => jest.restoreAllMocks());

describe('calendar.addEvent', () => {
  it('passes dates with milliseconds, which Android requires, and no undefined text', async () => {
    setUpPhone({ os: 'android', version: 35 });

    await calendar.addEvent(EVENT);

    expect(nativeCalendar.createEventInCalendarAsync).toHaveBeenCalledWith({
      title: 'Repair café',
      startDate: '2027-03-14T14:00:00.000Z',
      endDate: '2027-03-14T16:00:00.000Z',
      timeZone: 'America/New_York',
      location: 'Library annex',
      notes: '',
    });
  });

  it.each([
    ['android', 35, 0],
    ['ios', '17.0', 0],
    ['ios', '16.7.2', 1],
  ])('on %s %s requests permission %i times', async (os, version, expectedCount) => {
    setUpPhone({ os, version });

    await calendar.addEvent(EVENT);

    expect(nativeCalendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it("resolves to the action of the system's form", async () => {
    setUpPhone({ os: 'ios', version: '16.4' });

    expect(await calendar.addEvent(EVENT)).toBe('saved');
  });

  it("resolves to 'denied' when iOS 16 refuses the permission", async () => {
    setUpPhone({ os: 'ios', version: '16.4', isGranted: false });

    expect(await calendar.addEvent(EVENT)).toBe('denied');
  });
});
