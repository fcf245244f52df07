import { readdirSync, readFileSync } from 'node:fs';
import FONT_GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json' with { type: 'json' };
import { describe, expect, it } from 'vitest';

const SOURCE_DIRECTORIES = [
  'mobile/app',
  'mobile/components',
  'mobile/hooks',
  'mobile/utils',
  'domain/src/policies',
];
const SOURCE_FILE = /(?<!\.test|iconGlyphs)\.(jsx?|json)$/;
const QUOTED_NAME = /(?<=['"])[a-z0-9-]+(?=['"])/g;
const OUTLINE_ICON_NAME = /[^'"`\s]*-outline\b/g;

function readSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => SOURCE_FILE.test(path))
    .map((path) => readFileSync(`${directory}/${path}`, 'utf8'));
}

/** Lists the distinct matches of `pattern` in the files that mention an icon. */
function listNames(pattern) {
  const names = SOURCE_DIRECTORIES.flatMap(readSources)
    .filter((source) => /icon/i.test(source))
    .flatMap((source) => source.match(pattern) ?? []);
  return [...new Set(names)].sort();
}

const isGlyphName = (name) => Object.hasOwn(FONT_GLYPHS, name);

describe('iconGlyphs.json', () => {
  // Names reach Icon through props and tables, so any string that names a glyph counts as a use.
  it('holds exactly the glyphs that the app names (update it with `npm run glyphs`)', async () => {
    const names = listNames(QUOTED_NAME).filter(isGlyphName);
    const glyphs = Object.fromEntries(names.map((name) => [name, FONT_GLYPHS[name]]));

    await expect(`${JSON.stringify(glyphs, null, 2)}\n`).toMatchFileSnapshot(
      '../mobile/components/ui/iconGlyphs.json',
    );
  });

  it('misses no outline icon through a misspelled or interpolated name', () => {
    expect(listNames(OUTLINE_ICON_NAME).filter((name) => !isGlyphName(name))).toEqual([]);
  });
});
