import { describe, expect, it } from 'vitest';

import { listCharacters } from '../characterSet';
import { loadStrokeSequences } from '../strokes/strokeSequences';
import { loadRadicalIndex } from './radicalIndex';
import { loadRadicals } from './radicalTable';

const index = loadRadicalIndex();

function listForms(character: string) {
  return index.get(character)?.map(({ form }) => form) ?? [];
}

describe('primary radical', () => {
  it.each([
    ['the whole character', '刀豕鼓', '刀豕鼓'],
    ['the left part', '河棒泚眝豨鸡和相', '氵木氵目豕又禾木'],
    ['the top part', '字思笔', '宀田⺮'],
    ['the outer part', '国问这病起', '囗门辶疒走'],
    ['the other part if the first is not a radical', '鸭想点载', '鸟心灬车'],
    ['a nested part if neither part is a radical', '疑能赖', '匕厶⺈'],
    ['a nested top part that older dictionaries also use', '害密荧', '宀宀艹'],
    ['the first stroke of an undivided character', '东中乐为也', '一丨丿丶乛'],
    ['the longer of two overlapping radicals', '意磨空', '音麻穴'],
    ['the traditional form in a traditional character', '們門騎飯紅', '亻門馬飠糹'],
    ['the corrected value', '本我旧念放举', '木戈丨人攵丶'],
  ])('is %s', (_, characters, expected) => {
    expect([...characters].map((character) => listForms(character)[0]).join('')).toBe(expected);
  });

  it('distinguishes the left 阝 from the right 阝', () => {
    expect([...'阳都'].map((character) => index.get(character)?.[0]?.radicalId)).toEqual([175, 159]);
  });

  it('exists for every character', () => {
    expect(listCharacters().filter((character) => listForms(character).length === 0)).toEqual([]);
  });
});

describe('alternative radicals', () => {
  it.each([
    ['思', '田心'],
    ['鸡', '又鸟'],
    ['和', '禾口'],
    ['胃', '田月'],
    ['闻', '门耳'],
    ['点', '灬⺊'],
    ['电', '丨田'],
    ['衷', '亠衣'],
  ])('indexes %s under %s', (character, expected) => {
    expect(listForms(character).join('')).toBe(expected);
  });

  it('omits a phonetic component', () => {
    expect(listForms('妈')).toEqual(['女']);
  });

  it('omits a Kangxi radical that is not visible in the glyph', () => {
    expect(listForms('冬')).toEqual(['夂']);
  });

  it('lists each radical of a character once', () => {
    const duplicates = [...index].filter(([, rows]) => new Set(rows.map((row) => row.radicalId)).size < rows.length);
    expect(duplicates).toEqual([]);
  });

  it('leaves no radical without characters', () => {
    expect(new Set([...index.values()].flat().map(({ radicalId }) => radicalId)).size).toBe(201);
  });
});

describe('spoken name', () => {
  it.each([
    ['树', '木字旁'],
    ['李', '木字头'],
    ['架', '木字底'],
    ['木', '木部'],
    ['术', '木部'],
    ['地', '提土旁'],
    ['坚', '土字底'],
    ['会', '人字头'],
    ['间', '门字框'],
    ['阳', '左耳旁'],
    ['那', '右耳旁'],
  ])('of the radical of %s is %s', (character, expected) => {
    expect(index.get(character)?.[0]?.name).toBe(expected);
  });
});

describe('extraStrokes', () => {
  it('subtracts the strokes of the variant form', () => {
    expect(index.get('河')?.[0]?.extraStrokes).toBe(5);
  });

  it('sums with the strokes of the form to the stroke count', () => {
    const radicals = loadRadicals();
    const mismatches = [...index].filter(([character, rows]) =>
      rows.some(({ radicalId, form, extraStrokes }) => {
        const definition = radicals[radicalId - 1]?.forms.find((other) => other.form === form);
        return !definition || definition.strokeCount + extraStrokes !== loadStrokeSequences().get(character)?.length;
      }),
    );
    expect(mismatches).toEqual([]);
  });
});
