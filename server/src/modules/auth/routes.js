import { sendCodeSchema, verifyCodeSchema } from '@stoopside/domain/schemas/auth';
import * as z from 'zod';
import { NO_CONTENT_RESPONSE } from '../../http/serialization.js';
import { revokeAllTokens, sendEmailCode, signIn, signOut } from './service.js';

export function registerAuthRoutes(app, context) {
  app.post('/auth/email', {
    config: { access: 'public' },
    schema: {
      summary: 'Email a 6-digit sign-in code',
      body: sendCodeSchema,
      response: { 200: z.object({ sent: z.boolean() }) },
    },
    async handler({ body, ip, headers }) {
      await sendEmailCode(context, {
        email: body.email,
        ipAddress: ip,
        languageTag: headers['accept-language'],
        template: 'signInCode',
      });
      return { sent: true };
    },
  });

  app.post('/auth/verify', {
    config: { access: 'public' },
    schema: {
      summary: 'Exchange a sign-in code for a token',
      body: verifyCodeSchema,
      response: { 200: z.object({ token: z.string(), isNew: z.boolean() }) },
    },
    handler: ({ body, headers }) =>
      signIn(context, { ...body, languageTag: headers['accept-language'] }),
  });

  app.delete('/auth/token', {
    config: { access: 'suspended' },
    schema: { summary: 'Sign out on this device', response: NO_CONTENT_RESPONSE },
    async handler({ viewer }, reply) {
      await signOut(context, viewer);
      return reply.code(204).send();
    },
  });

  app.delete('/auth/tokens', {
    config: { access: 'suspended' },
    schema: { summary: 'Sign out on every device', response: NO_CONTENT_RESPONSE },
    async handler({ viewer }, reply) {
      await revokeAllTokens(context, viewer.id);
      return reply.code(204).send();
    },
  });
}
