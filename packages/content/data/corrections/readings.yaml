# Changes to the readings that kTGHZ2013 gives a standard character.
子: { add: [zi], reason: Noun suffix in 桌子 }
头: { add: [tou], reason: Noun suffix in 石头 }
属: { add: [zhǔ], reason: Used in 属望 }
乘: { add: [shèng], reason: Used in 千乘之国 }
夫: { add: [fú], reason: Particle in classical textbook passages }
怔: { add: [zhēng], reason: Used in 怔忡 }
裳: { add: [cháng], reason: Used in 霓裳 and in classical poems }
父: { add: [fǔ], reason: Used in 渔父 }
朴: { add: [pō], reason: Used in 朴刀 }
邪: { add: [yé], reason: Used in 莫邪 }
汤: { add: [shāng], reason: Used in 汤汤 in the textbook passage 伯牙鼓琴 }
红: { add: [gōng], reason: Used in 女红 }
说: { add: [yuè], reason: Used in 不亦说乎 }
姥: { add: [mǔ], reason: Used in 天姥山 }
桔: { add: [jú], reason: Used in 桔子 }
混: { add: [hún], reason: Used in 混水摸鱼 }
隆: { add: [lōng], reason: Used in 黑咕隆咚 }
嘀: { add: [dī], reason: Used in 嘀嗒 }
暴: { add: [pù], reason: Used in 一暴十寒 }
镐: { add: [hào], reason: Used in 镐京 }
稽: { add: [qǐ], reason: Used in 稽首 }
缴: { add: [zhuó], reason: Used in 弓缴 in the textbook passage 学弈 }
颤: { add: [zhàn], reason: Used in 打颤 }
委: { add: [wēi], reason: Used in 虚与委蛇 }
蛇: { add: [yí], reason: Used in 虚与委蛇 }
拗: { add: [ǎo], reason: Used in 拗断 }
氓: { add: [méng], reason: Classical word for the common people }
柏: { add: [bò], reason: Used in 黄柏 }
咧: { add: [lie], reason: Sentence-final particle in 好咧 }
知: { add: [zhì], reason: Used in the textbook passage 两小儿辩日 }
与: { add: [yú], reason: Particle in the textbook passage 学弈 }
那: { add: [nǎ], reason: Used in the textbook poem 观书有感 }
六: { add: [lù], reason: Used in the place name 六安 }
呐: { add: [na], reason: Sentence-final particle }
食: { add: [sì], reason: Classical verb meaning to feed }
遗: { add: [wèi], reason: Classical verb meaning to give }
胳: { add: [gā], reason: Used in 胳肢窝 }
溅: { add: [jiān], reason: Used in 溅溅 in 木兰诗 }
丁: { add: [zhēng], reason: Used in 伐木丁丁 }
过: { add: [guo], reason: Aspect particle in 去过 }
谷: { add: [yù], reason: Used in 吐谷浑 }
