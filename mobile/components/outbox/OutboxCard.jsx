import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { Badge, Button, Card, Row, Text } from '../ui';

/** One unsent thing. `badge` holds Badge props and `action` holds Button props. */
export default function OutboxCard({ badge, title, message, action, onDiscard }) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  async function handleDiscard() {
    const isConfirmed = await confirmAction({
      title: t('offline.discardPrompt.title'),
      message: t('offline.discardPrompt.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  }

  return (
    <Card>
      <Row>
        <Badge {...badge} />
      </Row>
      <Text variant="rowTitle" selectable>
        {title}
      </Text>
      {message ? <Text color="textMuted">{message}</Text> : null}
      <Row stacksOnLargeText>
        <Button
          label={t('common.discard')}
          variant="dangerSoft"
          isCompact
          fills
          onPress={handleDiscard}
        />
        {action && <Button isCompact fills {...action} />}
      </Row>
    </Card>
  );
}
