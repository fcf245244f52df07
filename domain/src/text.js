/** Counts code points after trimming, as PostgreSQL's char_length does for the stored value. */
export function countCharacters(text) {
  return Array.from(text.trim()).length;
}
