import type { DatabaseFile } from '@tiantian/core';
import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { DATABASE_ASSET } from '../assets/generated';
import type { Device } from '../src/services/Device';
import { cacheStatements } from '../src/services/device/cacheStatements';
import { createDevice } from '../src/services/device/createDevice';

/** Opens the database in memory, which is ten times faster than copying it to the browser's file system. */
const inMemoryDatabaseFile: DatabaseFile = {
  async open() {
    const response = await fetch(Asset.fromModule(DATABASE_ASSET).uri);
    return cacheStatements(await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer())));
  },
  delete: () => Promise.resolve(),
};

function hasUrlParameter(name: string): boolean {
  return new URLSearchParams(window.location.search).has(name);
}

/** The URL parameters `muted` and `noMailApp` simulate those states of a phone. */
export function createBrowserDevice(): Device {
  const device = createDevice(inMemoryDatabaseFile, { isMuted: () => Promise.resolve(hasUrlParameter('muted')) });
  return {
    ...device,
    urlOpener: {
      canOpenURL: () => Promise.resolve(!hasUrlParameter('noMailApp')),
      openURL: (url) => device.urlOpener.openURL(url),
    },
  };
}
