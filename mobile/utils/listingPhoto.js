const ILLUSTRATION_BY_CATEGORY = {
  skill: 'lightBulb',
  service: 'tools',
  good: 'package',
  gift: 'gift',
};

/** Returns the Photo props for a listing: its first photo, or its category's illustration. */
export function getListingPhoto({ id, photoUrls, category }) {
  return { url: photoUrls[0], illustration: ILLUSTRATION_BY_CATEGORY[category], tintId: id };
}
