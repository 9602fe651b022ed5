# Stroke sequences that chinese-character-strokes lacks or has wrong. docs/strokes.md describes the format.

# Components from which the sequences of standard characters outside U+4E00–9FEF are derived.
𤣩: { sequence: '1121', reason: 王字旁 is written like 王 }
𥫗: { sequence: '314314', reason: 竹字头 has 点 where 竹 has 竖 }
𢀖: { sequence: '54121', reason: The right part of 经 }
𰃮: { sequence: '44345', reason: The top of 学 }

邶: { sequence: '2111552', reason: On the left 北 has 横 and 竖提 }
鹍: { sequence: '2511151535451', reason: On the left 比 has 横 and 竖提 twice }
鵾: { sequence: '2511151532511154444', reason: Has the left part of 鹍 }
濹: { sequence: '441254312114444121', reason: 黑 has 点 and 撇 inside its frame }
殩: { sequence: '13542135454431234', reason: 粲 starts with 竖 }
虩: { sequence: '234251123421531535', reason: 小 has 撇 before 点 }
