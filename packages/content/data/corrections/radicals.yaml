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
    戈: 戊戌成我戍
    止: 正
    臼: 臾
    白: 皕

- action: replace
  reason: School dictionaries take a multi-stroke radical from this character, not its first stroke
  radicals:
    匚: 巨
    丷: 丫弟兼
    勹: 勿匆
    几: 凡
    亠: 亡六亦亥亭氓亳卞
    刀: 刃
    ⺈: 象刍
    又: 叉
    大: 太
    尢: 尤尨
    小: 少
    囗: 四
    尸: 尽
    斤: 斥
    立: 产
    肀: 肃
    氏: 氐
    ⺶: 羌
    隹: 隺

- action: replace
  reason: The rules select a stroke or fragment that is not a plausible answer
  radicals:
    一: 丝丽甚棘亟丞
    丨: 临
    丿: 乖睾
    丶: 举
    十: 丧
    亠: 亮
    又: 叛
    口: 向器嚣
    木: 枣
    戈: 戚戢
    龵: 拜
    爫: 孵
    月: 赢嬴羸蠃
    米: 粤
    虫: 蠢蠹
    土: 堇

- action: promote
  reason: GF 0012 takes a single stroke at the top, left, bottom or outside of the character
  radicals:
    一: 元灭丛画昼囊亘
    丨: 旧师
    丿: 币卵系
    乛: 司
    乙: 乞

- action: promote
  reason: GF 0012 takes this radical from inside a component
  radicals:
    十: 戴
    厂: 愿
    八: 岔盆
    匕: 冀
    亠: 卒毫豪
    ⺈: 豫
    士: 喜
    艹: 幕慕
    广: 腐鹰
    宀: 案塞赛蜜
    戈: 咸威
    日: 量
    氵: 鸿
    氺: 黎
    癶: 凳
    音: 赣
    ⺮: 纂

- action: promote
  position: top
  reason: GF 0012 takes the top of the character, which IDS merges into a larger component
  radicals:
    人: 今令合命念拿盒愈俞
    彐: 录
    业: 凿

- action: replace
  position: top
  reason: School dictionaries take the top of the character, which the rules do not separate
  radicals:
    人: 个会佥侴

- action: promote
  position: top
  reason: The component is the flat 曰, which IDS writes as 日
  radicals:
    曰: 曼最

- action: promote
  position: bottom
  reason: The component is the flat 曰, which IDS writes as 日
  radicals:
    曰: 曹替曾

- action: promote
  reason: Both parts are radicals, and the common school answer is the right, lower or inner one
  radicals:
    十: 卓
    儿: 党
    刂: 刊列划剂
    又: 受变
    土: 垄垦墨垒
    廾: 弃
    口: 吉善
    巾: 常
    夕: 够
    女: 姜娄
    木: 栗栾
    车: 辈辉
    攵: 攻放
    日: 旬
    贝: 负贡贰
    水: 汞
    斤: 斩
    月: 育
    欠: 次欲
    心: 忌恳悉恋
    示: 票
    皿: 盘
    矢: 矣
    页: 顷
    虫: 蜀
    米: 粟粥
    羽: 耀
    糸: 紊累纛
    豕: 豚
    隹: 雅
    韦: 韩
    弓: 弯
    子: 孽
    手: 挛

- action: add
  reason: Other dictionaries use this radical, whose strokes overlap or merge with the rest of the character
  radicals:
    十: 升半单卅
    冂: 甩
    丷: 半
    儿: 免兔
    匕: 化
    亠: 主膏赢帝旁嬴羸蠃
    冖: 罕
    凵: 凸凹
    又: 及
    厶: 云
    干: 午年并
    土: 垂
    廾: 升
    大: 夫失夹美夬奉
    屮: 出
    王: 主
    曰: 曲更
    灬: 焉
    甘: 甚
    田: 甲申电由畅畢
    舌: 舍舒
    衣: 表哀衰衷裹褒衮袤裒襄裛衺袌袞袠袬袲裏裦裵褁褎褏褢褭褱褻襃
    ⺶: 养
    豕: 象豫
    里: 重
    音: 章
    高: 膏
    彡: 彧
    金: 釜
    氺: 滕
    罒: 睾
    黾: 鼍
    木: 棗棘
    幺: 幾
    戈: 载栽哉裁

- action: add
  reason: Older school dictionaries use a single stroke of the character
  radicals:
    一: 无丑枣哥
    丿: 兆向卑粤
    乛: 九发亟丞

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
    十: 支
    土: 至
    月: 青
    自: 鼻

- action: add
  reason: A component that carries the meaning, or that older dictionaries index by, is a radical
  radicals:
    口: 占加如知杏回尚
    山: 密
    子: 享好李
    木: 采亲寨呆困闲集床宋
    灬: 庶杰
    目: 冒
    人: 囚闪坐巫
    卜: 外
    八: 只
    匕: 此死
    厶: 公
    卩: 叩
    力: 男幼虏
    讠: 辩
    大: 尖乔
    女: 安要耍
    小: 孙
    寸: 夺守耐辱
    廾: 卉戒
    工: 式
    巾: 吊
    彡: 修
    氵: 茫萍衍
    攵: 赦致牧枚
    斗: 科魁
    斤: 匠析所
    日: 间者鲁
    月: 明
    欠: 吹
    止: 企
    殳: 役般
    毛: 尾
    水: 尿冰
    火: 秋耿
    犬: 臭器突默吠
    王: 全皇闰碧
    玉: 宝
    戈: 贼
    贝: 员
    车: 库
    马: 闯
    田: 奋备
    石: 岩
    示: 宗
    羽: 扇
    页: 硕烦嚣
    虫: 闽
    糸: 徽
    豕: 家
    隹: 霍

- action: remove
  reason: The source refers to an older glyph, a phonetic component or a fragment of a larger radical
  radicals:
    一: 丢
    冂: 冒冕冔
    丷: 美羡
    人: 内两来
    匚: 汇
    力: 历穷
    厶: 尝
    日: 畅簪
    车: 珲
    贝: 箦
    见: 笕
    龙: 庞
    音: 黯
