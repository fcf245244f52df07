import * as z from 'zod';
import { createTextSchema } from './common.js';

export const readNotificationsSchema = z.object({
  path: createTextSchema({ min: 1, max: 200 }).optional(),
});

export const deviceTokenSchema = z.object({
  // APNs and FCM tokens are printable ASCII, about 64 and 160 characters long.
  token: z.string().regex(/^[!-~]{1,1000}$/),
  platform: z.enum(['ios', 'android']),
});
