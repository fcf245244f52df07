import { useTranslation } from 'react-i18next';
import { useStyles } from '../../hooks/useStyles';
import { SaveIconButton } from '../cards';
import { IconButton, Row } from '../ui';

const MAIN_SIZE = 64;
const SECONDARY_SIZE = 48;

export default function DeckButtons({ card, onUndo, onPass, onLike }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Row gap="lg" style={styles.row}>
      <IconButton
        icon="undo-variant"
        label={t('deck.undo')}
        variant="surface"
        color="textMuted"
        size={SECONDARY_SIZE}
        isDisabled={!onUndo}
        onPress={onUndo}
      />
      <IconButton
        icon="close"
        label={t('deck.pass')}
        variant="surface"
        size={MAIN_SIZE}
        onPress={onPass}
      />
      <IconButton
        icon="heart"
        label={t('deck.likeAndChat')}
        variant="primary"
        size={MAIN_SIZE}
        onPress={onLike}
        style={styles.like}
      />
      <SaveIconButton listing={card} variant="surface" size={SECONDARY_SIZE} />
    </Row>
  );
}

const createStyles = ({ shadows }) => ({
  row: { justifyContent: 'center' },
  like: { boxShadow: shadows.raised },
});
