import { resolveLocale } from '@stoopside/domain/locales';
import { i18n } from '../localization/i18n';
import { formatDistance } from './formatDistance';

describe('formatDistance', () => {
  it.each([
    ['en-US', 800, true, '0.5 mi'],
    ['en-US', 3200, true, '2 mi'],
    ['en-CA', 1250, false, '1.3 km'],
    ['en-CA', 5, false, '0.1 km'],
    ['es-ES', 1250, false, '1,3 km'],
    ['es-US', 800, true, '0.5 mi'],
  ])(
    'in %s formats %i m, with usesMiles %s, as "%s"',
    (languageTag, distanceM, usesMiles, expected) => {
      const t = i18n.getFixedT(resolveLocale(languageTag));

      expect(formatDistance(t, distanceM, { usesMiles, languageTag })).toBe(expected);
    },
  );
});
