# The data sources that the About page lists.
- name: Unihan, IDS (Mojidata)
  use: { en: 'Characters, readings and components', zh-Hans: 字表、读音和部件 }
  license: Unicode License v3
  notice: Unihan © 1991–2024 Unicode, Inc. Ideographic Description Sequences from BabelStone, free for any use. Compiled by the Mojidata project (MIT).
  licenseFiles: [node_modules/@mandel59/mojidata/licenses/unicode.txt]
- name: Hanzi Writer Data
  use: { en: Stroke shapes and animation, zh-Hans: 笔画字形和动画 }
  license: Arphic Public License
  notice: Derived by the Make Me a Hanzi project from fonts © 1999 Arphic Technology Co., Ltd. In January 2027 this app's authors reordered, reversed or joined strokes of some characters to follow the mainland standard, and rewrote the outlines in relative coordinates. The modified data is available under the same licence.
  licenseFiles: [node_modules/hanzi-writer-data/ARPHICPL.TXT]
- name: cnchar
  use: { en: 'Stroke names, structure and the female voice', zh-Hans: 笔画名称、字的结构和女声读音 }
  license: MIT
  notice: The packages cnchar-order, cnchar-trad, cnchar-radical and cnchar-data. The recordings were filtered, trimmed and matched in loudness.
  licenseFiles: [node_modules/cnchar-data/LICENSE]
- name: yanyu
  use: { en: The male voice, zh-Hans: 男声读音 }
  license: MIT
  notice: The recordings were filtered, trimmed and matched in loudness.
  licenseFiles: [node_modules/yanyu/LICENSE]
- name: chinese-character-strokes
  use: { en: Stroke counts and sequences, zh-Hans: 笔画数和笔顺 }
  license: ISC
  notice: The package declares the ISC licence. Missing and wrong sequences were corrected.
- name: CC-CEDICT
  use: { en: Word pinyin and meanings of rare characters, zh-Hans: 词语拼音和生僻字的意思 }
  license: CC BY-SA 4.0
  notice: Published by MDBG; based on CEDICT © 1997, 1998 Paul Andrew Denisowski. Pinyin taken from it and glosses translated from it are shared under the same licence, creativecommons.org/licenses/by-sa/4.0/.
- name: pinyin-pro
  use: { en: Pinyin of words and sentences, zh-Hans: 词语和句子的拼音 }
  license: ISC
  notice: The modern word list of the package @pinyin-pro/data, which declares the ISC licence.
- name: Jun Da, jieba
  use: { en: Character and word frequency, zh-Hans: 字频和词频 }
  license: MIT
  notice: Jun Da's Modern Chinese Character Frequency List, as distributed in the hanzi package, and the dictionary of @node-rs/jieba.
  licenseFiles: [node_modules/hanzi/LICENSE.txt, node_modules/@node-rs/jieba/LICENSE]
- name: LXGW WenKai GB Screen
  use: { en: Kaiti typeface, zh-Hans: 楷体字 }
  license: SIL OFL 1.1
  notice: © LXGW and the Klee Project Authors. The app contains a subset under another name.
  licenseFiles: [packages/content/data/licenses/OFL.txt]
- name: Andika
  use: { en: Pinyin typeface, zh-Hans: 拼音字体 }
  license: SIL OFL 1.1
  notice: © 2004–2022 SIL International, with Reserved Font Names "Andika" and "SIL".
  licenseFiles: [packages/content/data/licenses/OFL.txt]
- name: Lucide
  use: { en: Icons, zh-Hans: 图标 }
  license: ISC
  notice: © Lucide Contributors.
  licenseFiles: [node_modules/lucide-react-native/LICENSE]
