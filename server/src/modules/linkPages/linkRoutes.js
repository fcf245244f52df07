import { coordinatesQuerySchema, idParamsSchema } from '@stoopside/domain/schemas/common';
import { vouchTokenParamsSchema } from '@stoopside/domain/schemas/vouches';
import { html } from './html.js';
import { getPageTranslator, sendPage } from './layout.js';
import {
  createGonePage,
  createMessagePage,
  getEventPage,
  getFindPage,
  getListingPage,
  getOrganizationPage,
  getVouchPage,
} from './service.js';

const LINK_PREFIX = '/l/';
const APP_URL_PREFIX = 'stoopside://';

function renderLinkContent(t, { imageUrl }, appUrl) {
  return html`
    ${imageUrl && html`<img class="photo" src="${imageUrl}" alt="" />`}
    <a class="button" href="${appUrl}">${t('pages.links.open')}</a>
    <section class="card">
      <h2>${t('pages.links.about.title')}</h2>
      <p>${t('pages.links.about.message')}</p>
    </section>
  `;
}

/** A phone with the app opens these URLs in it. The pages are for browsers and link previews. */
export function registerLinkRoutes(app, context) {
  function addLinkRoute(path, getPage, schema) {
    app.get(LINK_PREFIX + path, {
      config: { access: 'public' },
      schema,
      // A truncated link gets the gone page instead of a JSON error.
      attachValidation: true,
      async handler(request, reply) {
        const t = getPageTranslator(request);
        const page = request.validationError
          ? createGonePage(t)
          : await getPage(context, t, request.params);
        const appUrl = APP_URL_PREFIX + request.url.slice(LINK_PREFIX.length);
        return sendPage(context, reply, t, {
          ...page,
          illustration: !page.imageUrl && page.illustration,
          content: renderLinkContent(t, page, appUrl),
        });
      },
    });
  }

  addLinkRoute('listings/:id', getListingPage, {
    summary: "Show a listing's link page",
    params: idParamsSchema,
  });
  addLinkRoute('finds/:id', getFindPage, {
    summary: "Show a find's link page",
    params: idParamsSchema,
  });
  addLinkRoute('events/:id', getEventPage, {
    summary: "Show an event's link page",
    params: idParamsSchema,
  });
  addLinkRoute('organizations/:id', getOrganizationPage, {
    summary: "Show an organization's link page",
    params: idParamsSchema,
  });
  addLinkRoute('vouch/:token', getVouchPage, {
    summary: "Show a vouch link's page",
    params: vouchTokenParamsSchema,
  });
  addLinkRoute('corner', (_, t) => createMessagePage(t, 'corner', 'map'), {
    summary: "Show a corner's link page",
    querystring: coordinatesQuerySchema,
  });
  addLinkRoute('*', (_, t) => createMessagePage(t, 'other', 'houses'), {
    summary: 'Show the link page of any other screen',
  });
}
