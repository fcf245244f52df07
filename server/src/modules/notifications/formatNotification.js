import { getTranslator } from '../../localization/translator.js';

// Keeps a push well under the 4 KB that APNs and FCM accept.
const MAX_EXCERPT_LENGTH = 140;

function createExcerpt(text) {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

/** Returns the `{ title, body }` that both the push and the in-app list show. */
export function formatNotification({ type, actor, params, messageBody, messageCount }, locale) {
  const t = getTranslator(locale);
  const text = createExcerpt(messageBody ?? params.text ?? '');
  const options = {
    name: actor?.displayName ?? t('notifications.unnamedActor'),
    title: params.title ?? '',
    query: params.query ?? '',
    text,
    // Without a count, i18next skips its lookup of plural keys.
    count: messageCount ?? undefined,
    // Selects the key `body_withText`, for a type that has one.
    context: text ? 'withText' : undefined,
  };
  return {
    title: t(`notifications.${type}.title`, options),
    body: t(`notifications.${type}.body`, options),
  };
}
