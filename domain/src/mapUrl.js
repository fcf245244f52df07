// Reads the coordinates that a map URL spells out, as `{ pin?, viewport? }`. Nothing is fetched.
import { createCoordinates, listCoordinatesInText } from './coordinateText.js';

const NUMBER = String.raw`([-+]?\d{1,3}(?:\.\d{1,20})?)`;
const PAIR_VALUE = new RegExp(
  String.raw`^(?:loc:|ll\.|[^@]*@)? ?${NUMBER}[, ]{1,3}${NUMBER}(?:,[\d.]+| ?\(.*)?$`,
);
const GOOGLE_PIN = new RegExp(`!3d${NUMBER}!4d${NUMBER}`, 'g');
const GOOGLE_VIEWPORT = new RegExp(`/@${NUMBER},${NUMBER}`, 'g');
const OPENSTREETMAP_VIEWPORT = new RegExp(String.raw`[#&]map=[\d.]+/${NUMBER}/${NUMBER}`, 'g');

const CORNER_URL = /^(?:stoopside:\/*(?:l\/)?|[^/]+\/(?:l|--)\/)corner\/?\?/i;
const GOOGLE_URL =
  /^(?:maps\.google(?:\.[a-z]{2,3}){1,2}[/?]|google(?:\.[a-z]{2,3}){1,2}\/maps|comgooglemaps:)/i;
const APPLE_URL = /^(?:maps\.apple\.com[/?]|maps:)/i;
const OPENSTREETMAP_URL = /^(?:openstreetmap|osm)\.org[/?#]/i;
const WAZE_URL = /^(?:(?:ul\.)?waze\.com\/|waze:)/i;

function decodeComponent(text) {
  try {
    return decodeURIComponent(text.replace(/\+/g, ' '));
  } catch {
    return text;
  }
}

/** Returns the decoded value of the first of `names` that `url` has. */
function getParameter(url, ...names) {
  const value = names
    .map((name) => url.match(new RegExp(`(?:[?&]|&amp;)${name}=([^&#]+)`))?.[1])
    .find(Boolean);
  return value && decodeComponent(value);
}

function parsePairValue(value = '') {
  const [, lat, lng] = value.match(PAIR_VALUE) ?? [];
  return lat ? createCoordinates(Number(lat), Number(lng)) : listCoordinatesInText(value)[0];
}

function parseLastMatch(url, pattern) {
  const [, lat, lng] = [...decodeComponent(url).matchAll(pattern)].pop() ?? [];
  return createCoordinates(Number(lat), Number(lng));
}

function parseParameterPair(url, latName, lngName) {
  return parsePairValue(`${getParameter(url, latName)},${getParameter(url, lngName)}`);
}

/** Lists the decoded path segments after /maps/<action>/, up to the viewport or the data. */
function listGoogleSegments(url) {
  const [, path = ''] = url.match(/\/maps\/(?:dir|place|search)\/([^?#]*)/) ?? [];
  return path
    .split(/(?:^|\/)(?:@|data=)/)[0]
    .split('/')
    .map(decodeComponent);
}

// In each reader, directions give their destination or nothing: their viewport is the route's middle.
function parseGoogleUrl(url) {
  const [firstSegment, ...stops] = listGoogleSegments(url);
  const destination = getParameter(url, 'destination', 'daddr');
  if (destination || url.includes('/maps/dir/')) {
    return { pin: parsePairValue(destination ?? stops.filter(Boolean).pop()) };
  }
  return {
    pin:
      parseLastMatch(url, GOOGLE_PIN) ??
      parsePairValue(getParameter(url, 'query', 'q') ?? firstSegment),
    viewport:
      parseLastMatch(url, GOOGLE_VIEWPORT) ??
      parsePairValue(getParameter(url, 'viewpoint', 'll', 'center')),
  };
}

function parseAppleUrl(url) {
  const destination = getParameter(url, 'destination', 'daddr');
  if (destination) {
    return { pin: parsePairValue(destination) };
  }
  return {
    pin:
      parsePairValue(getParameter(url, 'coordinate', 'q')) ??
      parsePairValue(getParameter(url, 'll')),
    viewport: parsePairValue(getParameter(url, 'center')),
  };
}

function parseOpenStreetMapUrl(url) {
  if (url.includes('/directions')) {
    return { pin: parsePairValue(getParameter(url, 'route', 'to')?.split(';').pop()) };
  }
  return {
    pin: parseParameterPair(url, 'mlat', 'mlon') ?? parseParameterPair(url, 'lat', 'lon'),
    viewport: parseLastMatch(url, OPENSTREETMAP_VIEWPORT),
  };
}

function parseGeoUri(uri) {
  const point = parsePairValue(decodeComponent(uri.split(/[:;?]/)[1]));
  // Android writes geo:0,0 when only `q` says where.
  const isPlaceholder = point?.lat === 0 && point.lng === 0;
  return { pin: parsePairValue(getParameter(uri, 'q')) ?? (isPlaceholder ? null : point) };
}

export function parseMapUrl(fullUrl) {
  const url = fullUrl.replace(/^(?:(?:https?|exps?):\/\/)?(?:www\.)?/i, '');
  if (CORNER_URL.test(url)) {
    return { pin: parseParameterPair(url, 'lat', 'lng') };
  }
  if (GOOGLE_URL.test(url)) {
    return parseGoogleUrl(url);
  }
  if (APPLE_URL.test(url)) {
    return parseAppleUrl(url);
  }
  if (OPENSTREETMAP_URL.test(url)) {
    return parseOpenStreetMapUrl(url);
  }
  if (WAZE_URL.test(url)) {
    return { pin: parsePairValue(getParameter(url, 'to', 'll')) };
  }
  return /^geo:/i.test(url) ? parseGeoUri(url) : {};
}
