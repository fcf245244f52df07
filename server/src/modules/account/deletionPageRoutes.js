import formBody from '@fastify/formbody';
import { sendCodeSchema, verifyCodeSchema } from '@stoopside/domain/schemas/auth';
import { createErrorResponse } from '../../http/errorResponse.js';
import { sendEmailCode } from '../auth/service.js';
import { getPageTranslator, sendPage } from '../linkPages/layout.js';
import {
  createCodePage,
  createDeletedPage,
  createEmailPage,
  createUnknownAccountPage,
} from './deletionPages.js';
import { deleteAccountByEmailCode } from './deletionService.js';

/** Returns an error handler that shows the form of `createPage` again, with the error beside its field. */
function createFormErrorHandler(context, createPage) {
  return (error, request, reply) => {
    const t = getPageTranslator(request);
    const { statusCode, body } = createErrorResponse(error, {
      languageTag: t.lng,
      logger: request.log,
    });
    const email = typeof request.body?.email === 'string' ? request.body.email : '';
    const errorMessage = body.fields ? Object.values(body.fields)[0] : body.error;
    return sendPage(context, reply, t, { ...createPage(t, { email, errorMessage }), statusCode });
  };
}

/** A Fastify plugin, so that only these routes accept form bodies. */
export async function registerDeletionPageRoutes(app, { context }) {
  await app.register(formBody);

  app.get('/delete-account', {
    config: { access: 'public' },
    schema: { summary: 'Show the web form that deletes an account' },
    handler(request, reply) {
      const t = getPageTranslator(request);
      return sendPage(context, reply, t, createEmailPage(t));
    },
  });

  app.post('/delete-account', {
    config: { access: 'public' },
    schema: { summary: 'Email a deletion code and show its web form', body: sendCodeSchema },
    errorHandler: createFormErrorHandler(context, createEmailPage),
    async handler(request, reply) {
      const t = getPageTranslator(request);
      await sendEmailCode(context, {
        email: request.body.email,
        ipAddress: request.ip,
        languageTag: t.lng,
        template: 'deletionCode',
      });
      return sendPage(context, reply, t, createCodePage(t, request.body));
    },
  });

  app.post('/delete-account/confirm', {
    config: { access: 'public' },
    schema: { summary: 'Delete an account by its emailed code', body: verifyCodeSchema },
    errorHandler: createFormErrorHandler(context, createCodePage),
    async handler(request, reply) {
      const t = getPageTranslator(request);
      const isDeleted = await deleteAccountByEmailCode(context, request.body);
      const page = isDeleted ? createDeletedPage(t) : createUnknownAccountPage(t, request.body);
      return sendPage(context, reply, t, page);
    },
  });
}
