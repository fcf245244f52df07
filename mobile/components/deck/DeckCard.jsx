import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useDeckCardHeight } from '../../hooks/useDeckCardHeight';
import { useFormatters } from '../../hooks/useFormatters';
import { useSaveToggle } from '../../hooks/useSaveToggle';
import { useStyles } from '../../hooks/useStyles';
import { getListingPhoto } from '../../utils/listingPhoto';
import ListingBadges from '../cards/ListingBadges';
import SharedInterestBadge from '../profiles/SharedInterestBadge';
import { Avatar, Column, Photo, Row, Text } from '../ui';

/** One button for a screen reader, with the swipes as its accessibility actions. */
export default function DeckCard({ card, onLike, onPass, onUndo }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const minHeight = useDeckCardHeight();
  const { formatDistance, formatName } = useFormatters();
  const { isSaved, toggleSave } = useSaveToggle(card);
  const name = card.orgName ?? formatName(card.owner);
  const distance = t('common.distance.about', { distance: formatDistance(card.distanceM) });
  const kind = t(`common.kinds.${card.kind}`);
  const handlerByAction = {
    like: onLike,
    pass: onPass,
    [isSaved ? 'unsave' : 'save']: toggleSave,
    ...(onUndo && { undo: onUndo }),
  };

  return (
    <Pressable
      role="button"
      aria-label={t('deck.cardLabel', { title: card.title, kind, name, distance })}
      accessibilityHint={t('deck.cardHint')}
      accessibilityActions={Object.keys(handlerByAction).map((action) => ({
        name: action,
        label: t(`deck.${action}`),
      }))}
      onAccessibilityAction={({ nativeEvent }) => handlerByAction[nativeEvent.actionName]?.()}
      onPress={() => navigation.navigate('ListingDetail', { listingId: card.id })}
      style={[styles.card, { minHeight }]}
    >
      <Photo {...getListingPhoto(card)} isFullSize style={styles.photo} />
      <Row wraps gap="xs" style={styles.badges}>
        <ListingBadges listing={card} showsCategory tone="surface" />
      </Row>
      <Column gap="sm" style={styles.text}>
        <Text variant="section">{card.title}</Text>
        <Row wraps isSpread>
          <Row style={styles.owner}>
            <Avatar profile={card.owner} size={38} />
            <Column fills>
              <Text variant="label" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="caption" color="textMuted">
                {distance}
              </Text>
            </Column>
          </Row>
          <SharedInterestBadge interests={card.sharedInterests} />
        </Row>
      </Column>
    </Pressable>
  );
}

const createStyles = ({ spacing }) => ({
  card: { flexGrow: 1 },
  photo: { flexGrow: 1, minHeight: 160, pointerEvents: 'none' },
  badges: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
  text: { padding: spacing.lg, paddingTop: spacing.md },
  owner: { maxWidth: '100%' },
});
