import { createListing } from './listings.js';
import { createActiveProfile } from './profiles.js';
import { requireSuccess } from './responses.js';

export const createModeratorProfile = (server) =>
  createActiveProfile(server, { isModerator: true });

export function createBlock(blocker, blocked) {
  return requireSuccess(blocker.api.post('/blocks', { profileId: blocked.id }));
}

/** Resolves to the report plus its `reporter` and `target`. The default target is a new listing. */
export async function createReport(server, { reporter, target, ...fields } = {}) {
  reporter ??= await createActiveProfile(server);
  target ??= await createListing(server);
  const report = await requireSuccess(
    reporter.api.post('/reports', {
      targetType: 'listing',
      targetId: target.id,
      reason: 'spam',
      ...fields,
    }),
  );
  return { ...report, reporter, target };
}

export function applyModerationAction(moderator, report, type, note) {
  return requireSuccess(moderator.api.post(`/moderation/reports/${report.id}/${type}`, { note }));
}

/** A new moderator reports `target` and applies the action `type`. Resolves to `{ moderator, report }`. */
export async function moderateTarget(server, type, targetType, target) {
  const moderator = await createModeratorProfile(server);
  const report = await createReport(server, { reporter: moderator, targetType, target });
  await applyModerationAction(moderator, report, type);
  return { moderator, report };
}

export const suspendProfile = (server, profile) =>
  moderateTarget(server, 'suspend', 'profile', profile);
