import { useNavigation } from '@react-navigation/native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useDirections } from '../../hooks/map/useDirections';
import { useWalkLabel } from '../../hooks/map/useWalkLabel';
import { useStyles } from '../../hooks/useStyles';
import { Card, Column, Text } from '../ui';
import DirectionsMap from './DirectionsMap';

/** A preview that opens Directions. `destination` is `{ type, id, name, lat, lng, cornerLabel? }`. */
export default function DirectionsCard({ destination }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { isMapAvailable } = useDeviceServices();
  const directions = useDirections(destination);
  const walkLabel = useWalkLabel(directions.distanceM);
  const title = destination.cornerLabel || walkLabel;

  return (
    <Card
      isFlush
      aria-label={`${title}, ${directions.summary}`}
      onPress={() => navigation.navigate('Directions', { destination })}
    >
      {isMapAvailable && (
        <DirectionsMap
          destination={destination}
          directions={directions}
          isStatic
          style={styles.map}
        />
      )}
      <Column style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textMuted">
          {directions.summary}
        </Text>
      </Column>
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  map: { height: 116 },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
