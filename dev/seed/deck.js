export async function seedDeck() {
  return {};
}
