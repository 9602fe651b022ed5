# Characters with the structure `single` (独体字). Their radical is the whole character or its first stroke.

# The 256 characters that GF 0013 (现代常用独体字规范) lists, grouped by stroke count.
gf0013: >-
  一乙
  二十丁厂七卜八人入儿匕几九刁了刀力乃又
  三干于工土士才下寸大丈与万上小口山巾千川个夕久么凡丸及广亡门丫义之尸己已巳弓子卫也女刃飞习叉马乡
  丰王开井天夫无云专丐木五不犬太歹尤车巨牙屯戈互瓦止少曰日中贝内水见午牛手气毛壬升夭长片斤爪父月氏勿丹乌六文方火为斗户心尺丑巴办予书
  玉未末击正甘世本术丙石戊龙平东卡凸业目且甲申电田由史央冉皿凹四生矢失乍禾丘白斥瓜乎用甩乐匆册鸟主立半头必永民弗出矛母
  耳亚臣吏再西百而页夹夷虫曲肉年朱臼自血囟舟亦衣产亥羊米州农
  严求甫更束两酉来卤里串我身囱言羌弟
  事雨果垂秉肃隶承
  革柬面重鬼禹首
  兼象鼠

# Standard characters outside that list whose strokes do not form two components.
otherStandard: 乏良韭弋兀廿丏爿彳亍艮豕缶甪戍刍氐尢

# Radical forms, traditional forms of single-component characters, and rare characters.
nonStandard: >-
  亻刂勹厶丷亠冫宀彡丬彐彑巛氺爫旡衤罒疋疒癶覀虍糹镸釆
  門馬鳥烏貝見頁長韋黽龜戶戸為亞
  丩丂丄丅丆丌丱丮乊乇戹曵朮氷円犮圡玍夨叏兂丒囙囘亾埀

# Components that are not dictionary entries. The strokes that IDS finds in them are not radicals.
components: 𡗗龶𠀐𰀁𧘇𠂉𠂇龷
