import { type PropsWithChildren, type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { useStrings } from '../locales/LocaleContext';
import { useServices } from '../services/ServicesContext';
import type { QueryState } from '../services/useContentQuery';
import { FailureView, StatusView } from './StatusView';

function ContentFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { failures } = useStrings();
  return <FailureView title={failures.contentTitle} hint={failures.contentHint} onRetry={onRetry} />;
}

/** Renders `children` once the database is open. Every screen that reads content is inside one or opened from one. */
export function ContentBoundary({ children }: PropsWithChildren): ReactNode {
  const { contentStore } = useServices();
  const { failures } = useStrings();
  const { status } = useSyncExternalStore(contentStore.subscribe, contentStore.getState);
  if (status === 'loading') return <StatusView pose="idle" title={failures.contentLoading} />;
  if (status === 'failed') return <ContentFailure onRetry={() => void contentStore.load()} />;
  return children;
}

interface QueryResultProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** A query takes milliseconds, so its loading state is blank: a spinner would only flash. */
export function QueryResult<Data>({ query, children }: QueryResultProps<Data>): ReactNode {
  const { common } = useStrings();
  if (query.status === 'loading') return <View role="progressbar" aria-label={common.loading} />;
  if (query.status === 'failed') return <ContentFailure onRetry={query.retry} />;
  return children(query.data);
}
