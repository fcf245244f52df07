import { useTranslation } from 'react-i18next';
import { useWalkLabel } from '../../hooks/map/useWalkLabel';
import { Button, Card, Column, Row, Text } from '../ui';
import BearingDial from './BearingDial';

/** `directions` is the result of useDirections. */
export default function DirectionsSummary({ destination, directions }) {
  const { t } = useTranslation();
  const walkLabel = useWalkLabel(directions.distanceM);

  return (
    <Card>
      <Row gap="md" stacksOnLargeText>
        <BearingDial bearingDegrees={directions.bearingDegrees} size={56} />
        <Column fills>
          <Text variant="section">{walkLabel}</Text>
          <Text color="textMuted">{directions.summary}</Text>
        </Column>
      </Row>
      <Column>
        <Text variant="rowTitle">{destination.name}</Text>
        {destination.cornerLabel ? <Text>{destination.cornerLabel}</Text> : null}
        <Text variant="caption" color="textMuted">
          {directions.position ? t('map.directions.fromPosition') : t('map.directions.fromHome')}
        </Text>
      </Column>
      {!directions.position && (
        <Button
          icon="crosshairs-gps"
          variant="secondary"
          isCompact
          label={t('map.useMyLocation')}
          onPress={directions.requestPosition}
        />
      )}
    </Card>
  );
}
