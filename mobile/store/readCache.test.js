import { createReadCache } from './readCache';

const createQuery = (fields) => ({
  endpointName: 'getListing',
  status: 'fulfilled',
  fulfilledTimeStamp: 1,
  data: { id: 'a' },
  ...fields,
});

function createQueries(count, fields) {
  const entries = Array.from({ length: count }, (_, index) => [
    `query${index}`,
    createQuery({ fulfilledTimeStamp: 100 + index, ...fields }),
  ]);
  return Object.fromEntries(entries);
}

describe('createReadCache', () => {
  it("drops an endpoint's oldest entry past 10", () => {
    expect(createReadCache({ queries: createQueries(11) }).queries).not.toHaveProperty('query0');
  });

  it('keeps only the first page of a paged list', () => {
    const feed = createQuery({
      data: { pages: ['first', 'second'], pageParams: [null, 'cursor'] },
    });

    expect(createReadCache({ queries: { feed } }).queries.feed.data).toEqual({
      pages: ['first'],
      pageParams: [null],
    });
  });

  it('keeps the data of an entry whose refetch failed', () => {
    const listing = createQuery({ status: 'rejected', error: { status: 0 } });

    expect(createReadCache({ queries: { listing } }).queries.listing).toMatchObject({
      status: 'fulfilled',
      data: { id: 'a' },
    });
  });

  it('drops an entry that the server reported as gone', () => {
    const listing = createQuery({ status: 'rejected', error: { status: 404 } });

    expect(createReadCache({ queries: { listing } }).queries).toEqual({});
  });

  it('stays within the size that Android can read back', () => {
    const cache = createReadCache({
      queries: createQueries(10, { data: { text: '語'.repeat(100_000) } }),
    });

    expect(new TextEncoder().encode(JSON.stringify(cache)).length).toBeLessThan(2_000_000);
  });

  it("keeps an old entry of one endpoint ahead of another endpoint's many newer ones", () => {
    const data = { text: 'a'.repeat(100_000) };
    const queries = {
      me: createQuery({ endpointName: 'getMe', data }),
      ...createQueries(10, { data }),
    };

    expect(createReadCache({ queries }).queries).toHaveProperty('me');
  });
});
