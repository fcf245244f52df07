import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('the static pages', () => {
  it.each(['/privacy', '/rules'])("%s links to the operator's contact address", async (path) => {
    const { body } = await server.visitorApi.get(path);

    expect(body).toContain('mailto:hello@example.org');
  });

  it.each(['page.css', 'icon.png', 'bold.ttf', 'gift.webp'])(
    '/assets/%s returns 200',
    async (fileName) => {
      const { status } = await server.visitorApi.get(`/assets/${fileName}`);

      expect(status).toBe(200);
    },
  );
});
