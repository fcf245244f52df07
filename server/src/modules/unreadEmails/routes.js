import { createTextSchema } from '@stoopside/domain/schemas/common';
import * as z from 'zod';
import { html } from '../linkPages/html.js';
import { getPageTranslator, sendPage } from '../linkPages/layout.js';
import { isUnsubscribeTokenValid, unsubscribeByToken } from './unsubscribeService.js';

const tokenParamsSchema = z.object({ token: createTextSchema({ max: 100 }) });

function createConfirmPage(t) {
  return {
    title: t('pages.unsubscribe.confirm.title'),
    message: t('pages.unsubscribe.confirm.message'),
    illustration: 'envelope',
    content: html`<form method="post">
      <button class="button">${t('pages.unsubscribe.confirm.action')}</button>
    </form>`,
  };
}

function createDonePage(t) {
  return {
    title: t('pages.unsubscribe.done.title'),
    message: t('pages.unsubscribe.done.message'),
    illustration: 'check',
  };
}

function createInvalidLinkPage(t) {
  return {
    title: t('pages.unsubscribe.invalid.title'),
    message: t('pages.unsubscribe.invalid.message'),
    illustration: 'magnifier',
    statusCode: 404,
  };
}

async function registerUnsubscribePages(app, { context }) {
  // A browser and a mail client both post a form, whose fields are not needed.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, async () => null);

  // Mail scanners open every link, so a GET must change nothing.
  app.get('/unsubscribe/:token', {
    config: { access: 'public' },
    schema: { summary: 'Show the page that turns unread emails off', params: tokenParamsSchema },
    async handler(request, reply) {
      const t = getPageTranslator(request);
      const isValid = await isUnsubscribeTokenValid(context, request.params.token);
      return sendPage(context, reply, t, isValid ? createConfirmPage(t) : createInvalidLinkPage(t));
    },
  });

  app.post('/unsubscribe/:token', {
    config: { access: 'public' },
    schema: { summary: 'Turn unread emails off', params: tokenParamsSchema },
    async handler(request, reply) {
      const t = getPageTranslator(request);
      const isValid = await unsubscribeByToken(context, request.params.token);
      return sendPage(context, reply, t, isValid ? createDonePage(t) : createInvalidLinkPage(t));
    },
  });
}

export function registerUnreadEmailRoutes(app, context) {
  app.register(registerUnsubscribePages, { context });
}
