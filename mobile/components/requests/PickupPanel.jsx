import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';
import ConfirmedPickup from './ConfirmedPickup';
import PickupSheet from './PickupSheet';
import ProposedPickup from './ProposedPickup';

export default function PickupPanel({ exchangeRequest }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pickup } = exchangeRequest;
  const PickupDetails = pickup?.confirmedTime ? ConfirmedPickup : ProposedPickup;
  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      {pickup ? (
        <PickupDetails exchangeRequest={exchangeRequest} onChange={openSheet} />
      ) : (
        <Notice
          icon="calendar-clock-outline"
          title={t('requests.pickup.plan', { context: exchangeRequest.listing?.category })}
          message={t('requests.pickup.planDetail')}
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <PickupSheet exchangeRequest={exchangeRequest} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
