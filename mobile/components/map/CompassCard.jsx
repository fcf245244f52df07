import { useTranslation } from 'react-i18next';
import { useStyles } from '../../hooks/useStyles';
import { Card, Row, Text } from '../ui';
import BearingDial from './BearingDial';

function CompassLetter({ direction }) {
  const { t } = useTranslation();

  return (
    <Text variant="rowTitle" color="textMuted" isCentered>
      {t(`map.compassLetters.${direction}`)}
    </Text>
  );
}

/** Shows the bearing on a phone that cannot draw a map. */
export default function CompassCard({ bearingDegrees }) {
  const styles = useStyles(createStyles);

  return (
    <Card aria-hidden style={styles.card}>
      <CompassLetter direction="north" />
      <Row gap="lg">
        <CompassLetter direction="west" />
        <BearingDial bearingDegrees={bearingDegrees} size={160} />
        <CompassLetter direction="east" />
      </Row>
      <CompassLetter direction="south" />
    </Card>
  );
}

const createStyles = () => ({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
