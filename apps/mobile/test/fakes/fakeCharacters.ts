import { getCharId, parseSyllable } from '@tiantian/core';

export const CHARACTER_WITHOUT_STROKE_DATA = '蛂';
/** Its reading names a clip that the fake audio output does not have. */
export const CHARACTER_WITH_MISSING_CLIP = '森';
export const MISSING_CLIP = 'sen1.mp3';

const STROKE_NAME_BY_CLASS = { 1: '横', 2: '竖', 3: '撇', 4: '点', 5: '横折' };

/** Character, stroke sequence, structure, radical ID, radical form, extra strokes, readings; most frequent first. */
const ROWS = [
  ['一', '1', 'single', 1, '一', 0, { yī: '最小的正整数。' }],
  ['人', '34', 'single', 12, '人', 0, { rén: '会思考、会劳动的动物。' }],
  ['大', '134', 'single', 33, '大', 0, { dà: '跟“小”相对。' }],
  ['好', '531521', 'leftRight', 56, '女', 3, { hǎo: '让人满意。', hào: '喜欢。' }],
  ['日', '2511', 'single', 75, '日', 0, { rì: '太阳。' }],
  ['十', '12', 'single', 6, '十', 0, { shí: '九加一的数。' }],
  ['二', '11', 'single', 1, '一', 1, { èr: '一加一的数。' }],
  ['水', '2534', 'single', 77, '水', 0, { shuǐ: '没有颜色的液体。' }],
  ['口', '251', 'single', 37, '口', 0, { kǒu: '嘴。' }],
  ['女', '531', 'single', 56, '女', 0, { nǚ: '跟“男”相对。' }],
  ['山', '252', 'single', 39, '山', 0, { shān: '地面上高高突起的部分。' }],
  ['林', '12341234', 'leftRight', 64, '木', 4, { lín: '成片的树。' }],
  ['火', '4334', 'single', 95, '火', 0, { huǒ: '东西燃烧时发出的光和热。' }],
  ['号', '25115', 'topBottom', 37, '口', 2, { hào: '表示次序的数。' }],
  ['河', '44112512', 'leftRight', 77, '氵', 5, { hé: '大的水道。' }],
  ['江', '441121', 'leftRight', 77, '氵', 3, { jiāng: '很大的河。' }],
  ['木', '1234', 'single', 64, '木', 0, { mù: '树。' }],
  ['喝', '251251135345', 'leftRight', 37, '口', 9, { hē: '把水咽下去。' }],
  [CHARACTER_WITH_MISSING_CLIP, '123412341234', 'triangular', 64, '木', 8, { sēn: '树很多。' }],
  [CHARACTER_WITHOUT_STROKE_DATA, '25121413344', 'leftRight', 131, '虫', 5, { bié: '一种绿色甲虫。' }],
];

function getClipFile(pinyin) {
  const { plain, tone } = parseSyllable(pinyin);
  return `${plain.replace('ü', 'v')}${tone}.mp3`;
}

export const FAKE_WORDS = [
  ['河水', 'hé shuǐ'],
  ['好人', 'hǎo rén'],
  ['火山', 'huǒ shān'],
].map(([word, pinyin]) => ({
  word,
  pinyin,
  isIdiom: false,
  audioFiles: pinyin.split(' ').map(getClipFile),
  meaning: null,
  example: null,
  synonyms: [],
  antonyms: [],
}));

export const FAKE_CHARACTERS = ROWS.map(([char, strokeSequence, structure, radicalId, form, extraStrokes, senses]) => ({
  id: getCharId(char),
  char,
  level: char === CHARACTER_WITHOUT_STROKE_DATA ? null : 1,
  strokeCount: strokeSequence.length,
  strokeSequence,
  structure,
  radicals: [{ radicalId, form, name: `${form}部`, extraStrokes }],
  readings: Object.entries(senses).map(([pinyin, text], index) => ({
    id: getCharId(char) * 10 + index,
    pinyin,
    pinyinPlain: parseSyllable(pinyin).plain,
    audioFile: getClipFile(pinyin),
    definitions: [{ text, pinyin: '', compounds: [] }],
  })),
  etymology: null,
  standardForms: [],
}));

/** One horizontal bar for each stroke. */
export function createFakeStrokeData({ id, strokeSequence }) {
  const heights = [...strokeSequence].map((_, index) => 800 - index * 60);
  return {
    charId: id,
    strokes: heights.map((y) => `M100 ${y}h800v-30h-800z`),
    medians: heights.map((y) => [
      [100, y],
      [900, y],
    ]),
    strokeTypes: [...strokeSequence].map((strokeClass) => STROKE_NAME_BY_CLASS[strokeClass]),
  };
}
