import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useConfirm } from '../../context/ConfirmContext';
import { markHintSeen } from '../../store/accountSlice';
import { deleteDraft } from '../../store/draftsSlice';
import { formatWelcomeMessage } from '../../utils/formatWelcomeMessage';
import { playSuccessHaptic } from '../../utils/haptics';
import { useMe } from '../useMe';
import { INTRODUCTION_DRAFT_KEY } from './useIntroductionForm';

export const ONBOARDING_HINT = 'onboarding';
const VOUCH_WAIT_HINT = 'vouchWait';

function selectHasJustOnboarded({ account: { seenHints } }) {
  return seenHints.includes(ONBOARDING_HINT) && !seenHints.includes(VOUCH_WAIT_HINT);
}

/** Opens VouchWait once after onboarding, and celebrates the vouch on whichever screen is open. */
export function useVouchPrompts() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const me = useMe();
  const isPending = me.status === 'pending';
  const wasPending = useRef(isPending);
  const hasJustOnboarded = useSelector(selectHasJustOnboarded);

  useEffect(() => {
    if (isPending && hasJustOnboarded) {
      dispatch(markHintSeen(VOUCH_WAIT_HINT));
      navigation.navigate('VouchWait');
    }
  }, [dispatch, navigation, isPending, hasJustOnboarded]);

  const handleActivation = useEffectEvent(() => {
    dispatch(deleteDraft(INTRODUCTION_DRAFT_KEY));
    playSuccessHaptic();
    // VouchWait shows its own celebration.
    if (navigation.getState().routes.at(-1).name !== 'VouchWait') {
      confirmAction({
        isCelebration: true,
        title: t('vouches.unlocked.title'),
        message: formatWelcomeMessage(t, me.voucher),
        confirmLabel: t('vouches.unlocked.start'),
        cancelLabel: null,
      });
    }
  });
  useEffect(() => {
    if (wasPending.current && !isPending) {
      handleActivation();
    }
    wasPending.current = isPending;
  }, [isPending]);
}
