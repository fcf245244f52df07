import { idParamsSchema } from '@stoopside/domain/schemas/common';
import {
  postalCodeLookupSchema,
  updateProfileSchema,
  usernameSchema,
} from '@stoopside/domain/schemas/profiles';
import * as z from 'zod';
import { locatePostalCode } from './postalCodes.js';
import { ownProfileSchema, profileSchema } from './schemas.js';
import { getOwnProfile, getProfile, isUsernameAvailable, updateOwnProfile } from './service.js';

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

  app.get('/profiles/:id', {
    config: { access: 'pending' },
    schema: {
      summary: "Get a member's profile and exchange totals",
      params: idParamsSchema,
      response: { 200: profileSchema },
    },
    handler: ({ viewer, params }) => getProfile(context, viewer, params.id),
  });

  app.get('/postal-codes/:postalCode', {
    config: { access: 'pending' },
    schema: {
      summary: 'Get the center of a US postal code',
      params: postalCodeLookupSchema,
      response: { 200: z.object({ postalCode: z.string(), lat: z.number(), lng: z.number() }) },
    },
    handler: ({ params }) => locatePostalCode(params.postalCode),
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
