import * as z from 'zod';
import { createTextSchema, idSchema } from './common.js';

export const MAX_VOUCHES_PER_WINDOW = 5;
export const VOUCH_WINDOW_DAYS = 30;
export const MAX_INTRODUCTION_LENGTH = 280;
const MIN_INTRODUCTION_LENGTH = 10;

export const vouchTokenParamsSchema = z.object({ token: createTextSchema({ min: 1, max: 100 }) });

export const createVouchSchema = vouchTokenParamsSchema.extend({ id: idSchema.optional() });

export const saveIntroductionSchema = z.object({
  introduction: createTextSchema({ min: MIN_INTRODUCTION_LENGTH, max: MAX_INTRODUCTION_LENGTH }),
});
