import { useTranslation } from 'react-i18next';
import { useWalkLabel } from '../../hooks/map/useWalkLabel';
import { useStyles } from '../../hooks/useStyles';
import { getFindPhoto } from '../../utils/findPhoto';
import { RowCard } from '../cards';
import { Badge, Row, Text } from '../ui';
import TimeLeftBadge from './TimeLeftBadge';

export default function FindRow({ find, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const walkLabel = useWalkLabel(find.distanceM);

  return (
    <RowCard
      photo={getFindPhoto(find)}
      title={find.title}
      caption={find.cornerLabel}
      onPress={onPress}
    >
      <Row wraps style={styles.details}>
        {find.isQueued ? (
          <Badge tone="accent" icon="clock-outline" label={t('offline.waiting')} />
        ) : (
          <TimeLeftBadge find={find} />
        )}
        <Text variant="caption" color="textMuted">
          {walkLabel}
        </Text>
      </Row>
    </RowCard>
  );
}

const createStyles = ({ spacing }) => ({ details: { marginTop: spacing.xs } });
