/** Keeps the first of the items that have the same `id`. */
export function removeDuplicateIds(items) {
  return items.filter((item, index) => items.findIndex(({ id }) => id === item.id) === index);
}
