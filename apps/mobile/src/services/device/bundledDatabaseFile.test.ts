import { copyFileSync, existsSync, mkdtempSync, rmSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { openContentDatabase } from '@tiantian/core';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
import { Database } from 'node-sqlite3-wasm';

import { CONTENT_VERSION } from '../../../assets/generated';
import { BUILT_DATABASE_PATH } from '../../../test/nodeDatabase';
import { bundledDatabaseFile } from './bundledDatabaseFile';

jest.mock('expo-sqlite', () => ({
  deleteDatabaseAsync: jest.fn(),
  importDatabaseFromAssetAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));

let filePath;

async function openAndClose() {
  await (await openContentDatabase(bundledDatabaseFile, CONTENT_VERSION)).closeAsync();
}

// The mock follows SQLiteModule.kt and SQLiteModule.swift.
beforeEach(() => {
  jest.resetAllMocks();
  filePath = path.join(mkdtempSync(path.join(tmpdir(), 'tiantian-')), 'dictionary.db');
  const connections = [];
  openDatabaseAsync.mockImplementation(async () => {
    const database = new Database(filePath);
    connections.push(database);
    return {
      getFirstAsync: async (sql) => database.get(sql),
      prepareAsync: async (sql) => ({
        executeAsync: async (parameters) => ({ getAllAsync: async () => database.all(sql, parameters) }),
      }),
      closeAsync: async () => database.close(),
    };
  });
  deleteDatabaseAsync.mockImplementation(async () => {
    if (connections.some((database) => database.isOpen)) throw new Error('The database is open');
    rmSync(filePath);
  });
  importDatabaseFromAssetAsync.mockImplementation(async () => {
    if (!existsSync(filePath)) copyFileSync(BUILT_DATABASE_PATH, filePath);
  });
});
afterEach(() => rmSync(path.dirname(filePath), { recursive: true }));

it('opens an existing copy while the disk is full', async () => {
  await openAndClose();
  importDatabaseFromAssetAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(openAndClose()).resolves.toBeUndefined();
});

it('recovers on retry after a first launch with a full disk', async () => {
  async function writeTruncatedCopy() {
    copyFileSync(BUILT_DATABASE_PATH, filePath);
    truncateSync(filePath, 1_000_000);
    throw new Error('ENOSPC');
  }
  importDatabaseFromAssetAsync.mockImplementationOnce(writeTruncatedCopy).mockImplementationOnce(writeTruncatedCopy);
  await expect(openAndClose()).rejects.toThrow('ENOSPC');
  await expect(openAndClose()).resolves.toBeUndefined();
});
