export async function seedExchanges() {
  return {};
}
