import fc from 'fast-check';
import { expect, it } from 'vitest';

import { splitMessage } from './splitMessage';

it('gives the same fragments for any separators', () => {
  const separator = fc.constantFrom(
    ' ',
    '\u3000',
    '、',
    '，',
    ',',
    '；',
    '/',
    '\t',
    '\r\n',
    '\n2. ',
    ' ②',
    '（3）',
    '🌹',
    '。',
  );
  fc.assert(
    fc.property(separator, separator, separator, (first, second, third) => {
      expect(splitMessage(`${first}晴天${second}水${third}眼睛`)).toEqual(['晴天', '水', '眼睛']);
    }),
  );
});

it.each(['一、晴天\n二、眼睛', '一、晴天 二、眼睛', '（一）晴天\r\n（二）眼睛'])(
  'drops the Chinese numbering in %j',
  (message) => {
    expect(splitMessage(message)).toEqual(['晴天', '眼睛']);
  },
);

it('keeps numerals that are the characters to learn', () => {
  expect(splitMessage('一、二、三\n四、五、上')).toEqual([...'一二三四五上']);
});

it('keeps a numeral that starts the only line', () => {
  expect(splitMessage('十、木、禾')).toEqual([...'十木禾']);
});

it('keeps numerals that start lines without counting up from 一', () => {
  expect(splitMessage('九、王\n七、山')).toEqual([...'九王七山']);
});

it('lists a repeated fragment once', () => {
  expect(splitMessage('晴天 眼睛 晴天')).toEqual(['晴天', '眼睛']);
});

it('does not split a word at a zero-width character', () => {
  expect(splitMessage('晴\u200b天')).toEqual(['晴天']);
});
