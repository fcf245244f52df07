import { useTranslation } from 'react-i18next';
import { usePickup } from '../../hooks/requests/usePickup';
import { useRequestParty } from '../../hooks/requests/useRequestParty';
import { useNow } from '../../hooks/useNow';
import { Button } from '../ui';
import CardPanel from './CardPanel';
import DetailRow from './DetailRow';

export default function ProposedPickup({ exchangeRequest, onChange }) {
  const { t } = useTranslation();
  const { otherProfile, otherName: name } = useRequestParty(exchangeRequest);
  const { formatPickupTime, confirmTime, confirmingTime } = usePickup(exchangeRequest);
  const now = useNow();
  const { proposerId, times, spot } = exchangeRequest.pickup;
  const isOwnProposal = proposerId !== otherProfile.id;

  return (
    <CardPanel
      icon="calendar-clock-outline"
      title={isOwnProposal ? t('requests.pickup.waiting', { name }) : t('requests.pickup.choose')}
    >
      <DetailRow icon="map-marker-outline" label={t('requests.pickup.spot')} value={spot} />
      {isOwnProposal ? (
        <DetailRow
          icon="clock-outline"
          label={t('requests.pickup.when')}
          value={times.map(formatPickupTime).join('\n')}
        />
      ) : (
        times.map((time) => (
          <Button
            key={time}
            label={formatPickupTime(time)}
            accessibilityHint={t('requests.pickup.choose')}
            variant="secondary"
            isCompact
            isDisabled={new Date(time) <= now}
            isLoading={time === confirmingTime}
            onPress={() => confirmTime(time)}
          />
        ))
      )}
      <Button
        label={t('requests.pickup.proposeOther')}
        variant="text"
        isCompact
        onPress={onChange}
      />
    </CardPanel>
  );
}
