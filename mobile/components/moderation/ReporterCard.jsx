import { useTranslation } from 'react-i18next';
import { useAge } from '../../hooks/useAge';
import { useFormatters } from '../../hooks/useFormatters';
import { Avatar, Card, Column, Row, Text } from '../ui';
import NoteQuote from './NoteQuote';

export default function ReporterCard({ report: { reporter, note, createdAt } }) {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const age = useAge(createdAt);

  return (
    <Card>
      <Row gap="md" stacksOnLargeText>
        <Avatar profile={reporter} />
        <Column fills>
          <Text variant="rowTitle">
            {t('moderation.reportedBy', { name: formatName(reporter) })}
          </Text>
          <Text variant="caption" color="textMuted">
            {age}
          </Text>
        </Column>
      </Row>
      <NoteQuote note={note} />
    </Card>
  );
}
