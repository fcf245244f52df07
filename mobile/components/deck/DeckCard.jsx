import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useDeckCardHeight } from '../../hooks/deck/useDeckCardHeight';
import { useSaveToggle } from '../../hooks/listings/useSaveToggle';
import { useAge } from '../../hooks/useAge';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { getListingPhoto } from '../../utils/listingPhoto';
import { ListingBadges } from '../cards';
import SharedInterestBadge from '../profiles/SharedInterestBadge';
import { Avatar, Column, Photo, Row, Text } from '../ui';

/** One button for a screen reader, with the swipes as its accessibility actions. */
export default function DeckCard({ card, onPress, onLike, onPass, onUndo }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const age = useAge(card.lastActivityAt);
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
  const interestBadge = (
    <Row>
      <SharedInterestBadge interests={card.sharedInterests} />
    </Row>
  );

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
      onPress={onPress}
      style={[styles.card, { minHeight }]}
    >
      <Photo {...getListingPhoto(card)} isFullSize style={styles.photo}>
        <Column style={styles.photoOverlay}>
          <Row wraps gap="xs">
            <ListingBadges listing={card} showsCategory={!isLargeText} tone="surface" />
          </Row>
          {!isLargeText && interestBadge}
        </Column>
      </Photo>
      <Column gap="xs" style={styles.text}>
        <Text variant="section">{card.title}</Text>
        {card.description !== '' && !isLargeText && (
          <Text color="textMuted" numberOfLines={1}>
            {card.description}
          </Text>
        )}
        <Row style={styles.owner}>
          <Avatar profile={card.owner} size={38} />
          <Column fills>
            <Text variant="label" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {`${distance} · ${age}`}
            </Text>
          </Column>
        </Row>
        {isLargeText && interestBadge}
      </Column>
    </Pressable>
  );
}

const createStyles = ({ spacing }) => ({
  card: { flexGrow: 1 },
  photo: { flexGrow: 1, minHeight: 180, pointerEvents: 'none' },
  photoOverlay: { position: 'absolute', inset: spacing.md, justifyContent: 'space-between' },
  text: { padding: spacing.lg, paddingTop: spacing.md },
  owner: { marginTop: spacing.xs },
});
