import { useTranslation } from 'react-i18next';
import { useStewardActions } from '../../hooks/organizations/useStewardActions';
import { useSafetyActions } from '../../hooks/safety/useSafetyActions';
import { useShareLink } from '../../hooks/useShareLink';
import { MenuButton } from '../modals';
import { IconButton } from '../ui';

/** Share, and the menu of steward and safety actions. */
export default function ListingToolbar({ listing }) {
  const { t } = useTranslation();
  const { shareLink } = useShareLink();
  const stewardActions = useStewardActions(listing);
  const safetyActions = useSafetyActions({
    targetType: 'listing',
    targetId: listing.id,
    profile: listing.owner,
  });

  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        variant="surface"
        onPress={() => shareLink(`listings/${listing.id}`, listing.title)}
      />
      <MenuButton
        variant="surface"
        title={listing.title}
        actions={[...stewardActions, ...safetyActions]}
      />
    </>
  );
}
