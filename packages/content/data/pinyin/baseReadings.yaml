# The reading under which a neutral syllable is filed, here and in every longer word that contains the word.
# Without an entry, it is the character's first reading with the same letters.
- reason: The character has several readings with these letters, and the word has the sense of this one
  words: >-
    部分(fèn) 辈分(fèn) 答应(yìng) 吆喝(hè) 眯缝(fèng) 掂量(liáng) 酌量(liáng) 商量(liáng) 打量(liáng) 估量(liáng)
    思量(liáng) 稳当(dàng) 顺当(dàng) 妥当(dàng) 行当(dàng) 浆糊(hù) 糨糊(hù) 扁担(dàn) 头发(fà) 连累(lěi) 作坊(fáng)
    照应(yìng) 膈应(yìng) 比划(huà) 属相(xiàng) 扑棱(lēng) 披散(sǎn) 福分(fèn) 难为(wéi) 停当(dàng) 便当(dàng)
