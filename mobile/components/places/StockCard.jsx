import { STOCK_STATUSES } from '@stoopside/domain/places';
import { useTranslation } from 'react-i18next';
import { STOCK_BADGES } from '../../hooks/map/useStockFormatter';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useStyles } from '../../hooks/useStyles';
import { useVouchGuard } from '../../hooks/useVouchGuard';
import { useReportStockStatusMutation } from '../../services/api/places';
import { Button, Card, Column, Row, Text } from '../ui';

export default function StockCard({ place }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const guardAction = useVouchGuard();
  const runMutation = useMutationRunner();
  const [reportStockStatus, { isLoading, originalArgs }] = useReportStockStatusMutation();

  const sendReport = (status) =>
    runMutation(reportStockStatus({ placeId: place.id, status }), t('places.report.thanks'));

  return (
    <Card>
      <Column>
        <Text variant="rowTitle">{t('places.report.title')}</Text>
        <Text variant="caption" color="textMuted">
          {t('places.report.message')}
        </Text>
      </Column>
      <Row wraps>
        {STOCK_STATUSES.map((status) => (
          <Button
            key={status}
            icon={STOCK_BADGES[status].icon}
            label={t(`places.stock.${status}`)}
            variant="secondary"
            isCompact
            fills
            isLoading={isLoading && originalArgs.status === status}
            onPress={guardAction(() => sendReport(status))}
            style={styles.button}
          />
        ))}
      </Row>
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  button: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
