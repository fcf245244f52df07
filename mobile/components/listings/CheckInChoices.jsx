import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActivityLabel } from '../../hooks/listings/useActivityLabel';
import { useOwnerActions } from '../../hooks/listings/useOwnerActions';
import { getListingPhoto } from '../../utils/listingPhoto';
import { KindBadge, RowCard } from '../cards';
import { CardList, MenuRow } from '../ui';

export default function CheckInChoices({ listing, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activityLabel = useActivityLabel(listing);
  const { openEditor, bumpListing, isBumping, closeListing, isClosing } = useOwnerActions(
    listing.id,
  );

  function handleOpen() {
    onClose();
    navigation.navigate('ListingDetail', { listingId: listing.id });
  }

  function handleUpdate() {
    onClose();
    openEditor();
  }

  async function closeSheetAfter(runAction) {
    if (await runAction()) {
      onClose();
    }
  }

  return (
    <>
      <RowCard
        photo={getListingPhoto(listing)}
        badges={<KindBadge kind={listing.kind} />}
        title={listing.title}
        caption={activityLabel}
        onPress={handleOpen}
      />
      <CardList>
        <MenuRow
          icon="pencil-outline"
          label={t('listings.checkIn.update')}
          detail={t('listings.checkIn.updateDetail')}
          onPress={handleUpdate}
        />
        <MenuRow
          icon="arrow-up-bold-outline"
          label={t('listings.bump.label')}
          detail={t('listings.checkIn.bumpDetail')}
          trailing={null}
          disabled={isBumping}
          onPress={() => closeSheetAfter(bumpListing)}
        />
        <MenuRow
          icon="archive-outline"
          label={t('listings.close.confirm')}
          detail={t('listings.checkIn.closeDetail')}
          trailing={null}
          isDestructive
          disabled={isClosing}
          onPress={() => closeSheetAfter(closeListing)}
        />
      </CardList>
    </>
  );
}
