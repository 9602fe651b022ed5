# Stroke names by component. An entry applies to every character that contains its component.
# docs/strokes.md describes the format.

# 横撇 or 横钩
冖: { names: { 2: 横钩 }, reason: 冖 and 宀 end in a short hook }
欠: { names: { 2: 横钩 }, reason: The hook stops above 人 }
尔: { names: { 2: 横钩 }, reason: The hook stops above 小 }
饣: { names: { 2: 横钩 }, reason: The hook stops above 竖提 }
买: { names: { 1: 横钩 }, reason: A long 横 with a short hook }
皮: { names: { 1: 横钩 }, reason: A short hook above 又 }
疋: { names: { 1: 横钩 }, reason: A long 横 with a short hook }
虍: { names: { 3: 横钩 }, reason: A long 横 with a short hook }
予: { names: { 3: 横钩 }, reason: A long 横 with a short hook }
旁: { names: { 6: 横钩 }, reason: Contains 冖 }
帝: { names: { 6: 横钩 }, reason: Contains 冖 }
又: { names: { 1: 横撇 }, reason: A long 撇 }
夕: { names: { 2: 横撇 }, reason: A long 撇 }
⺈: { names: { 2: 横撇 }, reason: In 鱼 and 色 the 撇 reaches the part below }
龴: { names: { 1: 横撇 }, reason: In 令 and 甬 the 撇 continues to a 点 }
祭: { names: { 5: 横撇 }, reason: The top right is a form of 又 }
敢: { names: { 1: 横撇 }, reason: The 撇 reaches 耳 }
今: { names: { 4: 横撇 }, reason: Named like the same stroke of 令 }
了: { names: { 1: 横撇, 2: 弯钩 }, reason: The textbooks' names for 了 and 子 }
氶: { names: { 1: 横撇, 2: 弯钩 }, reason: Contains 了 }

# 竖折 or 竖弯
凵: { names: { 1: 竖折 }, reason: A sharp corner }
匚: { names: { 2: 竖折 }, reason: A sharp corner }
亡: { names: { 3: 竖折 }, reason: A sharp corner }
母: { names: { 1: 竖折 }, reason: A sharp corner }
毌: { names: { 1: 竖折 }, reason: A sharp corner }
爿: { names: { 1: 竖折 }, reason: A sharp corner }
臧: { names: { 3: 竖折 }, reason: A sharp corner }
四: { names: { 4: 竖弯 }, reason: A round corner }
𠁤: { names: { 4: 竖弯 }, reason: A round corner in 西 and 酉 }

# 横折弯钩 or 横斜钩
乙: { names: { 1: 横折弯钩 }, reason: Runs level before the hook }
九: { names: { 2: 横折弯钩 }, reason: Runs level before the hook }
执: { names: { 5: 横折弯钩 }, reason: Contains 丸 }
孰: { names: { 10: 横折弯钩 }, reason: Contains 丸 }
執: { names: { 10: 横折弯钩 }, reason: Contains 丸 }
埶: { names: { 10: 横折弯钩 }, reason: Contains 丸 }
瓦: { names: { 3: 横折弯钩 }, reason: Runs level before the hook }
凡: { names: { 2: 横折弯钩 }, reason: Runs level before the hook }
鸠: { names: { 2: 横折提 }, reason: On the left 九 ends in 提 }
鳩: { names: { 2: 横折提 }, reason: On the left 九 ends in 提 }
飞: { names: { 1: 横斜钩 }, reason: Slants down to the hook }
风: { names: { 2: 横斜钩 }, reason: Slants down to the hook }
風: { names: { 2: 横斜钩 }, reason: Slants down to the hook }
气: { names: { 4: 横斜钩 }, reason: Slants down to the hook }
卂: { names: { 1: 横斜钩 }, reason: Slants down to the hook }
𠘨: { names: { 2: 横斜钩 }, reason: The frame of 凤 and 凰 slants down to the hook }

# 斜钩 or 卧钩
心: { names: { 2: 卧钩 }, reason: Lies level }
弋: { names: { 2: 斜钩 }, reason: Slants }

# Other pairs that share a code in cnchar
阝: { names: { 1: 横撇弯钩 }, reason: Curves to the hook }
乃: { names: { 1: 横折折折钩 }, reason: Has three corners }
𠃓: { names: { 1: 横折折折钩 }, reason: Has three corners }
凹: { names: { 2: 横折折 }, reason: Has two sharp corners }
殳: { names: { 2: 横折弯 }, reason: The second corner is round }
专: { names: { 3: 竖折撇 }, reason: Ends in 撇 }
鼎: { names: { 6: 竖折折 }, reason: Ends in 竖 }
亞: { names: { 4: 竖折折, 5: 竖折折 }, reason: Both end in 竖 }
壺: { names: { 8: 竖折折, 9: 竖折折 }, reason: Contains 亞 }
龍: { names: { 11: 竖折折 }, reason: Ends in 竖 }
𠁁: { names: { 4: 竖折折, 7: 竖折折 }, reason: Both end in 竖 }

# Names that cnchar or the nearest shape gives wrongly
手: { names: { 4: 弯钩 }, reason: The textbooks' name }
虫: { names: { 5: 提 }, reason: The textbooks' example of 提 }
女: { names: { 3: 横 }, reason: The textbooks name it 横 in 女字旁 too }
𤣩: { names: { 4: 提 }, reason: 王字旁 ends in 提 in 琴 too }
㓞: { names: { 3: 提 }, reason: The last 横 of a left part rises }
望: { names: { 3: 竖提 }, reason: On the left 亡 ends in 提 }
口: { names: { 2: 横折 }, reason: A flat 口 has no hook }
尸: { names: { 1: 横折 }, reason: A flat 尸 has no hook }
廌: { names: { 4: 横折 }, reason: Drawn without a hook }
繁: { names: { 4: 横折 }, reason: Drawn without a hook }
鳖: { names: { 4: 横折 }, reason: Drawn without a hook }
蹩: { names: { 4: 横折 }, reason: Drawn without a hook }
藁: { names: { 10: 横钩 }, reason: Drawn with a short hook }
彝: { names: { 13: 竖 }, reason: Drawn without a hook }
門: { names: { 2: 横折, 4: 横, 6: 横折钩 }, reason: The halves differ only in the hook }
肅: { names: { 11: 横折 }, reason: Has one corner }
旡: { names: { 2: 撇折 }, reason: Named like the same stroke of 既 }
鼠: { names: { 13: 斜钩 }, reason: Keeps its name where it encloses another part }
巤: { names: { 15: 斜钩 }, reason: Ends like 鼠 }
壑: { names: { 9: 点 }, reason: Drawn with a blunt tip }
桊: { names: { 10: 点 }, reason: Drawn with a blunt tip }
糜: { names: { 11: 点 }, reason: Drawn with a blunt tip }
瓠: { names: { 3: 点 }, reason: Drawn with a blunt tip }
鹩: { names: { 3: 点 }, reason: Drawn with a blunt tip }
粢: { names: { 6: 点 }, reason: Drawn with a blunt tip }
蔹: { names: { 5: 点 }, reason: Drawn with a blunt tip }
鑫: { names: { 10: 点 }, reason: Drawn with a blunt tip }
飧: { names: { 12: 点 }, reason: Drawn with a blunt tip }
凼: { names: { 4: 捺 }, reason: Drawn with a pointed tip }
磬: { names: { 11: 捺 }, reason: Drawn with a pointed tip }
罄: { names: { 11: 捺 }, reason: Drawn with a pointed tip }
謦: { names: { 11: 捺 }, reason: Drawn with a pointed tip }
礞: { names: { 18: 捺 }, reason: Drawn with a pointed tip }
赇: { names: { 10: 捺 }, reason: Drawn with a pointed tip }
內: { names: { 4: 点 }, reason: Drawn with a blunt tip }
來: { names: { 1: 横, 4: 点, 6: 点 }, reason: Drawn with blunt tips }
鹡: { names: { 4: 点 }, reason: Drawn with a blunt tip }
尨: { names: { 1: 横 }, reason: Drawn with a blunt tip }
