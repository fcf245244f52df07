/** The look of each kind of pin: a find, and the five types of place. */
export const PIN_TYPES = {
  find: { icon: 'sofa', illustration: 'chair' },
  garden: { icon: 'sprout', illustration: 'seedling' },
  fridge: { icon: 'fridge', illustration: 'fridge' },
  free_library: { icon: 'book-open-variant', illustration: 'books' },
  free_store: { icon: 'storefront', illustration: 'shoppingBags' },
  shelf: { icon: 'basket', illustration: 'basket' },
};

export function isTypeShown(type, selectedTypes) {
  return selectedTypes.length === 0 || selectedTypes.includes(type);
}
