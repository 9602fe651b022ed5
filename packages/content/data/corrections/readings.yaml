# Changes to the readings of Unihan. Standard characters start from kTGHZ2013.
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
混: { add: [hún], reason: Alternative spelling of 浑 }
隆: { add: [lōng], reason: Used in 黑咕隆咚 }
嘀: { add: [dī], reason: Used in 嘀嗒 }
暴: { add: [pù], reason: Used in 一暴十寒 }
镐: { add: [hào], reason: Used in 镐京 }
稽: { add: [qǐ], reason: Used in 稽首 }
缴: { add: [zhuó], reason: Used in 弓缴 in the textbook passage 学弈 }
颤: { add: [zhàn], reason: Alternative spelling of 战 in 打战 }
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
喔: { add: [ō], reason: Interjection of realisation }
忒: { add: [tēi, tè], reason: Dialect adverb; used in 差忒 }
铮: { add: [zhèng], reason: Used in 铮亮 }
唔: { add: [ńg], reason: Interjection equivalent to 嗯 }
俞: { add: [shù], reason: Used in acupoint names }
嗨: { add: [hēi], reason: Interjection equivalent to 嘿 }
呱: { add: [guǎ], reason: Used in 拉呱儿 }
嗒: { add: [tà], reason: Used in 嗒然 }
觑: { add: [qū], reason: Colloquial verb meaning to squint }
蕃: { add: [fán, fān], reason: Used in 蕃茂 and as a variant of 番 }
矜: { add: [guān], reason: Used in 矜寡孤独 in 礼记 }
潦: { add: [lǎo], reason: Used in 潦水 }
嗳: { add: [āi], reason: Interjection equivalent to 哎 }
呗: { add: [bài], reason: Used in 梵呗 }
町: { add: [tǐng], reason: Used in 町畦 }
呷: { add: [gā], reason: Used in 呷呷 }
徵: { add: [zhēng], reason: Used in the personal name 魏徵 }
喏: { add: [rě], reason: Used in 唱喏 }
裨: { add: [pí], reason: Used in 裨将 }
隽: { add: [jùn], reason: Used in personal names }
掸: { add: [shàn], reason: Used in 掸邦 }
缥: { add: [piǎo], reason: Used in 缥碧 }
崴: { add: [wēi], reason: Used in 崴嵬 }
酢: { add: [cù], reason: Used in 酢浆草 }
贲: { add: [bì], reason: Used in 贲临 }
楂: { add: [chá], reason: Used in 胡楂 }
铣: { add: [xiǎn], reason: Used in 铣铁 }
陂: { add: [bēi, pō], reason: Used in the textbook poem 村晚 and in 陂陀 }
隗: { add: [kuí], reason: Surname }
孱: { add: [càn], reason: Used in 孱头 }
噱: { add: [jué], reason: Classical verb meaning to laugh }
钿: { add: [tián], reason: Used in 铜钿 }
菟: { add: [tú], reason: Used in 於菟 }
忪: { add: [zhōng], reason: Used in 怔忪 }
苕: { add: [tiáo], reason: Used in 苕子 and the river name 苕溪 }
呲: { add: [zī], reason: Variant of 龇 }
膈: { add: [gè], reason: Used in 膈应 }
掴: { add: [guó], reason: Alternative reading in 掌掴 }
晟: { add: [shèng], reason: Used in personal names }
繇: { add: [yáo], reason: Classical variant of 徭 and 谣 }
伧: { add: [chen], reason: Used in 寒伧 }
焯: { add: [zhuō], reason: Used in personal names }
珲: { add: [huī], reason: Used in the place name 瑷珲 }
杓: { add: [sháo], reason: Used in 杓鹬 and as a variant of 勺 }
窨: { add: [xūn], reason: Used in 窨制 }
莩: { add: [piǎo], reason: Variant of 殍 }
訾: { add: [zī], reason: Surname }
剡: { add: [yǎn], reason: Classical word meaning sharp }
镝: { add: [dí], reason: Used in 鸣镝 }
坻: { add: [chí], reason: Used in 宛在水中坻 in 诗经 }
溱: { add: [zhēn], reason: Used in the river name 溱水 }
跐: { add: [cǐ], reason: Dialect verb meaning to step on }
嘚: { add: [dè], reason: Used in 嘚瑟 }
於: { add: [wū], reason: Used in 於菟 }
挲: { add: [sha], reason: Used in 挓挲 }
欻: { add: [chuā], reason: Onomatopoeia for a short swishing sound }
嬛: { add: [huán], reason: Used in 琅嬛 and in personal names }
昳: { add: [yì], reason: Used in 昳丽 }
跂: { add: [qǐ], reason: Used in 跂望 }
釐: { add: [lí], reason: Variant of 厘 }
孖: { add: [mā], reason: Cantonese word for a pair; used in place names }
洑: { add: [fù], reason: Used in 洑水 }
偲: { add: [sī], reason: Used in 偲偲 }
麽: { add: [me], reason: Variant of the traditional form of 么 }
甯: { add: [níng], reason: Variant of 宁 }
氾: { add: [fàn], reason: Variant of 泛 }
吒: { add: [zhà], reason: Variant of 咤 }
耑: { add: [zhuān], reason: Variant of 专 }
叚: { add: [jiǎ], reason: Variant of 假 }
菉: { add: [lǜ], reason: Variant of 绿 }
苧: { add: [zhù], reason: Traditional form of 苎 }
刬: { add: [chǎn], reason: Classical variant of 铲 }
觜: { add: [zuǐ], reason: Classical variant of 嘴 }
砉: { add: [xū], reason: Used in 砉然 in 庖丁解牛 }
酂: { add: [cuó], reason: Used in the place name 酂城 }
奓: { add: [zhà], reason: Dialect verb meaning to spread open }
闶: { add: [kāng], reason: Used in 闶阆 }
缊: { add: [yūn], reason: Used in 𬘡缊 }
蓂: { add: [míng], reason: Used in 蓂荚 }
尨: { add: [méng], reason: Used in 尨茸 }
氿: { add: [guǐ], reason: Used in 氿泉 }
玚: { add: [chàng], reason: Classical word for a ritual jade }
椹: { add: [zhēn], reason: Classical variant of 砧 }
瘥: { add: [cuó], reason: Classical word for disease }
鲭: { add: [zhēng], reason: Classical word for a stew of fish and meat }
擿: { add: [zhì], reason: Classical variant of 掷 }
蹢: { add: [zhí], reason: Used in 蹢躅 }
亹: { add: [mén], reason: Classical word for a river gorge }
涴: { add: [wò], reason: Verb meaning to soil }
湑: { add: [xǔ], reason: Classical word meaning strained or luxuriant }
婼: { add: [chuò], reason: Classical word meaning disobedient }
薁: { add: [yù], reason: Plant name in 诗经 }
螣: { add: [tè], reason: Insect name in 诗经 }
啴: { add: [tān], reason: Used in 啴啴 in 诗经 }
掞: { add: [shàn], reason: Classical verb meaning to unfold }
佴: { add: [èr], reason: Classical word for an assistant }
枹: { add: [fú], reason: Classical word for a drumstick }
伲: { add: [nì], reason: Dialect first-person pronoun }
畬: { add: [shē], reason: Classical word for slash-and-burn farming }
隩: { add: [yù], reason: Classical word for a bend in a riverbank }
阆: { add: [láng], reason: Used in 闶阆 }
亡: { add: [wú], reason: Used in the textbook poem 清平乐·村居 }
柴: { add: [zhài], reason: Used in the title of the textbook poem 鹿柴 }
乾: { add: [gān], reason: The traditional form of 干 in 干燥 }

