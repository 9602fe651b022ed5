# Changes to the structure that the rules in docs/radicals.md derive.
- structure: framed
  reason: Components sit in the gaps of another component (镶嵌)
  characters: 坐巫乖乘爽噩奭豳夾來乗爾
- structure: halfEnclosed
  reason: One component covers two or three sides of the other
  characters: 向画幽皮老考孝者彧
- structure: enclosed
  reason: 囗 surrounds the other components
  characters: 圙囧囶圀
- structure: leftRight
  reason: A single stroke is not a column of its own
  characters: 临修候攸倏脩翛
- structure: leftRight
  reason: School teaches the right part (付, 化, 叚, 段, 解) as one component
  characters: 喉猴讹靴纵枞附咐拊驸跗鲋袱洑鞭咿咻貅假暇瑕锻缎椴煅懈獬澥僻湃溺搦捌拗坳呦蚴黝靿
- structure: leftRight
  reason: The two halves stand side by side, although IDS overlaps them
  characters: 以兆戢戠
- structure: topBottom
  reason: Two of the three tiers form one component
  characters: 合兴谷鱼育参骨养益畏商粤奥善舆膏苔真旁菩惹薯霎孽佥奂苕荜炱荸畚萋棻罴箬箅窸簟簪荛𪨶崽晷皋贲
- structure: topBottom
  reason: School divides the character into an upper and a lower part, although IDS nests them
  characters: 孕危兔凿鼎嫠漦釐齑
- structure: topMiddleBottom
  reason: Three stacked tiers, two of which IDS merges into one operand
  characters: 亭亮毫豪壳壶索袁冥量喜囊叠暴莫蒙曾寡宽寒赛劳荣荤莹嬴蠃亳襄爨
