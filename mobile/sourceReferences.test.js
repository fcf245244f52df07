// With no type checker, these tests catch a misspelled translation key, token or icon name.
import { readdirSync, readFileSync } from 'node:fs';
import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { listTranslationKeys } from '@stoopside/dev/testing/translationKeys';
import { i18n } from './localization/i18n';
import { ILLUSTRATIONS } from './styles/illustrations';
import { LIGHT_THEME } from './styles/theme';

const SOURCES = readdirSync('mobile', { recursive: true })
  .filter((path) =>
    /^(app|components|hooks|services|store|utils)[\\/].*(?<!\.test)\.jsx?$/.test(path),
  )
  .map((path) => ({ path, text: readFileSync(`mobile/${path}`, 'utf8') }));

const listKeys = (locale) => listTranslationKeys(i18n.getResourceBundle(locale, 'translation'));

/** Lists each use of `pattern` whose first group is not one of `knownNames`. */
function listUnknownNames(pattern, knownNames) {
  return SOURCES.flatMap(({ path, text }) =>
    [...text.matchAll(pattern)]
      .filter(([, name]) => !knownNames.includes(name))
      .map(([, name]) => `${path}: ${name}`),
  );
}

describe('the app source', () => {
  it('uses only existing translation keys', () => {
    const keys = listKeys('en').map((key) => key.replace(/_(zero|one|other)$/, ''));

    expect(listUnknownNames(/\bt\(\s*'([^']+)'/g, keys)).toEqual([]);
  });

  it('has the same translation keys in Spanish', () => {
    expect(listKeys('es')).toEqual(listKeys('en'));
  });

  it.each(['colors', 'spacing', 'radii', 'shadows', 'typography'])(
    'uses only existing %s tokens',
    (group) => {
      const pattern = new RegExp(`\\b${group}\\.(\\w+)`, 'g');

      expect(listUnknownNames(pattern, Object.keys(LIGHT_THEME[group]))).toEqual([]);
    },
  );

  it('passes only existing color tokens as props', () => {
    expect(listUnknownNames(/\bcolor="([^"]+)"/g, Object.keys(LIGHT_THEME.colors))).toEqual([]);
  });

  it('passes only existing text variants', () => {
    expect(
      listUnknownNames(/<Text\s[^>]*?variant="(\w+)"/g, Object.keys(LIGHT_THEME.typography)),
    ).toEqual([]);
  });

  it('writes no color outside the theme', () => {
    expect(listUnknownNames(/['"](#[0-9a-f]{3,8}|rgba?\(.*?)['"]/gi, [])).toEqual([]);
  });

  it('uses only existing icons', () => {
    expect(
      listUnknownNames(/(?:\bicon=|\bicon: |<Icon\s+name=)['"]([^'"]+)/g, Object.keys(GLYPHS)),
    ).toEqual([]);
  });

  it('uses only existing illustrations', () => {
    const pattern = /(?:\billustration=|\billustration: |<Illustration\s+name=)['"]([^'"]+)/g;

    expect(listUnknownNames(pattern, Object.keys(ILLUSTRATIONS))).toEqual([]);
  });

  it("caps no text size, except an avatar's decorative initials", () => {
    expect(
      listUnknownNames(/(allowFontScaling|maxFontSizeMultiplier|adjustsFontSizeToFit)/g, []),
    ).toEqual([expect.stringContaining('Avatar.jsx')]);
  });

  // Reanimated follows the system setting by default. React Native's own animations never do.
  it('has no animation that ignores Reduce Motion', () => {
    const pattern = /(ReduceMotion\.Never|LayoutAnimation|Animated\.(?:timing|spring|decay))/g;

    expect(listUnknownNames(pattern, [])).toEqual([]);
  });
});
