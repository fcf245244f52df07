import { onboardingFormSchema } from '@stoopside/domain/schemas/profiles';
import { useDispatch } from 'react-redux';
import { markHintSeen } from '../../store/accountSlice';
import { deleteDraft } from '../../store/draftsSlice';
import { getProfileFormValues } from '../../utils/profileFormValues';
import { useDraftForm } from '../forms/useDraftForm';
import { useMe } from '../useMe';
import { useProfileSave } from './useProfileSave';
import { ONBOARDING_HINT } from './useVouchPrompts';

const DRAFT_KEY = 'onboarding';

/**
 * A successful submit changes GET /me, which moves the session on to the member screens.
 * `onRulesRequired` is called when only the acceptance of the rules is missing.
 */
export function useOnboardingForm({ onRulesRequired }) {
  const dispatch = useDispatch();
  const me = useMe();
  const defaultValues = { ...getProfileFormValues(me), acceptsRules: me.acceptsRules };
  const { form } = useDraftForm(onboardingFormSchema, defaultValues, DRAFT_KEY);
  const { saveProfile, reportInvalidFields } = useProfileSave(form);

  async function completeOnboarding(changes) {
    dispatch(markHintSeen(ONBOARDING_HINT));
    if (await saveProfile(changes)) {
      dispatch(deleteDraft(DRAFT_KEY));
    }
  }

  function handleInvalid({ acceptsRules, ...otherErrors }) {
    if (Object.keys(otherErrors).length === 0) {
      onRulesRequired();
    } else {
      reportInvalidFields(otherErrors);
    }
  }

  return {
    control: form.control,
    submitForm: form.handleSubmit(completeOnboarding, handleInvalid),
  };
}
