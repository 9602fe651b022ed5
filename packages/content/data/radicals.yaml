# The 201 radicals of GF 0011 by index, each with its main form first. docs/radicals.md describes the fields.
1:
  一: { strokeCount: 1, name: 横 }
2:
  丨: { strokeCount: 1, name: 竖 }
  亅: { strokeCount: 1, name: 竖钩 }
3:
  丿: { strokeCount: 1, name: 撇, aliases: ㇒ }
4:
  丶: { strokeCount: 1, name: 点 }
5:
  乛: { strokeCount: 1, name: 折, aliases: 𠃌𠃍𠃊𠃋⺄㇇ }
  乙: { strokeCount: 1, name: 乙部 }
  乚: { strokeCount: 1, name: 竖弯钩 }
6:
  十: { strokeCount: 2, position: top }
7:
  厂: { strokeCount: 2, position: top }
  ⺁: { strokeCount: 2, name: 厂字头, aliases: 𠂆 }
8:
  匚: { strokeCount: 2, name: 区字框, aliases: 匸 }
9:
  卜: { strokeCount: 2, position: right }
  ⺊: { strokeCount: 2, name: 卜字头 }
10:
  冂: { strokeCount: 2, name: 同字框, aliases: ⺆ }
11:
  八: { strokeCount: 2, position: top }
  丷: { strokeCount: 2, name: 倒八 }
12:
  人: { strokeCount: 2, position: top, aliases: 𠆢 }
  亻: { strokeCount: 2, name: 单人旁 }
  入: { strokeCount: 2, position: top }
13:
  勹: { strokeCount: 2, name: 包字头 }
14:
  儿: { strokeCount: 2, position: bottom }
15:
  匕: { strokeCount: 2, position: right }
16:
  几: { strokeCount: 2, position: top, aliases: 𠘨𠘧 }
17:
  亠: { strokeCount: 2, name: 京字头 }
18:
  冫: { strokeCount: 2, name: 两点水 }
19:
  冖: { strokeCount: 2, name: 秃宝盖 }
20:
  凵: { strokeCount: 2, name: 凶字框 }
21:
  卩: { strokeCount: 2, name: 单耳旁 }
  㔾: { strokeCount: 2, name: 卷字底 }
22:
  刀: { strokeCount: 2, position: right }
  刂: { strokeCount: 2, name: 立刀旁 }
  ⺈: { strokeCount: 2, name: 斜刀头, aliases: 𠂊 }
23:
  力: { strokeCount: 2, position: right }
24:
  又: { strokeCount: 2 }
25:
  厶: { strokeCount: 2, name: 私字儿 }
26:
  廴: { strokeCount: 2, name: 建之旁 }
27:
  干: { strokeCount: 3 }
28:
  工: { strokeCount: 3 }
29:
  土: { strokeCount: 3, names: { left: 提土旁 } }
  士: { strokeCount: 3, position: top }
30:
  艹: { strokeCount: 3, name: 草字头 }
  艸: { strokeCount: 6, position: inner }
31:
  寸: { strokeCount: 3, position: right }
32:
  廾: { strokeCount: 3, name: 弄字底 }
33:
  大: { strokeCount: 3, position: top }
34:
  尢: { strokeCount: 3, name: 尤字旁 }
  兀: { strokeCount: 3, position: bottom }
35:
  弋: { strokeCount: 3, name: 弋字旁 }
36:
  小: { strokeCount: 3, position: top, aliases: 𡭔 }
  ⺌: { strokeCount: 3, name: 小字头 }
37:
  口: { strokeCount: 3 }
38:
  囗: { strokeCount: 3, name: 国字框 }
39:
  山: { strokeCount: 3 }
40:
  巾: { strokeCount: 3 }
41:
  彳: { strokeCount: 3, name: 双人旁 }
42:
  彡: { strokeCount: 3, name: 三撇 }
43:
  夕: { strokeCount: 3 }
44:
  夂: { strokeCount: 3, name: 折文, aliases: 夊 }
45:
  丬: { strokeCount: 3, name: 将字旁 }
  爿: { strokeCount: 4 }
