import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';
import { ownProfileSchema } from '../profiles/schemas.js';

/** Each section is an array of rows. The queries in exportQueries.js name the columns that leave. */
export const accountExportSchema = z
  .object({ exportedAt: timestampSchema, profile: ownProfileSchema })
  .catchall(z.array(z.unknown()));
