const METERS_PER_MILE = 1609.344;
const WALKING_METERS_PER_MINUTE = 80;

/** Rounds to a tenth of a mile or kilometer, and never shows less than that. */
export function formatDistance(t, distanceM, { usesMiles, languageTag }) {
  const units = distanceM / (usesMiles ? METERS_PER_MILE : 1000);
  const value = Math.max(0.1, Math.round(units * 10) / 10);
  const options = { value, formatParams: { value: { locale: languageTag } } };
  return usesMiles ? t('common.distance.miles', options) : t('common.distance.kilometers', options);
}

export function formatWalkTime(t, distanceM) {
  return t('common.distance.walk', {
    minutes: Math.max(1, Math.round(distanceM / WALKING_METERS_PER_MINUTE)),
  });
}
