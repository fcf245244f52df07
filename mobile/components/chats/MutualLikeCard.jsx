import { useTranslation } from 'react-i18next';
import { useStyles } from '../../hooks/useStyles';
import { Badge, Button, Card, Celebration, Column, Row, Text } from '../ui';
import LikedListingTile from './LikedListingTile';

/** A card while a swap can be proposed, and one line after that. */
export default function MutualLikeCard({ message, isLatest, otherProfile, onRequest }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const listings = [message.listing, message.otherListing].filter(Boolean);
  const theirListing = listings.find(({ ownerId }) => ownerId === otherProfile.id);
  const ownListing = listings.find(({ ownerId }) => ownerId !== otherProfile.id);

  if (!isLatest || !ownListing || theirListing?.status !== 'available') {
    return (
      <Badge label={t('chats.mutualLike.title')} icon="heart-multiple" style={styles.summary} />
    );
  }

  const canOfferOwnListing = ownListing.kind === 'give' && ownListing.status === 'available';
  const offeredListingId = canOfferOwnListing ? ownListing.id : undefined;
  return (
    <Card>
      <Column gap="sm">
        <Celebration illustration="heart" size={76} />
        <Text variant="rowTitle" isCentered>
          {t('chats.mutualLike.title')}
        </Text>
      </Column>
      <Row stacksOnLargeText gap="md" style={styles.listings}>
        <LikedListingTile listing={theirListing} caption={t('chats.mutualLike.youLiked')} />
        <LikedListingTile listing={ownListing} caption={t('chats.mutualLike.theyLiked')} />
      </Row>
      <Button
        label={t('chats.mutualLike.propose')}
        icon="swap-horizontal"
        onPress={() => onRequest({ listingId: theirListing.id, offeredListingId })}
      />
    </Card>
  );
}

const createStyles = () => ({
  summary: { alignSelf: 'center', paddingVertical: 6 },
  listings: { alignItems: 'stretch' },
});
