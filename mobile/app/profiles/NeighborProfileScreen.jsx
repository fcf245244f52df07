import { useTranslation } from 'react-i18next';
import { ListingRow } from '../../components/cards';
import { QueryState, Screen, ScreenList, ScreenScroll } from '../../components/common';
import { ProfileMenuButton, ProfileOverview, ProfileSkeleton } from '../../components/profiles';
import { Button, Notice, SectionHeader } from '../../components/ui';
import { useMe } from '../../hooks/useMe';
import { useOpenChat } from '../../hooks/useOpenChat';
import { useListProfileListingsInfiniteQuery } from '../../services/api/listings';
import { useGetProfileQuery } from '../../services/api/profiles';

const renderListing = ({ item }) => <ListingRow listing={item} />;

export default function NeighborProfileScreen({ route }) {
  const { t } = useTranslation();
  const me = useMe();
  const openChat = useOpenChat();
  const { profileId } = route.params;
  const profileQuery = useGetProfileQuery(profileId);
  const listingsQuery = useListProfileListingsInfiniteQuery(profileId);
  const profile = profileQuery.currentData;

  if (!profile || profileQuery.error?.status === 404) {
    return (
      <Screen title={t('profiles.neighbor.title')}>
        <ScreenScroll>
          <QueryState
            query={profileQuery}
            skeleton={<ProfileSkeleton />}
            gone={{
              title: t('profiles.neighbor.gone.title'),
              message: t('profiles.neighbor.gone.message'),
            }}
          />
        </ScreenScroll>
      </Screen>
    );
  }
  const canReceiveMessages = profile.id !== me.id && profile.status === 'active';

  return (
    <Screen
      title={t('profiles.neighbor.title')}
      actions={<ProfileMenuButton profile={profile} />}
      footer={
        canReceiveMessages && (
          <Button
            icon="chat-outline"
            label={t('profiles.neighbor.message')}
            onPress={() => openChat(profileId)}
          />
        )
      }
    >
      <ScreenList
        query={listingsQuery}
        renderItem={renderListing}
        header={
          <>
            <ProfileOverview profile={profile} />
            <SectionHeader title={t('profiles.neighbor.listings')} />
          </>
        }
        empty={
          <Notice tone="surface" icon="gift-outline" message={t('profiles.neighbor.noListings')} />
        }
        onRefresh={() => Promise.all([profileQuery.refetch(), listingsQuery.refetch()])}
      />
    </Screen>
  );
}
