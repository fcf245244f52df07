export async function seedFinds() {
  return {};
}
