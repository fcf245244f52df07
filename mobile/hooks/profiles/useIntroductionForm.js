import { useNavigation } from '@react-navigation/native';
import { saveIntroductionSchema } from '@stoopside/domain/schemas/vouches';
import { useTranslation } from 'react-i18next';
import {
  useDeleteIntroductionMutation,
  useSaveIntroductionMutation,
} from '../../services/api/vouches';
import { useDraftForm } from '../forms/useDraftForm';
import { useConfirmedMutation } from '../useConfirmedMutation';
import { useMe } from '../useMe';
import { useMutationRunner } from '../useMutationRunner';

export const INTRODUCTION_DRAFT_KEY = 'introduction';

/** Both actions close the screen when they succeed. */
export function useIntroductionForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmMutation = useConfirmedMutation();
  const runMutation = useMutationRunner();
  const me = useMe();
  const { form, discardDraft } = useDraftForm(
    saveIntroductionSchema,
    { introduction: me.introduction ?? '' },
    INTRODUCTION_DRAFT_KEY,
  );
  const [saveIntroduction, { isLoading: isSaving }] = useSaveIntroductionMutation();
  const [deleteIntroduction] = useDeleteIntroductionMutation();

  function closeScreen() {
    discardDraft();
    // The member may have left during a slow request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const submitForm = form.handleSubmit(async (values) => {
    const { error } = await runMutation(saveIntroduction(values), t('vouches.introduction.posted'));
    if (!error) {
      closeScreen();
    }
  });

  async function withdrawIntroduction() {
    const hasSucceeded = await confirmMutation({
      title: t('vouches.introduction.withdrawTitle'),
      message: t('vouches.introduction.withdrawMessage'),
      confirmLabel: t('vouches.introduction.withdraw'),
      isDestructive: true,
      startMutation: deleteIntroduction,
    });
    if (hasSucceeded) {
      closeScreen();
    }
  }

  return { control: form.control, isSaving, submitForm, withdrawIntroduction };
}
