import { getPartyRole, isGiftReceiver } from '@stoopside/domain/exchangeRequests';
import { useFormatters } from '../useFormatters';
import { useMe } from '../useMe';

/** Describes the signed-in member's side of a request. */
export function useRequestParty(exchangeRequest) {
  const me = useMe();
  const { formatFirstName } = useFormatters();
  const role = getPartyRole(exchangeRequest, me.id);
  const otherProfile = role === 'owner' ? exchangeRequest.requester : exchangeRequest.owner;

  return {
    role,
    otherProfile,
    otherName: formatFirstName(otherProfile),
    receivesGift: isGiftReceiver(exchangeRequest, me.id),
  };
}
