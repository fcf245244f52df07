import { LOCALES } from '@stoopside/domain/locales';
import { NOTIFICATION_CATEGORY_BY_TYPE } from '@stoopside/domain/notificationTypes';
import { describe, expect, it } from 'vitest';
import { formatNotification } from './formatNotification.js';

const formatMessage = (messageBody) =>
  formatNotification({ type: 'message', params: {}, messageBody, messageCount: 1 }, 'en');

describe('formatNotification', () => {
  it.each(LOCALES)('resolves every placeholder of every type in %s', (locale) => {
    const params = { title: 'Oak chair', query: 'chair', text: 'Thanks' };

    const texts = Object.keys(NOTIFICATION_CATEGORY_BY_TYPE).flatMap((type) =>
      Object.values(formatNotification({ type, params, messageCount: 1 }, locale)),
    );

    expect(texts.filter((text) => text === '' || text.includes('{{'))).toEqual([]);
  });

  it('truncates a message to 140 code points', () => {
    expect(formatMessage('🪑'.repeat(141)).body).toBe(`${'🪑'.repeat(140)}…`);
  });

  it("does not fill a placeholder in a listing's title", () => {
    const params = { title: '{{text}}', text: 'Thanks' };

    const { body } = formatNotification({ type: 'request_created', params }, 'en');

    expect(body).toBe('{{text}}: “Thanks”');
  });

  it('describes a photo without text', () => {
    expect(formatMessage('').body).toBe('Sent a photo');
  });

  it('does not interpret translation syntax in a message', () => {
    expect(formatMessage('{{name}} $t(unknown) $&').body).toBe('{{name}} $t(unknown) $&');
  });
});