# Readings that Unihan lacks for characters outside the standard table.
伝: { add: [chuán], reason: A form of 传 }
価: { add: [jià], reason: A form of 价 }
囲: { add: [wéi], reason: A form of 围 }
曽: { add: [céng], reason: A form of 曾 }
籖: { add: [qiān], reason: A form of 签 }
籭: { add: [shāi], reason: A form of 筛 }
萠: { add: [méng], reason: A form of 萌 }
蝷: { add: [xī], reason: A form of 蜥 }
謸: { add: [ào], reason: A form of 傲 }
蹹: { add: [tà], reason: A form of 踏 }
躹: { add: [jū], reason: A form of 鞠 }
轝: { add: [yú], reason: A form of 舆 }
亇: { add: [gè], reason: A form of 个 }
倽: { add: [shá], reason: A form of 啥 }
岺: { add: [lǐng], reason: A form of 岭 }
掦: { add: [tī], reason: A form of 剔 }
枈: { add: [pí], reason: A form of 枇 }
桘: { add: [chuí], reason: A form of 槌 }
稡: { add: [cuì], reason: A form of 萃 }
忄: { add: [xīn], reason: A form of 心 }
扌: { add: [shǒu], reason: A form of 手 }
氵: { add: [shuǐ], reason: A form of 水 }
艹: { add: [cǎo], reason: A form of 草 }
罓: { add: [wǎng], reason: A form of 网 }
禇: { add: [chǔ], reason: A form of 褚 }
鄓: { add: [jú], reason: A form of 郹 }
诶: { add: [ēi, ěi, èi], reason: CC-CEDICT gives the sense this reading }
笩: { add: [pèi], reason: 康熙字典 gives the sense this reading }
胐: { add: [kū], reason: 康熙字典 gives the sense this reading }
褁: { add: [zhí], reason: 康熙字典 gives the sense this reading }
飹: { add: [liǔ], reason: 康熙字典 gives the sense this reading }
蚵: { add: [é], reason: CC-CEDICT gives the sense this reading }
鈽: { add: [bù], reason: CC-CEDICT gives the sense this reading }
钸: { add: [bù], reason: CC-CEDICT gives the sense this reading }
