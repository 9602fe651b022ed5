# Word pronunciations that replace those of the word sources, in the lexicon's override notation. See docs/pinyin.md.
- reason: Both pronunciations are standard and differ in meaning; the first is the default
  words: >-
    东西(xi) 东西(xī) 地方(fang) 地方(fāng) 朝(zhāo)阳 朝(cháo)阳 大(dài)夫(fu) 大(dà)夫(fū) 大意(yi) 大意(yì)
    精神(shén) 精神(shen) 人家(jiā) 人家(jia) 地道(dào) 地道(dao) 多少(shao) 多少(shǎo) 过去(qù) 过去(qu)
    落(luò)下 落(là)下 好(hǎo)事 好(hào)事 结(jié)果 结(jiē)果 当(dāng)时 当(dàng)时 当(dāng)年 当(dàng)年
    转(zhuàn)动 转(zhuǎn)动 正当(dàng) 正当(dāng) 教(jiāo)会 教(jiào)会 大(dà)王(wáng) 大(dài)王(wang)
    穿着(zhuó) 穿着(zhe) 背(bēi)着 背(bèi)着 倒数(shǔ) 倒数(shù) 一(yì)晃(huǎng) 一(yí)晃(huàng)
    同行(xíng) 同行(háng) 好(hǎo)吃 好(hào)吃 转(zhuǎn)向 转(zhuàn)向 分子(zǐ) 分(fèn)子(zǐ)
- reason: The neutral tone is standard, and the preferred source omits it
  words: >-
    口袋(dai) 挖苦(ku) 大人(ren)
    告诉(su) 名字(zi) 主意(yi) 晌午(wu) 早上(shang) 晚上(shang) 清楚(chu) 打扮(ban) 脑袋(dai) 厉害(hai) 关系(xi)
    学生(sheng) 扁担(dan) 棉花(hua) 和尚(shang) 铁匠(jiang) 木匠(jiang) 石匠(jiang) 运气(qi) 养活(huo) 比画(hua)
    唾沫(mo) 尺寸(cun) 分寸(cun) 价钱(qian) 架势(shi) 厚实(shi) 舒坦(tan) 数落(luo) 眨巴(ba) 泥巴(ba) 哼唧(ji) 扒拉(la)
    提溜(liu) 糊弄(nong) 邪乎(hu) 腻烦(fan) 憋闷(men) 烙铁(tie) 炊帚(zhou) 笊篱(li) 蒺藜(li) 轱辘(lu) 咂摸(mo) 趿拉(la)
    虼蚤(zao) 家什(shi) 长虫(chong) 差(chāi)事(shi) 富余(yu) 名气(qi) 节气(qi) 气数(shu) 帅气(qi) 牛气(qi) 提防(fang)
    特务(wu) 记号(hao) 帮手(shou) 把手(shou) 做作(zuo) 告示(shi) 央告(gao) 拉扯(che) 摔打(da) 阎王(wang) 痒痒(yang)
    砖头(tou) 镐头(tou) 榫头(tou) 斧头(tou) 镢头(tou) 藠头(tou) 笼头(tou) 上头(tou) 姨父(fu) 菱角(jiao) 花哨(shao)
    山药(yao) 胡琴(qin) 卖弄(nong) 尸首(shou) 奸细(xi) 辈分(fen) 啰唆(suo) 唧咕(gu) 泥鳅(qiu) 老鸹(gua) 褡裢(lian)
    秫秸(jie) 髯口(kou) 妞妞(niu) 连累(lei) 劈柴(chai) 服侍(shi) 底下(xia) 夜里(li) 本事(shi) 门道(dao) 鲜亮(liang)
    妥当(dang) 自在(zai) 脊梁(liang) 滑溜(liu) 生意(yi) 打听(ting) 打发(fa) 八哥(ge) 抽搭(da) 赏钱(qian) 大爷(ye)
    大方(fang) 道子(zi) 疲沓(ta) 体己(ji) 估衣(yi) 摆设(she) 前边(bian) 后边(bian) 左边(bian) 右边(bian) 上边(bian)
    下边(bian) 里边(bian) 外边(bian) 南边(bian) 西边(bian) 北边(bian) 差不(bu)多 差不(bu)离 冷不(bu)防 说不(bu)定
    引得(de) 难处(chu) 披散(san) 糊里(li)糊涂 盘缠(chan) 学问(wen) 书记(ji) 麻利(li) 方丈(zhang)
    鞋匠(jiang) 皮匠(jiang) 灵便(bian) 过家家(jia) 莲蓬(peng) 薪水(shui) 门路(lu) 寿星(xing) 支使(shi) 丈母(mu)娘
    磕巴(ba) 磕打(da) 袼褙(bei) 腌臜(za) 撺弄(nong) 逗弄(nong) 砚台(tai) 斗箕(ji) 斯文(wen) 干事(shi) 身上(shang)
    排子(zi)车 黑咕(gu)隆咚 鼓鼓(gu)囊囊 土里(li)土气 邋里(li)邋遢(tā) 啰里(li)啰唆(suō)
