import { getWallClockDate } from '@stoopside/domain/wallClock';
import { useUpdateTermsMutation } from '../../services/api/requests';
import { createTermsFormSchema } from '../../utils/requestFormSchemas';
import { getDeviceWallClock } from '../../utils/timeZones';
import { useDraftForm } from '../forms/useDraftForm';

export function useTermsForm({ id, listing, terms, returnDueAt }, onSaved) {
  const [updateTerms, { isLoading, error }] = useUpdateTermsMutation();
  const { form, discardDraft } = useDraftForm(
    createTermsFormSchema(listing?.isLoan),
    { terms, returnDueAt: returnDueAt ? getWallClockDate(getDeviceWallClock(returnDueAt)) : '' },
    `terms:${id}`,
  );

  const submitTerms = form.handleSubmit(async (values) => {
    const { data } = await updateTerms({ ...values, id });
    if (data) {
      discardDraft();
      onSaved();
    }
  });

  return { control: form.control, submitTerms, isLoading, error };
}
