import { expect, it, jest } from '@jest/globals';

import { cacheStatements } from './cacheStatements';

/** Like an SQLiteStatement, it has one cursor: a result reads the parameters of the latest execution. */
function createFakeStatement(sql) {
  let boundParameters;
  return {
    async executeAsync(parameters) {
      if (parameters.includes('invalid')) throw new Error('Invalid parameter');
      boundParameters = parameters;
      return { getAllAsync: async () => [sql, ...boundParameters] };
    },
  };
}

function createCachedDatabase() {
  const prepareAsync = jest.fn(async (sql) => createFakeStatement(sql));
  return { prepareAsync, database: cacheStatements({ prepareAsync }) };
}

it('prepares a repeated query once', async () => {
  const { prepareAsync, database } = createCachedDatabase();
  await database.getAllAsync('SELECT ?', [1]);
  await database.getAllAsync('SELECT ?', [2]);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

it('does not reuse a statement for other SQL', async () => {
  const { database } = createCachedDatabase();
  await database.getAllAsync('SELECT ?', [1]);
  expect(await database.getAllAsync('SELECT -?', [1])).toEqual(['SELECT -?', 1]);
});

it('returns its own rows to each concurrent query', async () => {
  const { database } = createCachedDatabase();
  await database.getAllAsync('SELECT ?', [0]);
  expect(await Promise.all([database.getAllAsync('SELECT ?', [1]), database.getAllAsync('SELECT ?', [2])])).toEqual([
    ['SELECT ?', 1],
    ['SELECT ?', 2],
  ]);
});

it('reuses the statement of a failed query', async () => {
  const { prepareAsync, database } = createCachedDatabase();
  await expect(database.getAllAsync('SELECT ?', ['invalid'])).rejects.toThrow('Invalid parameter');
  await database.getAllAsync('SELECT ?', [1]);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
});
