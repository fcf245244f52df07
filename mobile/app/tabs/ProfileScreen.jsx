import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { HeroScreen, OfflineBanner } from '../../components/common';
import { CheckInSheet, MyListingsSection, SavedSection } from '../../components/listings';
import { MyOrganizationsSection } from '../../components/organizations';
import { OwnProfileHero, ProfileTotals, TimelineSection } from '../../components/profiles';
import { CardList, MenuRow, Notice } from '../../components/ui';
import { useMe } from '../../hooks/useMe';
import { useVouchGuard } from '../../hooks/useVouchGuard';
import { api } from '../../services/api/api';
import { useGetProfileQuery } from '../../services/api/profiles';

const SECTION_TAGS = ['Me', 'Save', 'Request', 'Listing', 'Organization'];

export default function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const scrollRef = useRef(null);
  const me = useMe();
  const guardAction = useVouchGuard();
  const { currentData: profile, refetch } = useGetProfileQuery(me.id);
  const checkInListingId = route.params?.listingId;
  useScrollToTop(scrollRef);

  function handleRefresh() {
    dispatch(api.util.invalidateTags(SECTION_TAGS));
    return refetch();
  }

  return (
    <HeroScreen
      leading={null}
      scrollRef={scrollRef}
      hero={
        <>
          <OwnProfileHero />
          <ProfileTotals profile={profile} isOnHeader />
        </>
      }
      onRefresh={handleRefresh}
    >
      <OfflineBanner />
      {me.status === 'pending' && (
        <Notice
          icon="clock-outline"
          title={t('vouches.waiting')}
          message={t('common.needsVouch.showLink')}
          onPress={() => navigation.navigate('VouchWait')}
        />
      )}
      <SavedSection />
      <TimelineSection />
      <MyListingsSection />
      <MyOrganizationsSection />
      <CardList>
        <MenuRow
          icon="account-heart-outline"
          label={t('profiles.similar.title')}
          detail={t('profiles.similar.detail')}
          onPress={guardAction(() => navigation.navigate('SimilarNeighbors'))}
        />
        <MenuRow
          icon="eye-outline"
          label={t('profiles.neighbor.preview')}
          detail={t('profiles.neighbor.previewDetail')}
          onPress={() => navigation.navigate('NeighborProfile', { profileId: me.id })}
        />
      </CardList>
      {checkInListingId ? (
        <CheckInSheet
          listingId={checkInListingId}
          onClose={() => navigation.setParams({ listingId: undefined })}
        />
      ) : null}
    </HeroScreen>
  );
}
