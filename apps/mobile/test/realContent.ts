import { afterAll } from '@jest/globals';
import { createSqlContentRepo } from '@tiantian/core';

import { openBuiltDatabase } from './nodeDatabase';

export const realDatabase = openBuiltDatabase();
export const realContentRepo = createSqlContentRepo(realDatabase);

afterAll(() => realDatabase.closeAsync());

/** Device overrides that make `renderApp` use the built database. */
export const REAL_CONTENT = { openContentRepo: async () => realContentRepo };
