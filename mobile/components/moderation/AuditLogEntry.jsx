import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { DATE_TIME_FORMAT } from '../../utils/dateFormats';
import { Card, Column, IconCircle, Quote, Row, Text } from '../ui';
import { ACTION_STYLES } from './actionStyles';

export default function AuditLogEntry({ action, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatName } = useFormatters();
  const { type, targetType, targetTitle, author, moderator, note, createdAt } = action;
  const name = formatName(author);
  const targetLabel = t(`moderation.targets.${targetType}`);
  const target = targetTitle || t('moderation.untitledTarget', { type: targetLabel, name });

  return (
    <Card onPress={onPress}>
      <Row gap="md" stacksOnLargeText>
        <IconCircle {...ACTION_STYLES[type]} />
        <Column fills>
          <Text variant="rowTitle">{t(`moderation.actions.${type}.logged`, { name, target })}</Text>
          <Text variant="caption" color="textMuted">
            {`${formatName(moderator)} · ${formatDate(createdAt, DATE_TIME_FORMAT)}`}
          </Text>
        </Column>
      </Row>
      {note ? <Quote text={note} /> : null}
    </Card>
  );
}
