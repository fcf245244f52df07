import { describe, expect, it } from 'vitest';
import { renderApiReference } from './apiReference.js';
import { setUpTestServer } from './testing/testServer.js';

const server = setUpTestServer();

describe('docs/api-reference.md', () => {
  it('matches the route schemas; `npm run docs:api` regenerates it', async () => {
    await expect(renderApiReference(server.app.routeList)).toMatchFileSnapshot(
      '../docs/api-reference.md',
    );
  });
});
