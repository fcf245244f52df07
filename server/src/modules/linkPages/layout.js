import { getTranslator } from '../../localization/translator.js';
import { html } from './html.js';

function renderHead({ config }, t, { title, message, imageUrl }) {
  return html`
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>${title} · Stoopside</title>
    <meta name="description" content="${message}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Stoopside" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${message}" />
    <meta property="og:image" content="${imageUrl ?? `${config.publicUrl}/assets/icon.png`}" />
    <meta name="twitter:card" content="${imageUrl ? 'summary_large_image' : 'summary'}" />
    <link rel="icon" href="/assets/icon.png" />
    <link rel="stylesheet" href="/assets/page.css" />
  `;
}

function renderBody({ config }, t, { title, message, illustration, content }) {
  return html`
    <header>
      <p class="brand"><img src="/assets/icon.png" alt="" />Stoopside</p>
      ${illustration && html`<img class="illustration" src="/assets/${illustration}.webp" alt="" />`}
      <h1>${title}</h1>
      <p>${message}</p>
    </header>
    <main>${content}</main>
    <footer>
      <a href="/rules">${t('pages.footer.rules')}</a>
      <a href="/privacy">${t('pages.footer.privacy')}</a>
      <a href="mailto:${config.contactEmail}">${t('pages.footer.contact')}</a>
    </footer>
  `;
}

/** Returns i18next's `t` for the language of the browser that sent `request`. */
export function getPageTranslator(request) {
  return getTranslator(request.headers['accept-language']);
}

/**
 * Sends `page`, which is `{ title, message, content?, illustration?, imageUrl?, statusCode? }`.
 * `content` is an `html` template, `illustration` names a WebP file in assets.js, and `imageUrl` is
 * the picture of the link preview.
 */
export function sendPage(context, reply, t, page) {
  const document = html`<!doctype html>
    <html lang="${t.lng}">
      <head>
        ${renderHead(context, t, page)}
      </head>
      <body>
        ${renderBody(context, t, page)}
      </body>
    </html>`;
  return reply
    .code(page.statusCode ?? 200)
    .type('text/html; charset=utf-8')
    .send(document.text);
}
