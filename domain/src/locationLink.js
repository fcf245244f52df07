import { listCoordinatesInText } from './coordinateText.js';
import { getDistanceM } from './geo.js';
import { parseMapUrl } from './mapUrl.js';

const MAX_TEXT_LENGTH = 10_000;
const SAME_CORNER_DISTANCE_M = 50;

const URL_PATTERN =
  /\b(?:geo:|[a-z]{3,15}:\/\/|(?:[a-z\d-]{1,63}\.){1,4}[a-z]{2,10}[/?])[^\s<>]+/gi;
const TRAILING_PUNCTUATION = /[.,;:!?)\]"”'’]{1,5}$/;
const SHORT_MAP_URL =
  /\b(?:maps\.app\.goo\.gl|goo\.gl\/maps|g\.co\/kgs|maps\.apple\/p|osm\.org\/go|waze\.com\/ul)\//i;

/**
 * Returns the `{ lat, lng }` that pasted text points at, or null. A link's pin wins over coordinates
 * in the text, and those win over a link's viewport. Two different points of equal rank give null,
 * because a wrong pin is worse than none.
 */
export function parseLocationLink(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const links = (text.match(URL_PATTERN) ?? []).map((url) =>
    parseMapUrl(url.replace(TRAILING_PUNCTUATION, '')),
  );
  const points = [
    links.map(({ pin }) => pin).filter(Boolean),
    listCoordinatesInText(text.replace(URL_PATTERN, '|')),
    links.map(({ viewport }) => viewport).filter(Boolean),
  ].find((candidates) => candidates.length > 0);

  const isOneCorner = points?.every(
    (point) => getDistanceM(point, points[0]) <= SAME_CORNER_DISTANCE_M,
  );
  return isOneCorner ? points[0] : null;
}

/** Whether `text` has a shortened map link, whose coordinates only its provider knows. */
export function hasShortMapLink(text) {
  return SHORT_MAP_URL.test(text);
}

/** Returns the screen path of a corner link, to about a meter. */
export function createCornerPath({ lat, lng }) {
  return `corner?lat=${lat.toFixed(5)}&lng=${lng.toFixed(5)}`;
}
