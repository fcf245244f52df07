/** Converts the response of GET /me, where `displayName` defaults to the username, to form values. */
export function getProfileFormValues({
  username,
  displayName,
  interests,
  homeLat,
  homeLng,
  homeLabel,
}) {
  return {
    username: username ?? '',
    displayName: displayName === username ? '' : displayName,
    interests,
    home: homeLat === null ? null : { lat: homeLat, lng: homeLng, label: homeLabel },
  };
}
