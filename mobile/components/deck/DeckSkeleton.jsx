import { useTranslation } from 'react-i18next';
import { useDeckCardHeight } from '../../hooks/deck/useDeckCardHeight';
import { useStyles } from '../../hooks/useStyles';
import { Card, Column, Row, Skeleton } from '../ui';

const BUTTON_SIZES = [48, 64, 64, 48];

export default function DeckSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const height = useDeckCardHeight();

  return (
    <Column accessible aria-busy aria-label={t('common.loading')} gap="xl">
      <Card style={[styles.card, { height }]}>
        <Skeleton radius="card" style={styles.photo} />
        <Skeleton width="70%" height={20} />
        <Row>
          <Skeleton width={38} height={38} radius="round" />
          <Skeleton width="40%" />
        </Row>
      </Card>
      <Row gap="lg" style={styles.buttons}>
        {BUTTON_SIZES.map((size, index) => (
          <Skeleton key={index} width={size} height={size} radius="round" />
        ))}
      </Row>
    </Column>
  );
}

const createStyles = ({ radii }) => ({
  card: { borderRadius: radii.sheet },
  photo: { flexGrow: 1 },
  buttons: { justifyContent: 'center' },
});
