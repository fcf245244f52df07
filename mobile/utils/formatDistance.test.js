import { i18n } from '../localization/i18n';
import { formatDistance } from './formatDistance';

describe('formatDistance', () => {
  it.each([
    ['en', 800, true, '0.5 mi'],
    ['en', 3200, true, '2 mi'],
    ['en', 1250, false, '1.3 km'],
    ['es', 1250, false, '1,3 km'],
    ['en', 5, false, '0.1 km'],
  ])('in %s writes %i m, with usesMiles %s, as "%s"', (locale, distanceM, usesMiles, expected) => {
    expect(formatDistance(i18n.getFixedT(locale), distanceM, usesMiles)).toBe(expected);
  });
});
