import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfileFormatters } from '../../hooks/profiles/useProfileFormatters';
import { useGetProfileQuery } from '../../services/api/profiles';
import { ProfileSummary } from '../cards';
import { Card, SkeletonRows, Text } from '../ui';

/** `summary` (optional) is `{ id, username, displayName, avatarUrl }`, shown until the profile loads. */
export default function ProfileCard({ profileId, summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatProfileDistance, formatVoucher } = useProfileFormatters();
  const { currentData: profile, isError } = useGetProfileQuery(profileId);

  if (!profile && !summary) {
    return isError ? null : <SkeletonRows count={1} hasAvatars />;
  }
  const details = profile ? [formatProfileDistance(profile), formatVoucher(profile)] : [];
  const { username } = profile ?? summary;

  return (
    <Card onPress={() => navigation.navigate('NeighborProfile', { profileId })}>
      <ProfileSummary
        profile={profile ?? summary}
        details={details.some(Boolean) ? details : [`@${username}`]}
        hasChevron
      >
        {profile?.wouldAgainCount > 0 && (
          <Text variant="captionStrong" color="primary">
            {t('profiles.wouldAgain', { count: profile.wouldAgainCount })}
          </Text>
        )}
      </ProfileSummary>
    </Card>
  );
}
