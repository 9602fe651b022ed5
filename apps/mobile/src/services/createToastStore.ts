import { createStore, type ReadableStore } from '@tiantian/core';

import type { Strings } from '../locales/en';

/** Texts are functions of the locale's strings, so that services can show a toast without knowing the locale. */
export interface Toast {
  getMessage: (strings: Strings) => string;
  action?: { getLabel: (strings: Strings) => string; run: () => void };
}

export interface ToastStore extends ReadableStore<Toast | null> {
  /** Replaces the current toast. */
  show: (toast: Toast) => void;
  dismiss: () => void;
}

export function createToastStore(): ToastStore {
  const { getState, setState, subscribe } = createStore<Toast | null>(null);
  return { getState, subscribe, show: setState, dismiss: () => setState(null) };
}
