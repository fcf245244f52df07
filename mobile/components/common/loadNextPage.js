/** Handles the end of a list. After an error only LoadMoreButton retries, so that it cannot loop. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    query.fetchNextPage();
  }
}
