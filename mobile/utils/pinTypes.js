/** The icon, illustration and tint of each pin type: a find, and the five types of place. */
export const PIN_TYPES = {
  find: { icon: 'sofa', illustration: 'chair' },
  garden: { icon: 'sprout', illustration: 'seedling', tintId: 'green' },
  fridge: { icon: 'fridge', illustration: 'fridge', tintId: 'blue' },
  free_library: { icon: 'book-open-variant', illustration: 'books', tintId: 'purple' },
  free_store: { icon: 'storefront', illustration: 'shoppingBags', tintId: 'pink' },
  shelf: { icon: 'basket', illustration: 'basket', tintId: 'orange' },
};

/** Returns the Photo props for a type of place. */
export function getPlacePhoto(type) {
  const { illustration, tintId } = PIN_TYPES[type];
  return { illustration, tintId };
}

export function isTypeShown(type, selectedTypes) {
  return selectedTypes.length === 0 || selectedTypes.includes(type);
}
