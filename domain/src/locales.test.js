import { describe, expect, it } from 'vitest';
import { resolveLocale } from './locales.js';

describe('resolveLocale', () => {
  it.each([
    ['es-MX', 'es'],
    ['ES_us', 'es'],
    ['en-US,es;q=0.9', 'en'],
    ['ca-ES, es;q=0.9, en;q=0.8', 'es'],
    ['ca-ES', 'en'],
    [undefined, 'en'],
  ])('resolves %j to %s', (languageTags, expectedLocale) => {
    expect(resolveLocale(languageTags)).toBe(expectedLocale);
  });
});
