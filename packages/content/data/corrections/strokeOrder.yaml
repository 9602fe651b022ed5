# Changes to the outlines of hanzi-writer-data. docs/strokes.md describes the format.

# Wrong order.
兜: { order: [3, 4, 5, 6, 7, 1, 2], reason: 兜 starts with 白 }
篼: { order: [9, 10, 11, 12, 13, 7, 8], reason: 兜 starts with 白 }
蔸: { order: [6, 7, 8, 9, 10, 4, 5], reason: 兜 starts with 白 }
冉: { order: [4, 3], reason: 冉 has its 竖 before both 横 }
媾: { order: [12, 11], reason: 冉 has its 竖 before both 横 }
篝: { order: [15, 14], reason: 冉 has its 竖 before both 横 }
耩: { order: [15, 14], reason: 冉 has its 竖 before both 横 }
聃: { order: [10, 9], reason: 冉 has its 竖 before both 横 }
苒: { order: [7, 6], reason: 冉 has its 竖 before both 横 }
觏: { order: [9, 8], reason: 冉 has its 竖 before both 横 }
鞲: { order: [18, 17], reason: 冉 has its 竖 before both 横 }
髯: { order: [14, 13], reason: 冉 has its 竖 before both 横 }
蚺: { order: [10, 9], reason: 冉 has its 竖 before both 横 }
遘: { order: [9, 8], reason: 冉 has its 竖 before both 横 }
冓: { order: [9, 8], reason: 冉 has its 竖 before both 横 }
構: { order: [13, 12], reason: 冉 has its 竖 before both 横 }
溝: { order: [12, 11], reason: 冉 has its 竖 before both 横 }
爯: { order: [8, 7], reason: 冉 has its 竖 before both 横 }
稱: { order: [13, 12], reason: 冉 has its 竖 before both 横 }
講: { order: [16, 15], reason: 冉 has its 竖 before both 横 }
購: { order: [16, 15], reason: 冉 has its 竖 before both 横 }
寝: { order: [5, 6, 4], reason: 丬 ends in 竖 }
滚: { order: [7, 6], reason: 公 has 撇 before 点 }
磙: { order: [9, 8], reason: 公 has 撇 before 点 }
衮: { order: [4, 3], reason: 公 has 撇 before 点 }
盖: { order: [6, 5], reason: 𦍌 ends in 横 }
翰: { order: [12, 15, 11, 9, 10, 14, 16, 13], reason: 人 precedes 羽 and each 习 starts with 横折钩 }
瀚: { order: [15, 18, 14, 12, 13, 17, 19, 16], reason: 人 precedes 羽 and each 习 starts with 横折钩 }
肠: { order: [6, 5], reason: 𠃓 starts with its turning stroke }
衙: { order: [7, 8, 9, 10, 11, 12, 13, 4, 5, 6], reason: The middle part precedes 亍 }
銜: { order: [7, 4, 9, 10, 11, 12, 13, 14, 8, 5, 6], reason: The middle part precedes 亍 }
髓: { order: [11, 10], reason: 左 starts with 横 }
遀: { order: [2, 1], reason: 左 starts with 横 }
隨: { order: [4, 3], reason: 左 starts with 横 }
虐: { order: [9, 8], reason: 虐 ends in its long 横 }
谑: { order: [11, 10], reason: 虐 ends in its long 横 }
瘧: { order: [14, 13], reason: 虐 ends in its long 横 }
謔: { order: [16, 15], reason: 虐 ends in its long 横 }
夔: { order: [8, 9, 10, 11, 12, 13, 4, 5, 6, 7], reason: 自 precedes 止 }
犪: { order: [12, 13, 14, 15, 16, 17, 8, 9, 10, 11], reason: 自 precedes 止 }
毂: { order: [9, 8, 11, 10, 13, 12], reason: 车 ends in 提 and 殳 is 撇 横折弯 横撇 捺 }
燮: { order: [5, 6, 7, 8, 9, 10, 11, 1, 2, 3, 4], reason: 言 precedes both 火 }
躞: { order: [12, 13, 14, 15, 16, 17, 18, 8, 9, 10, 11], reason: 言 precedes both 火 }
皲: { order: [6, 5], reason: On the left 车 ends in 提 }
郓: { order: [6, 5], reason: On the left 车 ends in 提 }
蒯: { order: [3, 1, 2], reason: 艹 starts with 横 }
袤: { order: [7, 8, 9, 5, 3, 11, 4, 10, 6], reason: 矛 precedes the lower part of 衣 }
裒: { order: [7, 8, 9, 10, 5, 4, 3, 12, 11, 6], reverse: [5, 11], reason: 臼 precedes the lower part of 衣 and two medians run backward }
齑: { order: [15, 6, 7, 8, 9, 10, 11, 12, 13, 14], reason: 齐 is complete before 韭 }
尨: { order: [5, 6, 7, 4], reason: The 点 is last }
芈: { order: [2, 1], reason: The first stroke is 竖 }
羋: { order: [2, 1], reason: The first stroke is 竖 }
陧: { order: [8, 7], reason: 土 starts with 横 }
憲: { order: [7, 6], reason: The three 横 precede the 竖 }
牠: { order: [4, 3], reason: 牜 ends in 提 }
鍾: { order: [16, 15], reason: 重 ends in two 横 }
螞: { order: [13, 6], reason: The 点 of 虫 is swapped with the first of 灬 }
來: { order: [6, 2, 3, 4, 5], reason: 來 has its 竖 before 从 }
賚: { order: [6, 2, 3, 4, 5], reason: 來 has its 竖 before 从 }
徠: { order: [9, 5, 6, 7, 8], reason: 來 has its 竖 before 从 }
淶: { order: [9, 5, 6, 7, 8], reason: 來 has its 竖 before 从 }
棶: { order: [10, 6, 7, 8, 9], reason: 來 has its 竖 before 从 }
睞: { order: [11, 7, 8, 9, 10], reason: 來 has its 竖 before 从 }
嗇: { order: [5, 6, 1, 2, 3, 4], reason: 嗇 starts with 横 and 竖 }
墻: { order: [8, 9, 4, 5, 6, 7], reason: 嗇 starts with 横 and 竖 }
牆: { order: [9, 10, 5, 6, 7, 8], reason: 嗇 starts with 横 and 竖 }
穡: { order: [10, 11, 6, 7, 8, 9], reason: 嗇 starts with 横 and 竖 }
爾: { order: [5, 6, 4], reason: 冂 precedes the middle 竖 }
璽: { order: [5, 6, 4], reason: 冂 precedes the middle 竖 }
邇: { order: [5, 6, 4], reason: 冂 precedes the middle 竖 }
彌: { order: [8, 9, 7], reason: 冂 precedes the middle 竖 }
瀰: { order: [11, 12, 10], reason: 冂 precedes the middle 竖 }
禰: { order: [9, 10, 8], reason: 冂 precedes the middle 竖 }
廄: { order: [10, 9], reason: 殳 starts with 撇 }
俠: { order: [6, 7, 8, 9, 4, 5], reason: The long 撇 and 捺 follow the small parts as in 夹 }
匧: { order: [5, 6, 7, 8, 3, 4], reason: The long 撇 and 捺 follow the small parts as in 夹 }
夾: { order: [4, 5, 6, 7, 2, 3], reason: The long 撇 and 捺 follow the small parts as in 夹 }
峽: { order: [7, 8, 9, 10, 5, 6], reason: The long 撇 and 捺 follow the small parts as in 夹 }
愜: { order: [8, 9, 10, 11, 6, 7], reason: The long 撇 and 捺 follow the small parts as in 夹 }
挾: { order: [7, 8, 9, 10, 5, 6], reason: The long 撇 and 捺 follow the small parts as in 夹 }
浹: { order: [7, 8, 9, 10, 5, 6], reason: The long 撇 and 捺 follow the small parts as in 夹 }
狹: { order: [7, 8, 9, 10, 5, 6], reason: The long 撇 and 捺 follow the small parts as in 夹 }
篋: { order: [11, 12, 13, 14, 9, 10], reason: The long 撇 and 捺 follow the small parts as in 夹 }
蛺: { order: [10, 11, 12, 13, 8, 9], reason: The long 撇 and 捺 follow the small parts as in 夹 }
郟: { order: [4, 5, 6, 7, 2, 3], reason: The long 撇 and 捺 follow the small parts as in 夹 }
陜: { order: [6, 7, 8, 9, 4, 5], reason: The long 撇 and 捺 follow the small parts as in 夹 }
陝: { order: [6, 7, 8, 9, 4, 5], reason: The long 撇 and 捺 follow the small parts as in 夹 }
頰: { order: [4, 5, 6, 7, 2, 3], reason: The long 撇 and 捺 follow the small parts as in 夹 }

