import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/common';
import { ProfilePage, ProfileSkeleton } from '../../components/profiles';
import { useGetProfileQuery } from '../../services/api/profiles';

export default function NeighborProfileScreen({ route }) {
  const { t } = useTranslation();
  const profileQuery = useGetProfileQuery(route.params.profileId);

  return (
    <QueryScreen
      query={profileQuery}
      title={t('profiles.neighbor.title')}
      skeleton={<ProfileSkeleton />}
      gone={{
        title: t('profiles.neighbor.gone.title'),
        message: t('profiles.neighbor.gone.message'),
      }}
    >
      {(profile) => <ProfilePage profile={profile} onRefresh={profileQuery.refetch} />}
    </QueryScreen>
  );
}
