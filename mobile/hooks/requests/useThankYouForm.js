import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useCreateReviewMutation } from '../../services/api/requests';
import { thankYouFormSchema } from '../../utils/requestFormSchemas';
import { useDraftForm } from '../forms/useDraftForm';

/** The thank-you is sent together with `wouldAgain`, because each party reviews once. */
export function useThankYouForm({ requestId, wouldAgain, onSaved }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createReview, { isLoading, error }] = useCreateReviewMutation();
  const { form, discardDraft } = useDraftForm(
    thankYouFormSchema,
    { thankYou: '' },
    `thankYou:${requestId}`,
  );
  const { isSubmitted } = useFormState({ control: form.control });
  const answerError = isSubmitted && wouldAgain === null ? t('requests.review.required') : null;

  const submitReview = form.handleSubmit(async ({ thankYou }) => {
    if (wouldAgain === null) {
      return;
    }
    const { data } = await createReview({ requestId, wouldAgain, thankYou });
    if (data) {
      showToast(thankYou ? t('requests.thankYou.sent') : t('requests.review.saved'));
      discardDraft();
      onSaved();
    }
  });

  return { control: form.control, submitReview, answerError, isLoading, error };
}