# Wrong direction.
雌: { reverse: [5], reason: On the left 此 has 横 before 竖提 }
邶: { reverse: [4], reason: On the left 北 has 横 before 竖提 }
麒: { reverse: [10], reason: On the left 鹿 has 横 before its last 竖提 }
麟: { reverse: [10], reason: On the left 鹿 has 横 before its last 竖提 }
哌: { reverse: [8], reason: The 撇 runs upward }
笫: { reverse: [7], reason: The 撇 runs rightward }

# One stroke drawn as two.
棻: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
爇: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
苧: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
茀: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
莿: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蒟: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蒻: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蓂: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
藨: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘘: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
嚄: { join: [[5, 7]], order: [5, 4], reason: 艹 has one 横 }
彟: { join: [[8, 10]], order: [8, 7], reason: 艹 has one 横 }
蒐: { join: [[2, 4], [9, 11]], order: [2, 1, 10, 9], reason: 艹 has one 横 and 鬼 one long 撇 }
櫆: { join: [[9, 11]], order: [10, 9], reason: 鬼 has one long 撇 }
魆: { join: [[5, 7]], order: [6, 5], reason: 鬼 has one long 撇 }
冪: { join: [[4, 6]], order: [4, 3], reason: 艹 has one 横 }
剳: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
勵: { join: [[4, 6]], order: [4, 3], reason: 艹 has one 横 }
勸: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
厲: { join: [[4, 6]], order: [4, 3], reason: 艹 has one 横 }
嘩: { join: [[5, 7]], order: [5, 4], reason: 艹 has one 横 }
囈: { join: [[5, 7]], order: [5, 4], reason: 艹 has one 横 }
囌: { join: [[5, 7]], order: [5, 4], reason: 艹 has one 横 }
夢: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
寬: { join: [[5, 7]], order: [5, 4], reason: 艹 has one 横 }
懞: { join: [[5, 7]], order: [5, 4], reason: 艹 has one 横 }
暱: { join: [[7, 9]], order: [7, 6], reason: 艹 has one 横 }
曄: { join: [[6, 8]], order: [6, 5], reason: 艹 has one 横 }
楛: { join: [[6, 8]], order: [6, 5], reason: 艹 has one 横 }
樺: { join: [[6, 8]], order: [6, 5], reason: 艹 has one 横 }
權: { join: [[6, 8]], order: [6, 5], reason: 艹 has one 横 }
歡: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
濛: { join: [[5, 7]], order: [5, 4], reason: 艹 has one 横 }
瀟: { join: [[5, 7]], order: [5, 4], reason: 艹 has one 横 }
獲: { join: [[5, 7]], order: [5, 4], reason: 艹 has one 横 }
癘: { join: [[7, 9]], order: [7, 6], reason: 艹 has one 横 }
矇: { join: [[7, 9]], order: [7, 6], reason: 艹 has one 横 }
穫: { join: [[7, 9]], order: [7, 6], reason: 艹 has one 横 }
糢: { join: [[8, 10]], order: [8, 7], reason: 艹 has one 横 }
糲: { join: [[10, 12]], order: [10, 9], reason: 艹 has one 横 }
臟: { join: [[6, 8]], order: [6, 5], reason: 艹 has one 横 }
舊: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
艻: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
苲: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
茲: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
荊: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
莊: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
莖: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
莧: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
華: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
萠: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
萬: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
葄: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
葉: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
葷: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蒓: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蒔: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蒞: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蒭: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蒼: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蓋: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蓔: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蓮: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蓴: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蓽: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蔔: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蔣: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蔥: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蔭: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蕎: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蕑: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蕒: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蕓: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蕕: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蕘: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蕠: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蕢: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蕩: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蕪: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蕭: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蕷: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
薈: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
薊: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
薌: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
薑: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
薦: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
薶: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
薺: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
藇: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
藍: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
藒: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
藘: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
藝: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
藥: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
藪: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
藹: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
藺: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘄: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘆: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘇: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘊: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘋: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘚: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘞: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘢: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘭: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘵: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘺: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蘿: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
蠣: { join: [[10, 12]], order: [10, 9], reason: 艹 has one 横 }
蠨: { join: [[8, 10]], order: [8, 7], reason: 艹 has one 横 }
衊: { join: [[8, 10]], order: [8, 7], reason: 艹 has one 横 }
襪: { join: [[7, 9]], order: [7, 6], reason: 艹 has one 横 }
觀: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
諾: { join: [[9, 11]], order: [9, 8], reason: 艹 has one 横 }
謊: { join: [[9, 11]], order: [9, 8], reason: 艹 has one 横 }
謨: { join: [[9, 11]], order: [9, 8], reason: 艹 has one 横 }
護: { join: [[9, 11]], order: [9, 8], reason: 艹 has one 横 }
貓: { join: [[9, 11]], order: [9, 8], reason: 艹 has one 横 }
躉: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
躪: { join: [[9, 11]], order: [9, 8], reason: 艹 has one 横 }
邁: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
錨: { join: [[10, 12]], order: [10, 9], reason: 艹 has one 横 }
鑊: { join: [[10, 12]], order: [10, 9], reason: 艹 has one 横 }
铓: { join: [[7, 9]], order: [7, 6], reason: 艹 has one 横 }
顴: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
饃: { join: [[10, 12]], order: [10, 9], reason: 艹 has one 横 }
驀: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
驊: { join: [[12, 14]], order: [12, 11], reason: 艹 has one 横 }
驚: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }
鶓: { join: [[2, 4]], order: [2, 1], reason: 艹 has one 横 }

