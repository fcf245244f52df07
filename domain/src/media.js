/** Returns the URL or file name of the thumbnail that the server stores beside each photo. */
export function getThumbnailUrl(photoUrl) {
  return photoUrl.replace(/\.jpg$/, '.thumb.webp');
}
