import { useProposePickupMutation } from '../../services/api/requests';
import { pickupFormSchema } from '../../utils/requestFormSchemas';
import { useDraftForm } from '../forms/useDraftForm';

export function usePickupForm({ id, pickup }, onSaved) {
  const [proposePickup, { isLoading, error }] = useProposePickupMutation();
  const { form, discardDraft } = useDraftForm(
    pickupFormSchema,
    { times: [''], spot: pickup?.spot ?? '' },
    `pickup:${id}`,
  );

  const submitPickup = form.handleSubmit(async (values) => {
    const { data } = await proposePickup({ ...values, id });
    if (data) {
      discardDraft();
      onSaved();
    }
  });

  return { control: form.control, submitPickup, isLoading, error };
}
