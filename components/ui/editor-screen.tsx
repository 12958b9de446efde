import type { ReactElement } from 'react';
import { QueryScreen } from './query-screen';
import type { QueryState } from './query-view';

interface EditorScreenProps<Data> {
  title: string;
  /** Paused for a new record. Its `staleTime` is 0, so that it fetches on mount. */
  query: QueryState<Data> & { isEnabled: boolean; isFetchedAfterMount: boolean };
  /** Renders its own `FormScreen`. `record` is undefined for a new one. */
  children(record: Data | undefined): ReactElement;
}

/** Adds or edits a record. The form waits for a fetch, since cached values may be outdated and would be saved back. */
export function EditorScreen<Data>({ title, query, children }: EditorScreenProps<Data>): ReactElement {
  if (!query.isEnabled) return children(undefined);
  const data = query.isFetchedAfterMount ? query.data : undefined;
  return (
    <QueryScreen title={title} query={{ ...query, data }}>
      {children}
    </QueryScreen>
  );
}
