import { MAX_VOUCHES_PER_WINDOW } from '@stoopside/domain/schemas/vouches';
import { createActiveProfile, createPendingProfile } from './profiles.js';
import { requireSuccess } from './responses.js';

/** Resolves to the response, so that a test can also assert a refusal. */
export function postVouch(voucher, newMember) {
  return voucher.api.post('/vouches', { token: newMember.vouchToken });
}

/** Resolves to the vouch plus its `voucher` and `newMember`. */
export async function createVouch(server, { voucher, newMember } = {}) {
  voucher ??= await createActiveProfile(server);
  newMember ??= await createPendingProfile(server);
  const vouch = await requireSuccess(postVouch(voucher, newMember));
  return { ...vouch, voucher, newMember: { ...newMember, status: 'active' } };
}

export async function exhaustVouchQuota(server, voucher) {
  for (let index = 0; index < MAX_VOUCHES_PER_WINDOW; index += 1) {
    await createVouch(server, { voucher });
  }
}

/** Resolves to a pending profile that has asked for a vouch. */
export async function createIntroducedProfile(
  server,
  { introduction = 'Hello, I just moved in.', ...fields } = {},
) {
  const profile = await createPendingProfile(server, fields);
  await requireSuccess(profile.api.put('/me/introduction', { introduction }));
  return { ...profile, introduction };
}
