import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { openContentDatabase } from '@tiantian/core';
import { Database } from 'node-sqlite3-wasm';

import { CONTENT_VERSION } from '../../assets/generated';
import { BUILT_DATABASE_PATH, openNodeDatabase } from '../nodeDatabase';

let filePath;
let copyAsset;

/** Like expo-sqlite, copies the asset only if the file does not exist. */
function openCopy() {
  const file = {
    async open() {
      if (!existsSync(filePath)) copyAsset();
      return openNodeDatabase(filePath);
    },
    delete: async () => rmSync(filePath),
  };
  return openContentDatabase(file, CONTENT_VERSION);
}

async function openAndClose() {
  await (await openCopy()).closeAsync();
}

function writeTruncatedCopy() {
  copyFileSync(BUILT_DATABASE_PATH, filePath);
  truncateSync(filePath, statSync(filePath).size - 8192);
}

function writeOutdatedCopy() {
  copyFileSync(BUILT_DATABASE_PATH, filePath);
  const database = new Database(filePath);
  database.run("UPDATE Metadata SET value = 'outdated' WHERE key = 'contentVersion'");
  database.close();
}

beforeEach(() => {
  filePath = path.join(mkdtempSync(path.join(tmpdir(), 'tiantian-')), 'dictionary.db');
  copyAsset = jest.fn(() => copyFileSync(BUILT_DATABASE_PATH, filePath));
});
afterEach(() => rmSync(path.dirname(filePath), { recursive: true }));

it('copies the asset only at the first launch', async () => {
  await openAndClose();
  await openAndClose();
  expect(copyAsset).toHaveBeenCalledTimes(1);
});

it.each([
  ['truncated', writeTruncatedCopy],
  ['outdated', writeOutdatedCopy],
  ['empty', () => writeFileSync(filePath, '')],
  ['not a database', () => writeFileSync(filePath, 'text'.repeat(2000))],
])('replaces a copy that is %s', async (_, writeCopy) => {
  writeCopy();
  await openAndClose();
  expect(copyAsset).toHaveBeenCalledTimes(1);
});

it('recovers on retry after a query reached a damaged page', async () => {
  const bytes = readFileSync(BUILT_DATABASE_PATH);
  writeFileSync(filePath, bytes.fill(0, bytes.length - 1_000_000, bytes.length - 500_000));
  const database = await openCopy();
  const readAllStrokes = () => database.getAllAsync('SELECT sum(length(strokeTypes)) FROM StrokeData', []);

  await expect(readAllStrokes()).rejects.toThrow('malformed');
  await Promise.all([readAllStrokes(), readAllStrokes()]);
  await database.closeAsync();
  expect(copyAsset).toHaveBeenCalledTimes(1);
});

it('recovers on retry after the disk was full', async () => {
  const workingCopy = copyAsset;
  copyAsset = () => {
    writeTruncatedCopy();
    throw new Error('ENOSPC');
  };
  await expect(openAndClose()).rejects.toThrow('ENOSPC');
  copyAsset = workingCopy;
  await expect(openAndClose()).resolves.toBeUndefined();
});
