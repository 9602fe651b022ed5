# Words that segmentation never forms. Each keeps its own entry in the dictionary. See docs/pinyin.md.
- reason: In running text, the characters almost always belong to different words (云中的鸟, 大家都会)
  words: >-
    都会 中的 美的 端的 打的 面的 花都 大都 一动 多重 种草 种花 地学 马头 薄面 白相 鱼肚 圈圈 削平 得了 到了 着地 争得
    分得 得很 为人 长长 上相 上行 下行 个中 会同 不了 了了 了当 了无 的当 着实 毛毛 乐得 见得 得手 糊糊
- reason: The tone of the final 一 depends on the next word (同一个, 同一天)
  words: 同一 另一 这一 那一 每一 哪一 某一
