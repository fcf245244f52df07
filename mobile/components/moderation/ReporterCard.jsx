import { useTranslation } from 'react-i18next';
import { useAge } from '../../hooks/useAge';
import { useFormatters } from '../../hooks/useFormatters';
import { ProfileSummary } from '../cards';
import { Card, Quote } from '../ui';

export default function ReporterCard({ report: { reporter, note, createdAt } }) {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const age = useAge(createdAt);

  return (
    <Card>
      <ProfileSummary
        profile={reporter}
        title={t('moderation.reportedBy', { name: formatName(reporter) })}
        details={[age]}
      />
      {note ? <Quote text={note} /> : null}
    </Card>
  );
}
