/** Returns the profile summary of a member whom the viewer may act on, but not see. */
export function redactProfile({ id }) {
  return { id, username: null, displayName: null, avatarUrl: null };
}
