import { MAX_BROWSE_RADIUS_M } from '@stoopside/domain/limits';
import { useTranslation } from 'react-i18next';
import { usePostAction } from '../../hooks/listings/usePostAction';
import { useMe } from '../../hooks/useMe';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useStyles } from '../../hooks/useStyles';
import { useClearPassesMutation } from '../../services/api/deck';
import { Button, IconButton, StateCard } from '../ui';

export default function EmptyDeck({ onUndo, onChangeRadius }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const me = useMe();
  const postAction = usePostAction();
  const runMutation = useMutationRunner();
  const [clearPasses, { isLoading }] = useClearPassesMutation();
  const radiusAction = {
    label: t('common.lookFarther'),
    variant: 'secondary',
    onPress: onChangeRadius,
  };

  return (
    <StateCard
      illustration="mailbox"
      title={t('deck.empty.title')}
      action={postAction}
      secondaryAction={me.browseRadiusM < MAX_BROWSE_RADIUS_M && radiusAction}
    >
      <Button
        label={t('deck.empty.showPassed')}
        variant="text"
        isCompact
        isLoading={isLoading}
        onPress={() => runMutation(clearPasses(), t('deck.empty.passesCleared'))}
        style={styles.lastButton}
      />
      {onUndo && (
        <IconButton
          icon="undo-variant"
          label={t('deck.undo')}
          variant="secondary"
          onPress={onUndo}
          style={styles.undo}
        />
      )}
    </StateCard>
  );
}

const createStyles = ({ spacing }) => ({
  lastButton: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  undo: { position: 'absolute', top: spacing.md, left: spacing.md },
});
