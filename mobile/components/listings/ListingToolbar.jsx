import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useShareLink } from '../../hooks/useShareLink';
import { useStewardActions } from '../../hooks/useStewardActions';
import { ActionSheet } from '../modals';
import { IconButton } from '../ui';

/** Share, and the menu of steward and safety actions. */
export default function ListingToolbar({ listing }) {
  const { t } = useTranslation();
  const { shareLink } = useShareLink();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const stewardActions = useStewardActions(listing);
  const safetyActions = useSafetyActions({
    targetType: 'listing',
    targetId: listing.id,
    profile: listing.owner,
  });
  const actions = [...stewardActions, ...safetyActions];

  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        variant="surface"
        onPress={() => shareLink(`listings/${listing.id}`, listing.title)}
      />
      {actions.length > 0 && (
        <IconButton
          icon="dots-horizontal"
          label={t('common.more')}
          variant="surface"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('common.more')}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
