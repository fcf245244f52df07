import { listSharedInterests } from '@stoopside/domain/sharedInterests';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { Badge } from '../ui';
import { ICON_BY_INTEREST } from './interestIcons';

/** Names the first of a neighbor's `interests` that the member shares. */
export default function SharedInterestBadge({ interests }) {
  const { t } = useTranslation();
  const me = useMe();
  const [interest] = listSharedInterests(interests, me.interests);

  if (!interest) {
    return null;
  }
  const name = t(`profiles.interests.${interest}`).toLowerCase();
  return (
    <Badge
      icon={ICON_BY_INTEREST[interest]}
      label={t('profiles.youBothLike', { name, context: interest })}
    />
  );
}
