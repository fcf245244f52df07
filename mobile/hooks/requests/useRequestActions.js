import { isActionAllowed } from '@stoopside/domain/exchangeRequests';
import { useTranslation } from 'react-i18next';
import {
  useAcceptRequestMutation,
  useCancelRequestMutation,
  useCompleteRequestMutation,
  useDeclineRequestMutation,
} from '../../services/api/requests';
import { playSuccessHaptic } from '../../utils/haptics';
import { useConfirmedMutation } from '../useConfirmedMutation';
import { useMe } from '../useMe';
import { useMutationRunner } from '../useMutationRunner';
import { useRequestParty } from './useRequestParty';

/** The status changes of one request. Each that ends it without an exchange confirms first. */
export function useRequestActions(exchangeRequest) {
  const { id, termsVersion } = exchangeRequest;
  const { t } = useTranslation();
  const me = useMe();
  const { otherName } = useRequestParty(exchangeRequest);
  const confirmMutation = useConfirmedMutation();
  const runMutation = useMutationRunner();
  const [acceptRequest, { isLoading: isAccepting }] = useAcceptRequestMutation();
  const [declineRequest, { isLoading: isDeclining }] = useDeclineRequestMutation();
  const [cancelRequest, { isLoading: isCancelling }] = useCancelRequestMutation();
  const [completeRequest, { isLoading: isCompleting }] = useCompleteRequestMutation();

  async function runWithHaptic(pendingMutation) {
    const { error } = await runMutation(pendingMutation);
    if (!error) {
      playSuccessHaptic();
    }
  }

  function runAfterConfirmation(action, sendAction) {
    return confirmMutation({
      title: t(`requests.confirm.${action}.title`),
      message: t(`requests.confirm.${action}.message`, { name: otherName }),
      confirmLabel: t(`requests.confirm.${action}.confirm`),
      cancelLabel: t('common.goBack'),
      isDestructive: true,
      startMutation: () => sendAction({ id }),
    });
  }

  return {
    isAllowed: (action) => isActionAllowed(exchangeRequest, me.id, action),
    acceptRequest: () => runWithHaptic(acceptRequest({ id, termsVersion })),
    completeExchange: () => runWithHaptic(completeRequest({ id })),
    declineRequest: () => runAfterConfirmation('decline', declineRequest),
    cancelRequest: () => runAfterConfirmation('cancel', cancelRequest),
    callOffExchange: () => runAfterConfirmation('callOff', cancelRequest),
    isAccepting,
    isDeclining,
    isCancelling,
    isCompleting,
  };
}
