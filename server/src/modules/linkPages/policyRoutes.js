import { POLICIES } from '@stoopside/domain/policies';
import { html } from './html.js';
import { getPageTranslator, sendPage } from './layout.js';

function renderSection({ title, text }) {
  return html`
    <section class="card">
      <h2>${title}</h2>
      <p>${text}</p>
    </section>
  `;
}

function createPolicyPage({ title, summary, sections }, illustration, action) {
  return { title, message: summary, illustration, content: [sections.map(renderSection), action] };
}

export function registerPolicyRoutes(app, context) {
  app.get('/rules', {
    config: { access: 'public' },
    schema: { summary: 'Show the community rules as a web page' },
    handler(request, reply) {
      const t = getPageTranslator(request);
      return sendPage(context, reply, t, createPolicyPage(POLICIES[t.lng].rules, 'handshake'));
    },
  });

  app.get('/privacy', {
    config: { access: 'public' },
    schema: { summary: 'Show the privacy policy as a web page' },
    handler(request, reply) {
      const t = getPageTranslator(request);
      const label = t('pages.deletion.title');
      const action = html`<a class="button" href="/delete-account">${label}</a>`;
      return sendPage(context, reply, t, createPolicyPage(POLICIES[t.lng].privacy, 'lock', action));
    },
  });
}
