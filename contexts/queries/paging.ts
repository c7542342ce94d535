/** The fields are absent on a query that is not paged. */
export interface PagingState {
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?(): unknown;
}

/** Call this during render: React Query re-renders only for the fields that were read. */
export function createPageLoader({
  hasNextPage,
  isFetching,
  fetchNextPage,
}: PagingState) {
  return function loadNextPage() {
    if (hasNextPage && !isFetching) {
      fetchNextPage?.();
    }
  };
}
