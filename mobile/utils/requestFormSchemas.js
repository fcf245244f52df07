// The domain's schemas, adapted to date fields that hold wall-clock text in the phone's time zone.
import {
  createRequestSchema,
  createReviewSchema,
  proposePickupSchema,
  updateTermsSchema,
} from '@stoopside/domain/schemas/requests';
import { withMessage } from '@stoopside/domain/validationMessages';
import * as z from 'zod';

// A loan is due in the early evening, so its reminder arrives in the evening before.
const RETURN_TIME_OF_DAY = '18:00';

// Date reads 'YYYY-MM-DDTHH:mm' as local time.
const toIsoTime = (wallClockTime) => new Date(wallClockTime).toISOString();
const isFutureTime = (wallClockTime) => new Date(wallClockTime).getTime() > Date.now();

const loanReturnDateSchema = z
  .string()
  .refine(Boolean, withMessage('required'))
  .transform((date) => `${date}T${RETURN_TIME_OF_DAY}`)
  .refine(isFutureTime, withMessage('futureTime'))
  .transform(toIsoTime);

const getReturnDateSchema = (isLoan) =>
  isLoan ? loanReturnDateSchema : z.string().transform(() => null);

export function createRequestFormSchema(isLoan) {
  return createRequestSchema
    .pick({ note: true, terms: true, offeredListingId: true })
    .extend({ returnDueAt: getReturnDateSchema(isLoan) });
}

export function createTermsFormSchema(isLoan) {
  return updateTermsSchema.extend({ returnDueAt: getReturnDateSchema(isLoan) });
}

export const pickupFormSchema = proposePickupSchema.extend({
  times: z
    .array(z.string())
    .transform((times) => times.filter(Boolean))
    .refine((times) => times.length > 0 && times.every(isFutureTime), withMessage('futureTime'))
    .transform((times) => times.map(toIsoTime)),
});

export const thankYouFormSchema = createReviewSchema.pick({ thankYou: true });
