export async function seedOrganizations() {
  return {};
}
