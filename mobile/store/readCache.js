const MAX_ENTRIES_PER_ENDPOINT = 10;
// Android's AsyncStorage cannot read back a value over 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 600_000;

function keepFirstPage(data) {
  return data.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Orders the entries so that every endpoint's newest comes before any endpoint's second newest. */
function rankEntries(queries) {
  const newestFirst = Object.entries(queries)
    .filter(([, query]) => query.data && query.error?.status !== 404)
    .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp);
  const countByEndpoint = {};
  const entries = [];
  for (const [cacheKey, query] of newestFirst) {
    const rank = (countByEndpoint[query.endpointName] ?? 0) + 1;
    countByEndpoint[query.endpointName] = rank;
    if (rank <= MAX_ENTRIES_PER_ENDPOINT) {
      entries.push({ cacheKey, query, rank });
    }
  }
  return entries.sort((first, second) => first.rank - second.rank);
}

/** Reduces RTK Query's state to the bounded part that is stored for offline reading. */
export function createReadCache(apiState) {
  const queries = {};
  let remainingLength = MAX_CACHE_LENGTH;
  for (const { cacheKey, query } of rankEntries(apiState.queries)) {
    const entry = {
      ...query,
      status: 'fulfilled',
      error: undefined,
      data: keepFirstPage(query.data),
    };
    const entryLength = JSON.stringify(entry).length;
    if (entryLength <= remainingLength) {
      queries[cacheKey] = entry;
      remainingLength -= entryLength;
    }
  }
  // Tags are not stored: each query provides them again when it refetches on mount.
  return { queries, mutations: {}, provided: { tags: {}, keys: {} } };
}
