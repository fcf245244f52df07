import { readdirSync, readFileSync } from 'node:fs';
import { listTranslationKeys } from '@stoopside/dev/testing/translationKeys';
import { describe, expect, it } from 'vitest';
import { getTranslator } from './translator.js';

function readKeys(locale, fileName) {
  return listTranslationKeys(
    JSON.parse(readFileSync(new URL(`languages/${locale}/${fileName}`, import.meta.url))),
  );
}

describe('server translations', () => {
  it.each(readdirSync(new URL('languages/en', import.meta.url)))(
    '%s has the same keys in Spanish',
    (fileName) => {
      expect(readKeys('es', fileName)).toEqual(readKeys('en', fileName));
    },
  );

  it('throws for an unknown key', () => {
    expect(() => getTranslator('en')('errors.unknown')).toThrow('errors.unknown');
  });
});
