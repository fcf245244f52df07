import { REPORT_REASONS, REPORT_TARGET_TYPES } from '@stoopside/domain/schemas/safety';
import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';

/** What the reporter receives. It omits the author, because a find's poster is private. */
export const reportSchema = z.object({
  id: z.string(),
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  createdAt: timestampSchema,
});
