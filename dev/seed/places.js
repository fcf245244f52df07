export async function seedPlaces() {
  return {};
}
