import path from 'node:path';

import { STROKE_GLYPHS } from '@tiantian/core';
import sqlite from 'node-sqlite3-wasm';
import { expect, it } from 'vitest';

import { OUTPUT_DIRECTORY } from '../paths';
import { listFontCharacters } from './fontCharacters';

const KAITI_COLUMNS_BY_TABLE = {
  Character: 'char, components, etymology',
  Definition: 'text',
  Word: 'word, meaning, example',
  RadicalForm: 'form',
  StrokeData: 'strokeTypes',
};

it('has a glyph for every character in the built database', () => {
  const database = new sqlite.Database(path.join(OUTPUT_DIRECTORY, 'dictionary.db'), { readOnly: true });
  const texts = Object.entries(KAITI_COLUMNS_BY_TABLE).flatMap(([table, columns]) =>
    database.all(`SELECT ${columns} FROM ${table}`).flatMap(Object.values),
  );
  database.close();

  const characters = new Set([...texts, ...Object.values(STROKE_GLYPHS)].join(''));
  expect([...characters].filter((character) => !listFontCharacters().has(character))).toEqual([]);
});
