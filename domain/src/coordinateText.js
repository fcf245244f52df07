// Finds coordinates that are written out in text. Every quantifier is bounded, so matching is linear.
const FRACTION = String.raw`(?:[.,]\d{1,20})?`;
// Three groups: degrees, minutes and seconds.
const ANGLE =
  String.raw`(\d{1,3}${FRACTION})(?:(?: ?° ?| )(\d{1,2}${FRACTION})` +
  String.raw`(?:(?: ?' ?| )(\d{1,2}${FRACTION}))?)?(?: ?[°'"])?`;
const SEPARATOR = '(?: ?[,;/] ?| )';
const LNG_LABEL = String.raw`(?:(?:longitude?|long?|lng) ?[:=]? ?)?`;
const START = String.raw`(?<![\w$€£+-]|\d[.,°'])`;
const END = String.raw`(?!\w|[.,]\d)`;
// After a pair, a unit shows that it is a size, and one hemisphere letter that it is incomplete.
const NO_SUFFIX = String.raw`(?![°'"]? ?(?:[nsew]|inch|inches|cm|mm|ft)(?![\w/]))`;

const LETTERS_LAST_PAIR = new RegExp(
  `${START}${ANGLE} ?([nsew])${SEPARATOR}?${ANGLE} ?([nsew])(?!\\w)`,
  'gi',
);
const LETTERS_FIRST_PAIR = new RegExp(
  `${START}([nsew]) ?${ANGLE}${SEPARATOR}?([nsew]) ?${ANGLE}${END}`,
  'gi',
);
const SIGNED_ANGLE = String.raw`(-?)(\d{1,3})° ?(\d{1,2}${FRACTION})'(?: ?(\d{1,2}${FRACTION})")?`;
const SIGNED_ANGLE_PAIR = new RegExp(
  `${START}${SIGNED_ANGLE}${SEPARATOR}${SIGNED_ANGLE}${END}${NO_SUFFIX}`,
  'gi',
);
const DECIMAL = String.raw`([-+]?\d{1,3}[.,]\d{1,20})°?`;
const DECIMAL_PAIR = new RegExp(
  `${START}${DECIMAL}${SEPARATOR}${LNG_LABEL}${DECIMAL}${END}${NO_SUFFIX}`,
  'gi',
);

const parseDecimal = (text = '0') => Number(text.replace(',', '.'));
const countDecimals = (text) => text.split(/[.,]/)[1]?.length ?? 0;

/** Returns `{ lat, lng }`, or null if either is out of range or NaN. */
export function createCoordinates(lat, lng) {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Returns NaN for an invalid angle, and for one too coarse to name a corner, as in "300 S 100 E". */
function parseAngle([degrees, minutes, seconds]) {
  const isValid = minutes
    ? countDecimals(degrees) === 0 && (seconds !== undefined || countDecimals(minutes) > 0)
    : countDecimals(degrees) >= 3;
  return isValid && parseDecimal(minutes) < 60 && parseDecimal(seconds) < 60
    ? parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600
    : NaN;
}

function combineHemispheres(firstLetter, firstAngle, secondLetter, secondAngle) {
  const { N, S, E, W } = {
    [firstLetter.toUpperCase()]: parseAngle(firstAngle),
    [secondLetter.toUpperCase()]: parseAngle(secondAngle),
  };
  return createCoordinates(N ?? -S, E ?? -W);
}

function parseSignedAngle([sign, ...angle]) {
  return sign ? -parseAngle(angle) : parseAngle(angle);
}

// Sizes and prices are positive and have few decimals.
function parseDecimalPair([, lat, lng]) {
  const minDecimalCount = lat.startsWith('-') || lng.startsWith('-') ? 3 : 4;
  return Math.max(countDecimals(lat), countDecimals(lng)) >= minDecimalCount
    ? createCoordinates(parseDecimal(lat), parseDecimal(lng))
    : null;
}

function normalizeSymbols(text) {
  return text
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]|''/g, '"');
}

/** Lists every valid pair of decimal degrees, or of degrees with minutes and seconds, in `text`. */
export function listCoordinatesInText(text) {
  const normalizedText = normalizeSymbols(text);
  const listMatches = (pattern) => [...normalizedText.matchAll(pattern)];
  return [
    ...listMatches(LETTERS_LAST_PAIR).map((match) =>
      combineHemispheres(match[4], match.slice(1, 4), match[8], match.slice(5, 8)),
    ),
    ...listMatches(LETTERS_FIRST_PAIR).map((match) =>
      combineHemispheres(match[1], match.slice(2, 5), match[5], match.slice(6, 9)),
    ),
    ...listMatches(SIGNED_ANGLE_PAIR).map((match) =>
      createCoordinates(parseSignedAngle(match.slice(1, 5)), parseSignedAngle(match.slice(5, 9))),
    ),
    ...listMatches(DECIMAL_PAIR).map(parseDecimalPair),
  ].filter(Boolean);
}
