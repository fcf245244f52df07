export function listSharedInterests(interests, otherInterests) {
  return interests.filter((interest) => otherInterests.includes(interest));
}
