import { html } from '../linkPages/html.js';

function renderError(message) {
  return message && html`<p class="error" role="alert">${message}</p>`;
}

function renderEffect(t) {
  return html`
    <section class="card">
      <h2>${t('pages.deletion.effectTitle')}</h2>
      <p>${t('pages.deletion.effect')}</p>
    </section>
  `;
}

export function createEmailPage(t, { email, errorMessage } = {}) {
  return {
    title: t('pages.deletion.title'),
    message: t('pages.deletion.message'),
    illustration: 'wave',
    content: html`
      <form method="post" action="/delete-account">
        <label for="email">${t('pages.deletion.emailLabel')}</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          value="${email}"
          required
        />
        ${renderError(errorMessage)}
        <button class="button">${t('pages.deletion.sendCode')}</button>
      </form>
      ${renderEffect(t)}
    `,
  };
}

export function createCodePage(t, { email, errorMessage }) {
  return {
    title: t('pages.deletion.codeTitle'),
    message: t('pages.deletion.codeMessage', { email }),
    illustration: 'envelope',
    content: html`
      <form method="post" action="/delete-account/confirm">
        <input name="email" type="hidden" value="${email}" />
        <label for="code">${t('pages.deletion.codeLabel')}</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
        ${renderError(errorMessage)}
        <button class="button danger">${t('pages.deletion.confirm')}</button>
        <a class="button plain" href="/delete-account">${t('pages.deletion.restart')}</a>
      </form>
      ${renderEffect(t)}
    `,
  };
}

export function createDeletedPage(t) {
  return {
    title: t('pages.deletion.doneTitle'),
    message: t('pages.deletion.doneMessage'),
    illustration: 'check',
  };
}

export function createUnknownAccountPage(t, { email }) {
  return {
    title: t('pages.deletion.unknownTitle'),
    message: t('pages.deletion.unknownMessage', { email }),
    illustration: 'magnifier',
    content: html`<a class="button" href="/delete-account">${t('pages.deletion.tryAnother')}</a>`,
  };
}
