import type { UserState } from '@tiantian/core';
import { createContext, use, useSyncExternalStore } from 'react';

import type { Services } from './createServices';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

/** `select` must return a primitive or a reference from the state, since each new object causes a render. */
export function useUserState<Selection>(select: (state: UserState) => Selection): Selection {
  const { userStore } = useServices();
  return useSyncExternalStore(userStore.subscribe, () => select(userStore.getState()));
}
