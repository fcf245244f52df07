export async function seedSafety() {
  return {};
}
