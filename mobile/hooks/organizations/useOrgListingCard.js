import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getListingPhoto } from '../../utils/listingPhoto';

/** Returns the TileCard or RowCard props of an organization's listing, captioned with who sees it. */
export function useOrgListingCard(listing) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    photo: getListingPhoto(listing),
    title: listing.title,
    caption:
      listing.status === 'hidden'
        ? t('organizations.listings.hiddenCaption')
        : t(`listings.visibilities.${listing.visibility}`),
    onPress: () => navigation.navigate('ListingDetail', { listingId: listing.id }),
  };
}
