import {
  type ContentRepo,
  createSearch,
  createStore,
  decodeHandwritingIndex,
  type HandwritingIndex,
  type ReadableStore,
  type Search,
  type TonedSyllable,
} from '@tiantian/core';
import DataLoader from 'dataloader';

export interface Content {
  repo: ContentRepo;
  syllables: TonedSyllable[];
  search: Search;
  /** Batches the requests of one render into one query, so that the glyphs of a list appear together. */
  outlineLoader: DataLoader<number, string[] | null>;
  /** Reads the index on first use and keeps it. */
  loadHandwritingIndex: () => Promise<HandwritingIndex>;
}

type ContentState = { status: 'loading' | 'failed' } | { status: 'ready'; content: Content };

export interface ContentStore extends ReadableStore<ContentState> {
  load: () => Promise<void>;
}

async function createContent(repo: ContentRepo): Promise<Content> {
  const syllables = await repo.listSyllables();
  let handwritingIndex: HandwritingIndex | undefined;
  return {
    repo,
    syllables,
    search: createSearch(repo, syllables),
    outlineLoader: new DataLoader((charIds) => repo.getOutlines(charIds), {
      cache: false,
      batchScheduleFn: (dispatch) => queueMicrotask(dispatch),
    }),
    loadHandwritingIndex: async () => (handwritingIndex ??= decodeHandwritingIndex(await repo.getHandwritingIndex())),
  };
}

export function createContentStore(openContentRepo: () => Promise<ContentRepo>): ContentStore {
  const { getState, setState, subscribe } = createStore<ContentState>({ status: 'loading' });
  return {
    getState,
    subscribe,
    async load() {
      setState({ status: 'loading' });
      try {
        setState({ status: 'ready', content: await createContent(await openContentRepo()) });
      } catch {
        setState({ status: 'failed' });
      }
    },
  };
}
