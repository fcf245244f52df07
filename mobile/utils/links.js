// Matches https://host/l/, stoopside:// and Expo Go's exp://host/--/.
const LINK_PREFIX = /^(?:(?:https?|exps?):\/\/[^/?#]*|stoopside:)\/*(?:--\/)?(?:l\/)?/i;

/** Returns a link's screen path with its query, such as `listings/<id>`; '' if it names no screen. */
export function getPathFromUrl(url) {
  const path = url.replace(LINK_PREFIX, '').replace(/#.*/, '');
  return path.startsWith('?') ? '' : path;
}
