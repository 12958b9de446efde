import type { ReactElement } from 'react';
import { getVisibleData, QueryFallback, type QueryState } from './query-view';
import { Screen } from './screen';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Renders its own `Screen` or `FormScreen`. */
  children(data: Data): ReactElement;
}

/** For a screen whose header, footer or form needs the data: shows a plain frame until it is there. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactElement {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
