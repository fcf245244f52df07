import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../../components/common';
import { GoneFindNotice } from '../../components/finds';
import { CompassCard, DirectionsMap, DirectionsSummary } from '../../components/map';
import { Button } from '../../components/ui';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useDirections } from '../../hooks/map/useDirections';
import { useOpenMapsApp } from '../../hooks/map/useOpenMapsApp';
import { useStyles } from '../../hooks/useStyles';

export default function DirectionsScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isMapAvailable } = useDeviceServices();
  const openMapsApp = useOpenMapsApp();
  const { destination } = route.params;
  const directions = useDirections(destination);

  return (
    <Screen
      title={t('map.directions.title')}
      footer={
        <Button
          icon="directions"
          label={t('map.directions.openMapsApp')}
          onPress={() => openMapsApp(destination)}
        />
      }
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {destination.type === 'find' && <GoneFindNotice findId={destination.id} />}
        {isMapAvailable ? (
          <DirectionsMap destination={destination} directions={directions} style={styles.map} />
        ) : (
          <CompassCard bearingDegrees={directions.bearingDegrees} />
        )}
        <DirectionsSummary destination={destination} directions={directions} />
      </ScrollView>
    </Screen>
  );
}

const createStyles = ({ spacing, radii }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  map: { flexGrow: 1, minHeight: 220, borderRadius: radii.card },
});
