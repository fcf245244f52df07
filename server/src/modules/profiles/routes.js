import { updateProfileSchema, usernameSchema } from '@stoopside/domain/schemas/profiles';
import * as z from 'zod';
import { ownProfileSchema } from './schemas.js';
import { getOwnProfile, isUsernameAvailable, updateOwnProfile } from './service.js';

export function registerProfileRoutes(app, context) {
  app.get('/me', {
    config: { access: 'suspended' },
    schema: { summary: 'Get your own profile', response: { 200: ownProfileSchema } },
    handler: ({ viewer }) => getOwnProfile(context, viewer),
  });

  app.patch('/me', {
    config: { access: 'pending' },
    schema: {
      summary: 'Update your own profile and settings',
      body: updateProfileSchema,
      response: { 200: ownProfileSchema },
    },
    handler: ({ viewer, body }) => updateOwnProfile(context, viewer, body),
  });

  app.get('/usernames/:name', {
    config: { access: 'public' },
    schema: {
      summary: 'Check whether a username is free',
      params: z.object({ name: usernameSchema }),
      response: { 200: z.object({ available: z.boolean() }) },
    },
    handler: async ({ params }) => ({ available: await isUsernameAvailable(context, params.name) }),
  });
}