# Outlines that no reordering can correct.
瞋: { exclude: true, reason: Drawn with 眞 for 真 }
瑱: { exclude: true, reason: Drawn with 眞 for 真 }
禛: { exclude: true, reason: Drawn with 眞 for 真 }
鬒: { exclude: true, reason: Drawn with 眞 for 真 }
稙: { exclude: true, reason: 直 is drawn with 竖折 for its last 横 }
窣: { exclude: true, reason: 穴 is drawn with 竖弯 for its last 点 }
窸: { exclude: true, reason: 穴 is drawn with 竖弯 for its last 点 }
窅: { exclude: true, reason: 穴 is drawn with 竖弯 for its last 点 }
冏: { exclude: true, reason: 八 is drawn with a turning stroke for 点 }
矞: { exclude: true, reason: 八 is drawn with a turning stroke for 点 }
圙: { exclude: true, reason: 八 is drawn with a turning stroke for 点 }
箓: { exclude: true, reason: Drawn with 彔 for 录 }
鹍: { exclude: true, reason: 比 is drawn with 撇 and 竖弯钩 for 横 and 竖提 }
蠹: { exclude: true, reason: The outline is divided at the wrong points }
啫: { exclude: true, reason: The outline is divided at the wrong points }
薳: { exclude: true, reason: 袁 is drawn with 竖提 for 竖 }
脩: { exclude: true, reason: Drawn with 攵 for 夂 }
亹: { exclude: true, reason: Two strokes of the middle part share one outline }
虒: { exclude: true, reason: Drawn with 儿 for 几 }
猇: { exclude: true, reason: Drawn with 儿 for 几 }
溦: { exclude: true, reason: Drawn with 儿 for 几 }
煙: { exclude: true, reason: Drawn with 西 for 覀 }
眽: { exclude: true, reason: Drawn with 竖提 for 竖 }
蝨: { exclude: true, reason: Drawn with 撇 for its first 竖 }