46:
  广: { strokeCount: 3, position: top }
47:
  门: { strokeCount: 3, position: frame }
  門: { strokeCount: 8, name: 门字框 }
48:
  宀: { strokeCount: 3, name: 宝盖 }
49:
  辶: { strokeCount: 3, name: 走之 }
  辵: { strokeCount: 7, position: inner }
50:
  彐: { strokeCount: 3, position: top, aliases: 𫜹⺕ }
  彑: { strokeCount: 3, position: top }
51:
  尸: { strokeCount: 3, position: top }
52:
  己: { strokeCount: 3 }
  已: { strokeCount: 3, position: inner }
  巳: { strokeCount: 3, position: top }
53:
  弓: { strokeCount: 3 }
54:
  子: { strokeCount: 3 }
55:
  屮: { strokeCount: 3, position: inner }
56:
  女: { strokeCount: 3 }
57:
  飞: { strokeCount: 3, position: inner }
  飛: { strokeCount: 9, name: 飞部 }
58:
  马: { strokeCount: 3 }
  馬: { strokeCount: 10 }
59:
  幺: { strokeCount: 3 }
60:
  巛: { strokeCount: 3, name: 三拐 }
61:
  王: { strokeCount: 4, aliases: 𤣩 }
  玉: { strokeCount: 5, position: bottom }
62:
  无: { strokeCount: 4, position: inner }
  旡: { strokeCount: 4, position: right }
63:
  韦: { strokeCount: 4 }
  韋: { strokeCount: 9 }
64:
  木: { strokeCount: 4, aliases: 朩 }
65:
  支: { strokeCount: 4, position: right }
66:
  犬: { strokeCount: 4, position: right }
  犭: { strokeCount: 3, name: 反犬旁 }
67:
  歹: { strokeCount: 4, name: 歹字旁 }
68:
  车: { strokeCount: 4 }
  車: { strokeCount: 7 }
69:
  牙: { strokeCount: 4 }
70:
  戈: { strokeCount: 4, name: 戈字旁 }
71:
  比: { strokeCount: 4, position: top }
72:
  瓦: { strokeCount: 4, position: right }
73:
  止: { strokeCount: 4 }
74:
  攴: { strokeCount: 4, position: right }
  攵: { strokeCount: 4, name: 反文旁 }
75:
  日: { strokeCount: 4 }
  曰: { strokeCount: 4, position: top, aliases: 冃 }
76:
  贝: { strokeCount: 4 }
  貝: { strokeCount: 7 }
77:
  水: { strokeCount: 4, position: bottom }
  氵: { strokeCount: 3, name: 三点水 }
  氺: { strokeCount: 5, name: 水字底 }
78:
  见: { strokeCount: 4, position: right }
  見: { strokeCount: 7, position: right }
79:
  牛: { strokeCount: 4, position: bottom }
  牜: { strokeCount: 4, name: 牛字旁 }
80:
  手: { strokeCount: 4, position: bottom }
  扌: { strokeCount: 3, name: 提手旁 }
  龵: { strokeCount: 4, position: top, names: { top: 手字头, left: 手字旁, inner: 手部 } }
81:
  气: { strokeCount: 4, position: top }
82:
  毛: { strokeCount: 4 }
83:
  长: { strokeCount: 4, position: inner }
  镸: { strokeCount: 7, name: 长字旁 }
  長: { strokeCount: 8, name: 长部 }
84:
  片: { strokeCount: 4 }
85:
  斤: { strokeCount: 4, position: right }
86:
  爪: { strokeCount: 4 }
  爫: { strokeCount: 4, name: 爪字头 }
87:
  父: { strokeCount: 4, position: top }
88:
  月: { strokeCount: 4, aliases: ⺝⺼ }
89:
  氏: { strokeCount: 4, position: top }
90:
  欠: { strokeCount: 4, position: right }
91:
  风: { strokeCount: 4 }
  風: { strokeCount: 9 }
92:
  殳: { strokeCount: 4, position: right }
93:
  文: { strokeCount: 4 }
94:
  方: { strokeCount: 4 }
