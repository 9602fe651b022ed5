import { createUserStore, type UserStore } from '@tiantian/core';

import { type ContentStore, createContentStore } from './createContentStore';
import { createSpeaker, type Speaker } from './createSpeaker';
import { createToastStore, type ToastStore } from './createToastStore';
import type { Device } from './Device';

export interface Services {
  device: Device;
  contentStore: ContentStore;
  userStore: UserStore;
  toastStore: ToastStore;
  speaker: Speaker;
}

export function createServices(device: Device): Services {
  const toastStore = createToastStore();
  const userStore: UserStore = createUserStore(device.userRepo, (failure) =>
    toastStore.show({
      getMessage: (strings) => strings.notices[failure],
      action: { getLabel: (strings) => strings.common.retry, run: () => void userStore.synchronize() },
    }),
  );
  const speaker = createSpeaker(device, (notice) =>
    toastStore.show({ getMessage: (strings) => strings.notices[notice] }),
  );
  return { device, contentStore: createContentStore(device.openContentRepo), userStore, toastStore, speaker };
}
