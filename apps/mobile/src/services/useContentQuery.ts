import { useEffect, useState } from 'react';

import type { Content } from './createContentStore';
import { useServices } from './ServicesContext';

/** Content never becomes unavailable once it is ready, so this hook needs no subscription. */
export function useContent(): Content {
  const state = useServices().contentStore.getState();
  if (state.status !== 'ready') throw new Error(`useContent requires content status "ready", got "${state.status}"`);
  return state.content;
}

export type QueryState<Data> =
  { status: 'loading' } | { status: 'failed'; retry: () => void } | { status: 'ready'; data: Data };

/**
 * Runs `load(content, argument)` whenever either changes; both are compared by identity.
 * The previous result stays until the next arrives, and the response to a superseded argument is discarded.
 */
export function useContentQuery<Argument, Data>(
  load: (content: Content, argument: Argument) => Promise<Data>,
  argument: Argument,
): QueryState<Data> {
  const content = useContent();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load(content, argument).then(
      (data) => isCurrent && setState({ status: 'ready', data }),
      () => isCurrent && setState({ status: 'failed', retry: () => setAttemptCount(attemptCount + 1) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [content, load, argument, attemptCount]);

  return state;
}
