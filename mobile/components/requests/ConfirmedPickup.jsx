import { useTranslation } from 'react-i18next';
import { usePickup } from '../../hooks/requests/usePickup';
import { Button, Row } from '../ui';
import CardPanel from './CardPanel';
import DetailRow from './DetailRow';

export default function ConfirmedPickup({ exchangeRequest, onChange }) {
  const { t } = useTranslation();
  const { formatPickupTime, addPickupToCalendar } = usePickup(exchangeRequest);
  const { confirmedTime, spot } = exchangeRequest.pickup;

  return (
    <CardPanel icon="calendar-check-outline" title={t('requests.pickup.confirmed')}>
      <DetailRow
        icon="clock-outline"
        label={t('requests.pickup.when')}
        value={formatPickupTime(confirmedTime)}
      />
      <DetailRow icon="map-marker-outline" label={t('requests.pickup.spot')} value={spot} />
      <Row stacksOnLargeText>
        <Button
          label={t('events.calendar.add')}
          icon="calendar-plus"
          variant="surface"
          isCompact
          fills
          onPress={addPickupToCalendar}
        />
        <Button label={t('requests.pickup.change')} variant="text" isCompact onPress={onChange} />
      </Row>
    </CardPanel>
  );
}
