# Changes to the structure that the rules in docs/radicals.md derive.
- structure: framed
  reason: Components sit in the gaps of another component (镶嵌)
  characters: 坐巫乖乘爽噩奭豳夾來乗爾
- structure: halfEnclosed
  reason: One component covers two or three sides of the other
  characters: 向画幽皮彧
- structure: enclosed
  reason: 囗 surrounds the other components
  characters: 圙囧囶圀
- structure: leftRight
  reason: A single stroke, or the second half of a narrow pair, is not a column of its own
  characters: 临修候喉猴讹纵攸倏脩翛枞
- structure: leftRight
  reason: The two halves stand side by side, although IDS overlaps them
  characters: 以兆戢戠
- structure: topBottom
  reason: Two of the three tiers form one component
  characters: 合兴谷鱼育参骨养益畏商粤奥善舆膏苔真旁菩惹薯霎孽
- structure: topBottom
  reason: School divides the character into an upper and a lower part, although IDS nests them
  characters: 孕危兔凿鼎
- structure: topMiddleBottom
  reason: Three stacked tiers, two of which IDS merges into one operand
  characters: 亭亮毫豪壳壶索袁冥量喜囊叠暴莫蒙曾寡宽寒赛劳荣荤莹
