/** The five classes of a stroke sequence: 1 横, 2 竖, 3 撇, 4 点, 5 折. */
export type StrokeClass = 1 | 2 | 3 | 4 | 5;

/** The 32 stroke names that primary school teaches. */
export type StrokeName = keyof typeof GLYPHS;

const GLYPHS = {
  横: '㇐',
  提: '㇀',
  竖: '㇑',
  竖钩: '㇚',
  撇: '㇒',
  点: '㇔',
  捺: '㇏',
  横折: '㇕',
  横撇: '㇇',
  横钩: '㇖',
  横折钩: '㇆',
  横折提: '㇊',
  横折弯: '㇍',
  横折折: '㇅',
  横斜钩: '\u31e4',
  横折弯钩: '㇈',
  横撇弯钩: '㇌',
  横折折撇: '㇋',
  横折折折: '㇎',
  横折折折钩: '㇡',
  竖提: '㇙',
  竖折: '㇗',
  竖弯: '㇄',
  竖弯钩: '㇟',
  竖折撇: '\u31e5',
  竖折折: '㇞',
  竖折折钩: '㇉',
  撇点: '㇛',
  撇折: '㇜',
  斜钩: '㇂',
  弯钩: '㇁',
  卧钩: '㇃',
};

/** The character that depicts each stroke. Use the Kaiti font: system fonts lack U+31E4 and U+31E5 (Unicode 16). */
export const STROKE_GLYPHS: Record<StrokeName, string> = GLYPHS;
