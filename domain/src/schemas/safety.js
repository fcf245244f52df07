import * as z from 'zod';
import { idSchema, noteSchema, pageQuerySchema } from './common.js';

export const REPORT_TARGET_TYPES = [
  'listing',
  'find',
  'message',
  'event',
  'organization',
  'profile',
];
export const REPORT_REASONS = ['harassment', 'selling', 'spam', 'unsafe', 'privacy', 'other'];

export const blockSchema = z.object({ profileId: idSchema });

export const createReportSchema = z.object({
  id: idSchema.optional(),
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: noteSchema.default(''),
});

export const reportQueueQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'resolved']).default('open'),
});

export const moderationActionSchema = z.object({ note: noteSchema.default('') });
