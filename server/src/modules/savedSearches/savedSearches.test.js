import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createSavedSearch } from '@stoopside/dev/testing/factories/search';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function listSavedQueries(member) {
  const { body } = await member.api.get('/saved-searches');
  return body.items.map(({ query }) => query);
}

function postDistinctSearches(member, count) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      member.api.post('/saved-searches', { query: `lamp ${index}` }),
    ),
  );
}

describe('POST /saved-searches', () => {
  it('stores one search for a double tap', async () => {
    const member = await createActiveProfile(server);

    await Promise.all([createSavedSearch(member, 'crib'), createSavedSearch(member, 'crib')]);

    expect(await listSavedQueries(member)).toEqual(['crib']);
  });

  it('returns the stored search for the same query in another case', async () => {
    const member = await createActiveProfile(server);
    const savedSearch = await createSavedSearch(member, 'crib');

    expect(await createSavedSearch(member, 'Crib')).toEqual(savedSearch);
  });

  it('names the limit for an 11th search', async () => {
    const member = await createActiveProfile(server);
    await postDistinctSearches(member, 10);

    const response = await member.api.post('/saved-searches', { query: 'crib' });

    expect(response).toMatchObject({ status: 409, body: { code: 'saved_search_limit', max: 10 } });
  });

  it('stores 10 of 15 concurrent searches', async () => {
    const member = await createActiveProfile(server);

    await postDistinctSearches(member, 15);

    expect(await listSavedQueries(member)).toHaveLength(10);
  });

  it('refuses a query without a word', async () => {
    const member = await createActiveProfile(server);

    const { body } = await member.api.post('/saved-searches', { query: '?!' });

    expect(body.code).toBe('saved_search_needs_word');
  });

  it("refuses the id of another member's search", async () => {
    const { id } = await createSavedSearch(await createActiveProfile(server), 'crib');
    const member = await createActiveProfile(server);

    const { body } = await member.api.post('/saved-searches', { id, query: 'lamp' });

    expect(body.code).toBe('id_conflict');
  });
});

describe('GET /saved-searches', () => {
  it("omits another member's search", async () => {
    await createSavedSearch(await createActiveProfile(server), 'crib');

    expect(await listSavedQueries(await createActiveProfile(server))).toEqual([]);
  });
});

describe('DELETE /saved-searches/:id', () => {
  it("deletes the viewer's search", async () => {
    const member = await createActiveProfile(server);
    const { id } = await createSavedSearch(member, 'crib');

    await member.api.delete(`/saved-searches/${id}`);

    expect(await listSavedQueries(member)).toEqual([]);
  });

  it("keeps another member's search", async () => {
    const member = await createActiveProfile(server);
    const { id } = await createSavedSearch(member, 'crib');
    const otherMember = await createActiveProfile(server);

    await otherMember.api.delete(`/saved-searches/${id}`);

    expect(await listSavedQueries(member)).toEqual(['crib']);
  });
});
