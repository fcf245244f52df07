/** Returns the Photo props for a find. A queued find's photo is a local file, with no thumbnail. */
export function getFindPhoto({ id, photoUrls, isQueued }) {
  return { url: photoUrls[0], isFullSize: isQueued, tintId: id };
}
