const MAX_RESULT_COUNT = 8;

const extractLetters = (text) => text.normalize('NFD').toLowerCase().replace(/\P{L}/gu, '');

export function searchTimeZones(searchText) {
  const letters = extractLetters(searchText);
  const items = Intl.supportedValuesOf('timeZone')
    .filter((timeZone) => letters !== '' && extractLetters(timeZone).includes(letters))
    .slice(0, MAX_RESULT_COUNT)
    .map((id) => ({ id }));
  return { items, nextCursor: null };
}