95:
  火: { strokeCount: 4 }
  灬: { strokeCount: 4, name: 四点底 }
96:
  斗: { strokeCount: 4, position: right }
97:
  户: { strokeCount: 4, position: top, aliases: 戶戸 }
98:
  心: { strokeCount: 4, position: bottom }
  忄: { strokeCount: 3, name: 竖心旁 }
  ⺗: { strokeCount: 4, name: 竖心底 }
99:
  毋: { strokeCount: 4, position: inner }
  母: { strokeCount: 5, position: bottom }
100:
  示: { strokeCount: 5, position: bottom }
  礻: { strokeCount: 4, name: 示字旁 }
101:
  甘: { strokeCount: 5 }
102:
  石: { strokeCount: 5 }
103:
  龙: { strokeCount: 5, position: top }
  龍: { strokeCount: 16, position: top }
104:
  业: { strokeCount: 5, position: top }
105:
  目: { strokeCount: 5 }
106:
  田: { strokeCount: 5 }
107:
  罒: { strokeCount: 5, name: 四字头 }
108:
  皿: { strokeCount: 5, position: bottom }
109:
  生: { strokeCount: 5 }
110:
  矢: { strokeCount: 5 }
111:
  禾: { strokeCount: 5 }
112:
  白: { strokeCount: 5 }
113:
  瓜: { strokeCount: 5, position: right }
114:
  鸟: { strokeCount: 5, position: right, names: { right: 鸟字边 } }
  鳥: { strokeCount: 11, position: right, names: { right: 鳥字边 } }
115:
  疒: { strokeCount: 5, name: 病字头 }
116:
  立: { strokeCount: 5 }
117:
  穴: { strokeCount: 5, position: top }
118:
  疋: { strokeCount: 5, position: bottom }
  ⺪: { strokeCount: 5, name: 疋字旁, aliases: 𤴔 }
119:
  皮: { strokeCount: 5 }
120:
  癶: { strokeCount: 5, name: 登字头 }
121:
  矛: { strokeCount: 5 }
122:
  耒: { strokeCount: 6 }
123:
  老: { strokeCount: 6, position: top }
  耂: { strokeCount: 4, name: 老字头 }
124:
  耳: { strokeCount: 6 }
125:
  臣: { strokeCount: 6 }
126:
  覀: { strokeCount: 6, name: 西字头, aliases: 襾 }
  西: { strokeCount: 6, position: top }
127:
  而: { strokeCount: 6 }
128:
  页: { strokeCount: 6, position: right, names: { right: 页字边 } }
  頁: { strokeCount: 9, position: right, names: { right: 頁字边 } }
129:
  至: { strokeCount: 6 }
130:
  虍: { strokeCount: 6, name: 虎字头 }
  虎: { strokeCount: 8 }
131:
  虫: { strokeCount: 6 }
132:
  肉: { strokeCount: 6, position: bottom }
133:
  缶: { strokeCount: 6 }
134:
  舌: { strokeCount: 6 }
135:
  竹: { strokeCount: 6, position: inner }
  ⺮: { strokeCount: 6, name: 竹字头, aliases: 𥫗 }
136:
  臼: { strokeCount: 6, position: top }
  𦥑: { strokeCount: 7, name: 臼字头 }
137:
  自: { strokeCount: 6, position: top }
138:
  血: { strokeCount: 6 }
139:
  舟: { strokeCount: 6 }
140:
  色: { strokeCount: 6, position: right }
141:
  齐: { strokeCount: 6 }
  齊: { strokeCount: 14 }
142:
  衣: { strokeCount: 6, position: bottom }
  衤: { strokeCount: 5, name: 衣字旁 }
143:
  羊: { strokeCount: 6 }
  ⺶: { strokeCount: 6, position: top, names: { top: 羊字头, left: 羊字旁, inner: 羊部 } }
  ⺷: { strokeCount: 6, name: 羊字头, aliases: 𦍌 }
144:
  米: { strokeCount: 6 }
145:
  聿: { strokeCount: 6, position: right }
  肀: { strokeCount: 4, name: 聿部 }
  ⺻: { strokeCount: 5, name: 聿字头 }
