import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useCornerPicker } from '../../hooks/map/useCornerPicker';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Button, Card, Column, FieldError, FieldLabel, IconButton, Notice, Row, Text } from '../ui';
import CornerLabelInput from './CornerLabelInput';
import CornerMap from './CornerMap';

/**
 * A field for a corner `{ lat, lng, label }`, chosen on the map or by GPS. An empty label is filled in
 * with the street's name. With `shouldLocate` it tries GPS by itself while `value` is null.
 * `hasName={false}` leaves out the label's input.
 */
export default function CornerPicker({
  label,
  hint,
  pinIcon = 'map-marker',
  value,
  onChange,
  error,
  shouldLocate,
  hasName = true,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { isMapAvailable, system } = useDeviceServices();
  const { gpsStatus, locateCorner, moveCorner, changeLabel } = useCornerPicker({
    value,
    onChange,
    shouldLocate,
  });
  const isLocating = gpsStatus === 'locating';
  const showsName = hasName && Boolean(value);
  const isGpsButtonInline = showsName && !isLargeText;
  const gpsButtonProps = {
    icon: 'crosshairs-gps',
    variant: 'secondary',
    label: t('map.useMyLocation'),
    onPress: locateCorner,
  };
  const mapInstruction = value ? t('map.corner.moveHint') : t('map.corner.chooseHint');
  const caption = [isMapAvailable && mapInstruction, hint].filter(Boolean).join(' ');

  return (
    <Column gap="sm">
      {label ? <FieldLabel label={label} /> : null}
      {gpsStatus === 'denied' && (
        <Notice
          icon="map-marker-off-outline"
          title={t('map.locationDenied')}
          message={isMapAvailable ? t('map.corner.deniedWithMap') : t('map.corner.deniedNoMap')}
          onPress={system.openSettings}
        />
      )}
      {gpsStatus === 'approximate' && (
        <Notice icon="crosshairs-question" message={t('map.locationApproximate')} />
      )}
      {gpsStatus === 'unavailable' && (
        <Notice icon="crosshairs-question" message={t('map.locationUnavailable')} />
      )}
      <FieldError message={error} />
      <Card isFlush>
        {isMapAvailable && <CornerMap corner={value} pinIcon={pinIcon} onMove={moveCorner} />}
        <Column gap="sm" style={styles.details}>
          {showsName && (
            <Row>
              <CornerLabelInput value={value.label} onChangeText={changeLabel} />
              {isGpsButtonInline && <IconButton isDisabled={isLocating} {...gpsButtonProps} />}
            </Row>
          )}
          {!isGpsButtonInline && <Button isCompact isLoading={isLocating} {...gpsButtonProps} />}
          {caption ? (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          ) : null}
        </Column>
      </Card>
    </Column>
  );
}

const createStyles = ({ spacing }) => ({ details: { padding: spacing.md } });
