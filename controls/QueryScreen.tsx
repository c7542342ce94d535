import { QueryView, type QueryViewProps } from './QueryView';
import { Screen } from './Screen';

interface QueryScreenProps<Data> extends QueryViewProps<Data> {
  /** The header's title while the query is loading or has failed. */
  title: string;
}

/** A QueryView for `children` that render their own Screen. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