- reason: The word contains a word with a neutral tone
  words: >-
    拿主意(yi) 馊主意(yi) 打主意(yi) 碰运气(qi) 山药(yao)蛋 赔不是(shi) 玫瑰(gui)花 乔装打扮(ban) 红高粱(liang)
    耍脾气(qi) 机灵(ling)鬼 小气(qi)鬼 早上(shang)好 葫芦(lu)丝 枇杷(pa)膏 竹篱笆(ba) 挖空心思(si) 铁蒺藜(li) 车轱辘(lu)
    到时候(hou) 天底下(xia) 组成部分(fen) 一小部分(fen) 费力气(qi) 血缘关系(xi) 心里头(tou) 皮包骨头(tou) 二十四节气(qi)
    老地方(fang) 乡下(xia)人 鹌鹑(chun)蛋 眨眼睛(jing) 山大(dài)王(wang)
- reason: Textbooks print the full tone where the preferred source has a neutral one
  words: >-
    哈哈(hā) 熟悉(xī) 气氛(fēn) 喉咙(lóng) 樱桃(táo) 妈咪(mī) 茉莉(lì)花 茉莉(lì)花茶 逍遥自在(zài) 结结巴巴(bā)
    那边(biān) 大道理(lǐ) 呼啦(lā) 哇啦(lā) 刺(cī)啦(lā) 木樨(xī)肉 星星(xīng)之火 痛痛(tòng)快快 舒舒(shū)服(fú)服(fú)
    魁梧(wú) 蹊跷(qiāo) 木吒(zhā)
- reason: The preferred source confuses the syllable ér with 儿化
  words: 托儿(ér)所 屈戌儿(r)
- reason: The preferred source has the wrong reading of a polyphone
  words: >-
    禾场(cháng) 吆五喝(hè)六 扇(shàn)坠 窗扇(shàn) 翻箱倒(dǎo)箧 出血(xuè) 必得(děi) 下咽(yàn) 好(hào)学 秃发(fà)
    计量(liàng) 抛头露(lù)面 圩(xū)场(cháng) 转(zhuǎn)败为胜 眸子(zǐ) 诃子(zǐ) 正(zhēng)月十五
- reason: No source has a usable pronunciation, and the first reading of the polyphone is wrong
  words: 剪发(fà) 邱少(shào)云 锹把(bà) 噂沓(tà) 黄澄(dèng)澄(dèng)
- reason: The tone rule for 一 or 不 assumes the first reading of the next polyphone
  words: 一唱一(yí)和(hè) 宁(nìng)死不(bù)降(xiáng)
    一(yí)哄(hòng)而散 硕果累(léi)累(léi) 造血(xuè) 抽血(xiě) 茁长(zhǎng)
- reason: No source has the word, and its parts suggest another reading
  words: >-
    东躲西藏(cáng) 草长(zhǎng)莺飞 管乐(yuè) 军长(zhǎng) 变废为(wéi)宝 为(wéi)时尚早 敏而好(hào)学 判卷(juàn)
    哆哆嗦(suō)嗦 挨挨(āi)挤挤 鬈曲(qū) 都(dū)邑 芥子(zǐ) 走走(zǒu)停停 漂(piào)漂(piào)亮亮 清清楚(chǔ)楚
    模模糊(hú)糊(hú) 稳稳当(dāng)当 顺顺当(dāng)当 东都(dū) 小组长(zhǎng) 滴滴答(dā)答(dā) 零零散(sǎn)散(sǎn) 钟子(zǐ)期
    兵将(jiàng) 早点铺(pù) 勇将(jiàng) 神将(jiàng) 包子(zi)铺(pù) 君迁子(zǐ) 剃发(fà) 曲(qū)曲(qū)折折 船缝(fèng)
- reason: The word has the form of a question such as 好不好, but is not one
  words: 见怪不(bú)怪 爱理不(bù)理
- reason: 一 is an ordinal, which keeps its first tone
  words: 一(yī)流 一(yī)级
- reason: The second syllable of a reduplicated verb is neutral
  words: >-
    试试(shi) 拍拍(pai) 舔舔(tian) 碰碰(peng) 做做(zuo) 走走(zou) 想想(xiang) 听听(ting) 摸摸(mo) 闻闻(wen) 尝尝(chang)
    问问(wen) 眨眨(zha) 挥挥(hui) 歇歇(xie) 聊聊(liao) 瞧瞧(qiao) 瞅瞅(chou) 猜猜(cai) 找找(zhao) 洗洗(xi) 擦擦(ca)
    帮帮(bang) 玩玩(wan) 坐坐(zuo) 读读(du) 讲讲(jiang) 算算(suan) 揉揉(rou) 伸伸(shen) 招招(zhao)手 摇摇(yao)头
    点点(dian)头 抓抓(zhua) 挠挠(nao) 搓搓(cuo) 写写(xie) 补补(bu) 谈谈(tan)
