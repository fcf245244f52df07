import { MAX_PICKUP_SPOT_LENGTH } from '@stoopside/domain/schemas/requests';
import { useTranslation } from 'react-i18next';
import { usePickupForm } from '../../hooks/requests/usePickupForm';
import { useRequestParty } from '../../hooks/requests/useRequestParty';
import { FormTextField } from '../forms';
import { BottomSheet } from '../modals';
import { Text } from '../ui';
import PickupTimesField from './PickupTimesField';
import SubmitFooter from './SubmitFooter';

export default function PickupSheet({ exchangeRequest, onClose }) {
  const { t } = useTranslation();
  const { otherName: name } = useRequestParty(exchangeRequest);
  const { control, submitPickup, isLoading, error } = usePickupForm(exchangeRequest, onClose);

  return (
    <BottomSheet
      isOpen
      title={t('requests.pickup.plan', { context: exchangeRequest.listing?.category })}
      onClose={onClose}
      footer={
        <SubmitFooter
          label={t('requests.pickup.submit')}
          isLoading={isLoading}
          error={error}
          onPress={submitPickup}
        />
      }
    >
      <Text color="textMuted">{t('requests.pickup.intro', { name })}</Text>
      <PickupTimesField control={control} />
      <FormTextField
        control={control}
        name="spot"
        label={t('requests.pickup.spot')}
        placeholder={t('requests.pickup.spotPlaceholder')}
        hint={t('requests.pickup.spotHint', { name })}
        icon="map-marker-outline"
        characterLimit={MAX_PICKUP_SPOT_LENGTH}
        keyboardType="default"
        autoComplete="off"
        autoCapitalize="sentences"
        returnKeyType="done"
      />
    </BottomSheet>
  );
}
