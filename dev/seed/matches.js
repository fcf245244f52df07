export async function seedMatches() {
  return {};
}
