import { isLikeable } from '@stoopside/domain/listingRules';
import { useTranslation } from 'react-i18next';
import { useIsLiked, useLike } from '../../hooks/deck/useLike';
import { useSaveToggle } from '../../hooks/listings/useSaveToggle';
import { useVouchGuard } from '../../hooks/useVouchGuard';
import RequestButton from '../requests/RequestButton';
import { IconButton, Row } from '../ui';
import SecondaryBarButton from './SecondaryBarButton';

export default function NeighborActionBar({ listing }) {
  const { t } = useTranslation();
  const guardAction = useVouchGuard();
  const { likeListing, openOwnerChat } = useLike();
  const isLiked = useIsLiked(listing);
  const { isSaved, toggleSave } = useSaveToggle(listing);

  function handleLike() {
    if (!isLiked) {
      likeListing(listing);
    }
    openOwnerChat(listing);
  }

  return (
    <Row>
      {isLikeable(listing) && (
        <IconButton
          icon={isLiked ? 'heart' : 'heart-outline'}
          label={isLiked ? t('listings.detail.openChat') : t('deck.likeAndChat')}
          variant="secondary"
          size={52}
          onPress={guardAction(handleLike)}
        />
      )}
      <SecondaryBarButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? t('listings.detail.saved') : t('listings.detail.save')}
        onPress={toggleSave}
      />
      <RequestButton listing={listing} />
    </Row>
  );
}
