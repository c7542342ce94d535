import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingView } from './LoadingView';

export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's loading and error states, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This couldn’t be loaded"
        message="Nothing has been changed or lost."
      >
        <Button label="Try again" onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return <LoadingView />;
}
