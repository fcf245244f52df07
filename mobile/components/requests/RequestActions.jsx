import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestActions } from '../../hooks/requests/useRequestActions';
import { useNow } from '../../hooks/useNow';
import { getAcceptanceBlocker } from '../../utils/requestState';
import { Row } from '../ui';
import CardButton from './CardButton';
import TermsSheet from './TermsSheet';

/** The two actions that the transition rules give this member on an open request. */
export default function RequestActions({ exchangeRequest }) {
  const { t } = useTranslation();
  const { isAllowed, ...actions } = useRequestActions(exchangeRequest);
  const now = useNow();
  const [isEditingTerms, setIsEditingTerms] = useState(false);

  return (
    <Row gap="md" stacksOnLargeText>
      {isAllowed('decline') && (
        <CardButton
          label={t('requests.actions.decline')}
          isLoading={actions.isDeclining}
          onPress={actions.declineRequest}
        />
      )}
      {isAllowed('accept') && (
        <CardButton
          label={t('requests.actions.accept')}
          variant="primary"
          isDisabled={getAcceptanceBlocker(exchangeRequest, now) !== null}
          isLoading={actions.isAccepting}
          onPress={actions.acceptRequest}
        />
      )}
      {isAllowed('cancel') && (
        <CardButton
          label={t('requests.actions.cancel')}
          isLoading={actions.isCancelling}
          onPress={actions.cancelRequest}
        />
      )}
      {isAllowed('editTerms') && (
        <CardButton
          label={t('requests.actions.editTerms')}
          onPress={() => setIsEditingTerms(true)}
        />
      )}
      {/* First in the row, so that a double tap on Accept cannot land on it: done is final. */}
      {isAllowed('complete') && (
        <CardButton
          label={
            exchangeRequest.returnDueAt
              ? t('requests.actions.returned')
              : t('requests.actions.complete')
          }
          variant="primary"
          isLoading={actions.isCompleting}
          onPress={actions.completeExchange}
        />
      )}
      {isAllowed('callOff') && (
        <CardButton
          label={t('requests.actions.callOff')}
          isLoading={actions.isCancelling}
          onPress={actions.callOffExchange}
        />
      )}
      {isEditingTerms && (
        <TermsSheet exchangeRequest={exchangeRequest} onClose={() => setIsEditingTerms(false)} />
      )}
    </Row>
  );
}
