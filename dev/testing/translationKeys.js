/** Returns the sorted dotted keys of a nested translation file. */
export function listTranslationKeys(translations, prefix = '') {
  return Object.entries(translations)
    .flatMap(([key, value]) =>
      typeof value === 'string' ? prefix + key : listTranslationKeys(value, `${prefix}${key}.`),
    )
    .sort();
}
