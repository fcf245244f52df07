import { createActiveProfile } from './profiles.js';
import { requireSuccess } from './responses.js';

/** Resolves to the organization plus `steward`, the factory's profile. `members` are added in order. */
export async function createOrganization(server, { steward, members = [], ...fields } = {}) {
  steward ??= await createActiveProfile(server);
  const organization = await requireSuccess(
    steward.api.post('/organizations', {
      name: 'Dean Street Mutual Aid',
      timeZone: 'America/New_York',
      ...fields,
    }),
  );
  for (const member of members) {
    await addOrgMember({ ...organization, steward }, member);
  }
  return { ...organization, steward };
}

function addOrgMember({ id, steward }, member) {
  return requireSuccess(steward.api.post(`/organizations/${id}/members`, { profileId: member.id }));
}

/** Resolves to a new active profile that has `role` in `organization`. */
export async function createOrgMember(server, organization, { role = 'member', ...fields } = {}) {
  const member = await createActiveProfile(server, fields);
  await addOrgMember(organization, member);
  const memberPath = `/organizations/${organization.id}/members/${member.id}`;
  await requireSuccess(organization.steward.api.patch(memberPath, { role }));
  return member;
}

/** Resolves to the ask plus its `organization` and that organization's `steward`. */
export async function createOrgAsk(server, { organization, ...fields } = {}) {
  organization ??= await createOrganization(server);
  const { id: orgId, steward } = organization;
  const orgAsk = await requireSuccess(
    steward.api.post('/org-asks', { orgId, title: 'Restock the fridge', ...fields }),
  );
  return { ...orgAsk, organization, steward };
}

export function createOrgAskResponse(orgAsk, member) {
  return requireSuccess(member.api.post(`/org-asks/${orgAsk.id}/responses`));
}
