import { useTranslation } from 'react-i18next';
import { useTimeLeft } from '../../hooks/finds/useTimeLeft';
import { useAge } from '../../hooks/useAge';
import { useStyles } from '../../hooks/useStyles';
import { Badge, Card, ProgressBar, Row, Text } from '../ui';

export default function TimeLeftCard({ find }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { label, fraction } = useTimeLeft(find);
  const confirmedAge = useAge(find.confirmedAt);

  return (
    <Card style={styles.card}>
      <Row isSpread wraps>
        <Text variant="rowTitle">{label}</Text>
        {confirmedAge ? (
          <Badge
            icon="eye-check-outline"
            label={t('finds.detail.confirmed', { age: confirmedAge })}
          />
        ) : null}
      </Row>
      <ProgressBar fraction={fraction} label={t('finds.detail.timeLeft')} color="accent" />
    </Card>
  );
}

const createStyles = ({ spacing }) => ({ card: { gap: spacing.sm, paddingVertical: spacing.md } });
