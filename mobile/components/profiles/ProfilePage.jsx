import { useTranslation } from 'react-i18next';
import { useOpenChat } from '../../hooks/chats/useOpenChat';
import { useMe } from '../../hooks/useMe';
import { useListProfileListingsInfiniteQuery } from '../../services/api/listings';
import { ListingRow } from '../cards';
import { Screen, ScreenList } from '../common';
import { Button, EmptySection, SectionHeader } from '../ui';
import ProfileMenuButton from './ProfileMenuButton';
import ProfileOverview from './ProfileOverview';

const renderListing = ({ item }) => <ListingRow listing={item} />;

export default function ProfilePage({ profile, onRefresh }) {
  const { t } = useTranslation();
  const me = useMe();
  const openChat = useOpenChat();
  const listingsQuery = useListProfileListingsInfiniteQuery(profile.id);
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
            onPress={() => openChat(profile.id)}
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
        empty={<EmptySection illustration="basket" message={t('profiles.neighbor.noListings')} />}
        onRefresh={() => Promise.all([onRefresh(), listingsQuery.refetch()])}
      />
    </Screen>
  );
}
