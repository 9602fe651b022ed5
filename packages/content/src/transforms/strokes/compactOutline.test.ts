import { expect, it } from 'vitest';

import { compactOutline } from './compactOutline';

it('keeps only the first point absolute', () => {
  expect(compactOutline('M 330 202 Q 361 175 399 134 L 319 270 Z')).toBe('M330 202q31-27 69-68l-80 136z');
});

it('makes the later subpaths of a joined stroke relative', () => {
  expect(compactOutline('M 10 10 L 20 10 Z M 50 60 L 50 70 Z')).toBe('M10 10l10 0z m40 50l0 10z');
});

it('removes floating-point error', () => {
  expect(compactOutline('M 0.1 0 L 0.3 0 Z')).toBe('M0.1 0l0.2 0z');
});
