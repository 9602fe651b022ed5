import { describe, expect, it } from 'vitest';

import { listCharacters } from '../characterSet';
import { applyStructureCorrections, loadStructures } from './structures';

const structures = loadStructures();

describe('loadStructures', () => {
  it.each([
    ['single', '水刀我果重象四川門'],
    ['leftRight', '河棒明引排翻候以北'],
    ['leftMiddleRight', '街衡班辩树湖做哪謝'],
    ['topBottom', '字思花萍元舌蠢'],
    ['topMiddleBottom', '赢意器曼鼻亭'],
    ['enclosed', '国回园'],
    ['halfEnclosed', '唇这问区凶句有看死爬画'],
    ['framed', '坐巫爽噩'],
    ['triangular', '晶品众森鑫犇'],
  ])('assigns %s to %s', (expected, characters) => {
    expect([...characters].filter((character) => structures.get(character) !== expected)).toEqual([]);
  });

  it('covers every character', () => {
    expect([...structures.keys()]).toEqual(listCharacters());
  });
});

describe('applyStructureCorrections', () => {
  it('rejects a redundant correction', () => {
    expect(() =>
      applyStructureCorrections(structures, [{ structure: 'single', characters: ['水'], reason: 'Undivided' }]),
    ).toThrow('corrections/structures.yaml: 水');
  });
});
