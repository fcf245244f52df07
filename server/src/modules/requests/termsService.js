import { isGiftExchange } from '@stoopside/domain/exchangeRequests';
import { runInTransaction } from '../../db/transaction.js';
import { publishRequestEvent } from './events.js';
import { assertActionAllowed, consumeRequestLimit, parseReturnDueAt } from './guards.js';
import { lockExchangeRequest } from './locks.js';
import * as queries from './queries.js';
import { getExchangeRequest } from './service.js';

/** An omitted `input.returnDueAt` keeps the stored one. Unchanged terms have no effect. */
export function updateRequestTerms(context, viewer, requestId, input) {
  return runInTransaction(context, async (transaction) => {
    const { exchangeRequest, listing } = await lockExchangeRequest(transaction, viewer, requestId);
    assertActionAllowed(exchangeRequest, viewer, 'editTerms');

    const returnDueAt = input.returnDueAt ?? exchangeRequest.returnDueAt;
    const updatedRequest = await queries.updateTerms(transaction.db, requestId, {
      terms: input.terms,
      returnDueAt: parseReturnDueAt(listing, returnDueAt, context.clock.now()),
      isGift: isGiftExchange(listing, { ...exchangeRequest, terms: input.terms }),
    });
    if (updatedRequest) {
      await consumeRequestLimit(transaction, viewer, updatedRequest);
      await publishRequestEvent(transaction, updatedRequest, {
        kind: 'request_terms_changed',
        actorId: viewer.id,
        text: input.terms,
      });
    }
    return getExchangeRequest(transaction, viewer, requestId);
  });
}
