import en from './policies/en.json' with { type: 'json' };
import es from './policies/es.json' with { type: 'json' };

/**
 * The community rules and the privacy policy by locale, which the app and the web pages both show.
 * Each is `{ title, summary, sections: [{ icon, title, text }] }`.
 */
export const POLICIES = { en, es };