146:
  艮: { strokeCount: 6, position: right }
147:
  羽: { strokeCount: 6, position: right }
148:
  糸: { strokeCount: 6, position: bottom }
  纟: { strokeCount: 3, name: 绞丝旁 }
  糹: { strokeCount: 6, name: 绞丝旁 }
149:
  麦: { strokeCount: 7 }
  麥: { strokeCount: 11 }
150:
  走: { strokeCount: 7 }
151:
  赤: { strokeCount: 7 }
152:
  豆: { strokeCount: 7 }
153:
  酉: { strokeCount: 7 }
154:
  辰: { strokeCount: 7, position: top }
155:
  豕: { strokeCount: 7 }
156:
  卤: { strokeCount: 7 }
  鹵: { strokeCount: 11 }
157:
  里: { strokeCount: 7 }
158:
  足: { strokeCount: 7, position: bottom }
  ⻊: { strokeCount: 7, name: 足字旁, aliases: 𧾷 }
159:
  邑: { strokeCount: 7, position: bottom }
  阝: { strokeCount: 2, name: 右耳旁, aliases: ⻏ }
160:
  身: { strokeCount: 7 }
161:
  釆: { strokeCount: 7 }
162:
  谷: { strokeCount: 7 }
163:
  豸: { strokeCount: 7 }
164:
  龟: { strokeCount: 7, position: inner }
  龜: { strokeCount: 17, name: 龟部 }
165:
  角: { strokeCount: 7 }
166:
  言: { strokeCount: 7, position: bottom, aliases: 訁 }
  讠: { strokeCount: 2, name: 言字旁 }
167:
  辛: { strokeCount: 7 }
168:
  青: { strokeCount: 8, aliases: 靑 }
169:
  龺: { strokeCount: 8, name: 朝字旁, aliases: 𠦝 }
170:
  雨: { strokeCount: 8, position: top }
171:
  非: { strokeCount: 8, position: top }
172:
  齿: { strokeCount: 8 }
  齒: { strokeCount: 15 }
173:
  黾: { strokeCount: 8, position: bottom }
  黽: { strokeCount: 13, position: bottom }
174:
  隹: { strokeCount: 8, position: right }
175:
  阜: { strokeCount: 8, position: inner }
  阝: { strokeCount: 2, name: 左耳旁, aliases: ⻖ }
176:
  金: { strokeCount: 8, position: bottom, aliases: 釒 }
  钅: { strokeCount: 5, name: 金字旁 }
177:
  鱼: { strokeCount: 8 }
  魚: { strokeCount: 11 }
178:
  隶: { strokeCount: 8, position: inner }
179:
  革: { strokeCount: 9 }
180:
  面: { strokeCount: 9 }
181:
  韭: { strokeCount: 9, position: bottom }
182:
  骨: { strokeCount: 9 }
183:
  香: { strokeCount: 9 }
184:
  鬼: { strokeCount: 9 }
185:
  食: { strokeCount: 9, position: bottom }
  饣: { strokeCount: 3, name: 食字旁 }
  飠: { strokeCount: 8, name: 食字旁, aliases: 𩙿 }
186:
  音: { strokeCount: 9 }
187:
  首: { strokeCount: 9 }
188:
  髟: { strokeCount: 10, name: 鬓字头 }
189:
  鬲: { strokeCount: 10 }
190:
  鬥: { strokeCount: 10, position: frame }
191:
  高: { strokeCount: 10 }
192:
  黄: { strokeCount: 11 }
  黃: { strokeCount: 12 }
193:
  麻: { strokeCount: 11, position: top }
194:
  鹿: { strokeCount: 11, position: top }
195:
  鼎: { strokeCount: 12, position: bottom }
196:
  黑: { strokeCount: 12 }
197:
  黍: { strokeCount: 12 }
198:
  鼓: { strokeCount: 13, position: top }
199:
  鼠: { strokeCount: 13 }
200:
  鼻: { strokeCount: 14 }
201:
  龠: { strokeCount: 17 }
