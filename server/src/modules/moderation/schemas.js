import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';
import { profileSummarySchema } from '../profiles/schemas.js';
import { reportSchema } from '../reports/schemas.js';

export const auditLogEntrySchema = z.object({
  id: z.string(),
  type: z.string(),
  note: z.string(),
  moderator: profileSummarySchema,
  reportId: z.string(),
  targetType: z.string(),
  targetTitle: z.string(),
  author: profileSummarySchema.nullable(),
  createdAt: timestampSchema,
});

export const queuedReportSchema = reportSchema.extend({
  snapshot: z.object({ title: z.string(), text: z.string(), photoUrls: z.array(z.string()) }),
  reporter: profileSummarySchema,
  author: profileSummarySchema.nullable(),
  resolvedAt: timestampSchema.nullable(),
  lastActionType: z.string().nullable(),
});

const vouchChainEntrySchema = z.object({
  profile: profileSummarySchema,
  joinedAt: timestampSchema,
  isSuspended: z.boolean(),
  reportCount: z.int(),
});

export const reportDetailSchema = queuedReportSchema.extend({
  vouchChain: z.array(vouchChainEntrySchema),
  actions: z.array(auditLogEntrySchema),
  availableActions: z.array(z.string()),
});
