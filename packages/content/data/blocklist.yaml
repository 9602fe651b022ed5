# Rejected wherever they occur in the lexicon, also inside longer text.
terms: [
  性交, 做爱, 性爱, 性欲, 情欲, 色情, 淫荡, 淫乱, 卖淫, 奸淫, 强奸, 通奸, 妓女, 妓院, 娼妓, 嫖客, 嫖娼, 婊子, 阴茎, 阴道, 阴户,
  处女膜, 房事, 情妇, 情夫, 偷情, 裸奔, 犯贱, 贱人, 贱货, 骚货, 傻逼, 他妈的, 王八蛋, 狗日, 弱智, 脑残, 娘炮, 黑鬼, 支那,
  ]
# Rejected as a headword, example word, synonym or antonym.
words: [
  # Insults, demeaning names and adult subjects
  混蛋, 浑蛋, 滚蛋, 笨蛋, 蠢货, 蠢猪, 白痴, 杂种, 王八, 放屁, 狗屁, 泼妇, 荡妇, 瞎子, 聋子, 瘸子, 傻子, 秃子, 残废, 鬼子,
  小三, 二奶, 情人, 调情, 好色, 色狼, 色鬼, 性感, 裸体, 艳遇, 风骚, 发情, 调戏, 姘头, 变态, 神经病, 自杀, 上吊, 吸毒,
  # Misspelt idioms
  走头无路, 甘败下风, 迫不急待, 再接再励, 一愁莫展, 穿流不息, 谈笑风声, 按步就班, 默守成规, 世外桃园, 金壁辉煌, 不径而走,
  一如继往, 变本加利, 出奇不意, 兴高彩烈, 名列前矛, 莫明其妙, 直接了当, 自抱自弃, 病入膏盲, 悬梁刺骨, 一股作气, 出人投地,
  ]
