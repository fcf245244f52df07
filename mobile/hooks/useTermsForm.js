import { lightFormat } from 'date-fns/lightFormat';
import { useUpdateTermsMutation } from '../services/api/requests';
import { createTermsFormSchema } from '../utils/requestFormSchemas';
import { useDraftForm } from './useDraftForm';

export function useTermsForm({ id, listing, terms, returnDueAt }, onSaved) {
  const [updateTerms, { isLoading, error }] = useUpdateTermsMutation();
  const { form, discardDraft } = useDraftForm(
    createTermsFormSchema(listing?.isLoan),
    { terms, returnDueAt: returnDueAt ? lightFormat(returnDueAt, 'yyyy-MM-dd') : '' },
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
