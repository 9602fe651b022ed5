import { readFileSync } from 'node:fs';

import type { StrokeName } from '@tiantian/core';

import { getPackagePath } from '../paths';

/** Traditional characters, then simplified ones, which take precedence. */
const BUNDLE_PATHS = ['cnchar-trad/cnchar.trad.min.js', 'cnchar-order/cnchar.order.min.js'];

/** cnchar has 26 codes for 32 names, so some codes stand for two. */
const NAMES_BY_CODE: Record<string, readonly StrokeName[]> = {
  a: ['横折折撇'],
  b: ['竖折', '竖弯'],
  c: ['横折'],
  d: ['点'],
  e: ['横撇', '横钩'],
  f: ['竖'],
  g: ['竖钩'],
  h: ['竖提'],
  i: ['提'],
  j: ['横'],
  k: ['点'],
  l: ['捺'],
  m: ['撇点'],
  n: ['撇折'],
  o: ['横折弯钩', '横斜钩'],
  p: ['横折提'],
  q: ['横折折折'],
  r: ['横折钩'],
  s: ['撇'],
  t: ['弯钩'],
  u: ['竖弯钩'],
  v: ['横折弯', '横折折'],
  w: ['横撇弯钩', '横折折折钩'],
  x: ['竖折撇', '竖折折'],
  y: ['斜钩', '卧钩'],
  z: ['竖折折钩'],
};

/** Returns, for each character that cnchar has, the names that each of its strokes may have. */
export function readCncharStrokes(): Map<string, (readonly StrokeName[])[]> {
  const text = BUNDLE_PATHS.map((bundlePath) => readFileSync(getPackagePath(bundlePath), 'utf8')).join('');
  const matches = [...text.matchAll(/"(\p{Script=Han})":"([a-z]+)"/gu)];
  return new Map(
    matches.map(([, character = '', codes = '']) => [character, [...codes].map((code) => NAMES_BY_CODE[code] ?? [])]),
  );
}
