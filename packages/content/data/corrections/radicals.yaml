# Changes to the radicals that the rules in docs/radicals.md derive. Each group lists characters by radical form.
- action: promote
  reason: GF 0012 takes a multi-stroke radical from this undivided character; older dictionaries use its first stroke
  radicals:
    ⺊: 上
    卜: 卡
    冂: 用
    凵: 击出
    卩: 卫
    力: 办
    干: 平
    大: 央头
    口: 吏
    尸: 尺
    巳: 巴
    弓: 弗
    木: 本术柬
    戈: 戊戌成我

- action: replace
  reason: Dictionaries of every edition take a multi-stroke radical from this character, not its first stroke
  radicals:
    匚: 巨
    丷: 丫弟兼
    人: 个
    勹: 勿匆
    几: 凡
    亠: 亡六亦亥亭氓
    刀: 刃
    ⺈: 象
    又: 叉
    大: 太
    尢: 尤
    小: 少
    囗: 四
    尸: 尽
    斤: 斥
    立: 产
    肀: 肃

- action: replace
  reason: The rules select a fragment of the decomposition under which no dictionary lists the character
  radicals:
    一: 丝丽甚棘
    丨: 临
    丿: 乖
    丶: 举
    十: 丧
    人: 会
    亠: 亮
    又: 叛
    口: 向器嚣
    木: 枣
    戈: 戚
    龵: 拜
    爫: 孵
    月: 赢
    米: 粤

- action: promote
  reason: GF 0012 takes a single stroke at the top, left, bottom or outside of the character
  radicals:
    一: 元灭丛画昼囊
    丨: 旧师
    丿: 币卵系
    乛: 司

- action: promote
  reason: GF 0012 takes this radical from inside a component
  radicals:
    十: 戴
    厂: 愿
    八: 岔盆
    人: 合命念拿盒愈
    匕: 冀
    亠: 卒毫豪
    ⺈: 豫
    士: 喜
    艹: 幕慕
    广: 腐鹰
    宀: 案塞赛蜜
    彐: 录
    戈: 咸威
    日: 量
    氵: 鸿
    氺: 黎
    业: 凿
    癶: 凳
    音: 赣

- action: promote
  reason: Both parts are radicals, and the common school answer is the right, lower or inner one
  radicals:
    十: 卓
    儿: 党
    刂: 刊列划剂
    又: 受
    土: 垄垦墨
    廾: 弃
    口: 吉善
    巾: 常
    夕: 够
    女: 姜娄
    木: 栗
    车: 辈辉
    攵: 攻放
    日: 旬曾
    贝: 负贡贰
    水: 汞
    斤: 斩
    月: 育
    欠: 次欲
    心: 忌恳悉
    示: 票
    皿: 盘
    矢: 矣
    页: 顷
    虫: 蜀
    米: 粟粥
    羽: 耀
    糸: 紊累
    豕: 豚
    隹: 雅
    韦: 韩

- action: add
  reason: Other dictionaries use this radical, whose strokes overlap or merge with the rest of the character
  radicals:
    十: 升半单
    冂: 甩
    丷: 半
    儿: 免兔
    匕: 化
    亠: 主膏赢
    冖: 罕
    凵: 凸凹
    又: 及
    厶: 云
    干: 午年并
    土: 垂
    廾: 升
    大: 夫失夹美
    屮: 出
    王: 主
    曰: 曲更
    灬: 焉
    甘: 甚
    田: 甲申电由畅
    舌: 舍舒
    衣: 表哀衰衷裹褒
    ⺶: 养
    豕: 象豫
    里: 重
    音: 章
    高: 膏

- action: add
  reason: Older school dictionaries use a single stroke of the character
  radicals:
    一: 无丑枣哥
    丿: 兆向卑粤
    乛: 九发

- action: add
  reason: The character is itself a radical in GF 0011, but older dictionaries and lessons use one of its parts
  radicals:
    亠: 高
    丷: 首
    ⺈: 色龟
    文: 齐
    灬: 黑
    禾: 香
    立: 音

- action: add
  reason: The semantic component is a radical
  radicals:
    口: 占
    山: 密
    子: 享
    马: 腾
    木: 采亲寨
    车: 舆
    灬: 庶
    目: 冒

- action: remove
  reason: The source refers to an older glyph or to a fragment of a larger radical
  radicals:
    一: 丢
    冂: 冒
    丷: 美羡
