import { useNavigation } from '@react-navigation/native';
import { saveIntroductionSchema } from '@stoopside/domain/schemas/vouches';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';
import {
  useDeleteIntroductionMutation,
  useSaveIntroductionMutation,
} from '../services/api/vouches';
import { useDraftForm } from './useDraftForm';
import { useMe } from './useMe';
import { useMutationRunner } from './useMutationRunner';

export const INTRODUCTION_DRAFT_KEY = 'introduction';

/** Both actions close the screen when they succeed. */
export function useIntroductionForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const runMutation = useMutationRunner();
  const me = useMe();
  const { form, discardDraft } = useDraftForm(
    saveIntroductionSchema,
    { introduction: me.introduction ?? '' },
    INTRODUCTION_DRAFT_KEY,
  );
  const [saveIntroduction, { isLoading: isSaving }] = useSaveIntroductionMutation();
  const [deleteIntroduction] = useDeleteIntroductionMutation();

  function closeOnSuccess({ error }) {
    if (!error) {
      discardDraft();
      navigation.goBack();
    }
  }

  const submitForm = form.handleSubmit(async (values) => {
    closeOnSuccess(await runMutation(saveIntroduction(values), t('vouches.introduction.posted')));
  });

  async function withdrawIntroduction() {
    const isConfirmed = await confirmAction({
      title: t('vouches.introduction.withdrawTitle'),
      message: t('vouches.introduction.withdrawMessage'),
      confirmLabel: t('vouches.introduction.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) {
      closeOnSuccess(await runMutation(deleteIntroduction()));
    }
  }

  return { control: form.control, isSaving, submitForm, withdrawIntroduction };
}
