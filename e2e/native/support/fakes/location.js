export function createFakeLocation() {
  return {};
}
