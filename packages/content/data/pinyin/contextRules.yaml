# Readings that depend on context. A key is a word or a character as segmentation yields it, or a quoted character.
# `before` and `after` are regular expressions for the adjacent text, and the first matching rule applies.
# A test checks the reading of the key's last occurrence in each example. See docs/pinyin.md.

# Particles and suffixes
地:
  - { reading: de, before: '(.)\1|一.一.|有.有.|[成大]片|大把|平等|执着|沉着|求是|气和|[温柔平随]和', example: 一下一下地敲 }
  - { reading: dì, before: '(^|\P{sc=Han}).?', example: 地太干 }
  - { reading: dì, before: '[的块片亩把等着在到进从于和与或是指表各该某此之两满天]', example: 一块地 }
  - { reading: dì, before: '[跺碰铺翻挖踩撑挨种耕浇拖扫触离锄犁蹬占拱擦踏泥土洼低菜麦]|[头人]下|沙石|满了|了一|青草|尖点|[代时][楚秦越吴齐蜀燕赵鲁晋]', example: 用农具翻地 }
  - { reading: dì, after: '[里的坼]|方言|裂?$', example: 山崩地裂 }
  - { reading: de, example: 他飞快地跑 }
得:
  - { reading: de, before: '[受吃做办忘管跑走]', after: 了, example: 他办得了 }
  - { reading: dé, after: '[了的着奖病]|冠军|第.名|满分|好处', example: 她得了第一 }
  - { reading: dé, before: '[一二三四五六七八九]{2}|制', after: '[一二三四五六七八九，。]', example: 二三得六 }
  - { reading: děi, before: '[我你他她们还就总也都]', example: 我得走了 }
  - { reading: dé, before: '^|\P{sc=Han}|[或而所可不]', example: 因山而得 }
  - { reading: de, example: 跑得很快 }
着:
  - { reading: zháo, before: 点, after: '以?后', example: 也指点着后冒烟的香 }
  - { reading: zhuó, before: '[脚膝尖起先头]', after: 地, example: 脚尖着地 }
  - { reading: zháo, before: '[不得猜]|没找|没睡', example: 摸不着 }
了:
  - { reading: liǎo, before: '(?<![通告得])知', example: 树上有知了 }
  - { reading: liǎo, before: '\p{sc=Han}不|[受吃做办忘管跑走]得', example: 搬不了 }
过:
  - { reading: guò, after: '[了来去头多着]', example: 煮过了头 }
  - { reading: guo, before: '[说学有见做用吃听看写读到去来生历害选工腌泡煮烧耕琢切立打住钓阉叮助付想理发剪刮洗尝削当下表犯帮教闹应踩刷拖变晒酵炒]', example: 学过的字 }
子:
  - { reading: zǐ, before: '^|\P{sc=Han}|[的石走之和指是字患]', example: 子、丑、寅 }
  - { reading: zi, example: 酒坛子 }
儿:
  - { reading: r, before: '(?![的生小])\p{sc=Han}', example: 细棍儿 }

# Polyphones that are words by themselves
长:
  - { reading: zhǎng, before: 丛生, example: 一丛丛生长的草 }
  - { reading: cháng, before: '[很变又最太真细拉加较更多样么米长有路]|时间', example: 白天变长了 }
  - { reading: zhǎng, after: '[得着出在满成好了高到刺相叶]|有(?!短)|不[大高出]', example: 草长得快 }
只:
  - { reading: zhī, before: 一只, example: 一只只帆船 }
  - { reading: zhī, before: '[像是]', after: 小, example: 像只小蝴蝶 }
  - { reading: zhī, before: '[一二两三四五六七八九十百千万几这那每哪整半]', example: 三只鸟 }
为:
  - { reading: wéi, before: '[结释归多誉称变分改较极最更尤甚广化选评封视定译名约尊]|(?<![可所])以[^，。；]{1,8}', example: 以船为家 }
  - { reading: wéi, after: '官|人[正诚老处厚忠和不，。、]', example: 为人正直 }
还:
  - { reading: huán, after: '不清(?!楚)|不完|[上清钱债了]', example: 债还不清 }
  - { reading: huán, before: '\p{sc=Han}', after: '[，。]', example: 借了书要按时还。 }
种:
  - { reading: zhǒng, before: '[一二两三四五六七八九十百千万几这那每哪各别某多同]', example: 两种草 }
  - { reading: zhòng, after: '[在着下了树花草菜过出满]|庄稼', example: 院里种着花 }
当:
  - { reading: dàng, before: '[把拿][^，。；]{1,12}', example: 把唱歌当工作 }
  - { reading: dàng, after: '[成做作]|一回事|理由|凭证|招牌|虚词|旗子|宝贝|借口|记号|证明|“.+”讲|厚待|[钱柴饭菜药][用烧吃]', example: 可以当柴烧 }
量:
  - { reading: liáng, after: '[过出了]|一[量下]|长|身高|体温', example: 量过以后 }
  - { reading: liáng, before: 量一, example: 量一量 }
数:
  - { reading: shǔ, after: '[了着]|不[过完]', example: 他数了三遍 }
干:
  - { reading: gān, before: 湿了再, example: 湿了再干 }
  - { reading: gàn, after: 或不干, example: 少干或不干 }
  - { reading: gàn, after: '的活|不完|[农杂]活|一[套番]|伤天|害人|体力|各种|起来|了很|[活完出到这就]|[坏正好]事|什么|得[好很]', example: 干坏事 }
  - { reading: gàn, before: '[树人再肯去己敢]|逼着|一起|[得时]不|力地|怎么|做、|接着|努力|[么事]也不|少干或不', example: 别人干的 }
行:
  - { reading: háng, before: '[在一二两三四五几每这那]|一行', example: 很在行的人 }
重:
  - { reading: chóng, after: '重?叠|[写做来]', example: 把作业重写一遍 }
处:
  - { reading: chǔ, before: 所, example: 所处的位置 }
教:
  - { reading: jiào, before: '[信传入之]|“不', example: “不教胡马度阴山” }
  - { reading: jiāo, example: 爷爷教我下棋 }
空:
  - { reading: kòng, after: 出, example: 空出地方 }
倒:
  - { reading: dào, after: '过来|垃圾|[着出进入水茶酒掉是放]', example: 把水倒进杯子 }
背:
  - { reading: bēi, after: '起(?!.{0,3}[诗文词])|在[背肩身]|上书包', example: 背起书包 }
转:
  - { reading: zhuǎn, after: '[到过开向]', example: 走着转到另一边 }
  - { reading: zhuàn, after: '[圈着得的起]|个不|[了完]?[一几]圈|来转去', example: 转得太快 }
  - { reading: zhuàn, before: '[着圆]|转来|一起', example: 围着转 }
曲:
  - { reading: qū, after: '[着起]', example: 曲着腿 }
中:
  - { reading: zhòng, before: '[挑选猜射击]', example: 被挑中的人 }
  - { reading: zhòng, after: 了, example: 他中了一箭 }
发:
  - { reading: fa, before: '[梳剃洗指]头', after: '(?![麻炎])', example: 梳头发 }
  - { reading: fà, before: 护, example: 抹上护发膏 }
铺:
  - { reading: pù, before: '[店的床药小上下卧]', after: '[，。、里]|$', example: 街上的小铺。 }
  - { reading: pū, example: 铺在地上 }
结:
  - { reading: jiē, after: '[着了的满]?(?!婚)[^，。]{0,6}([果瓜籽]|种子|橡子|红豆)', example: 桑树结的果实 }
  - { reading: jiē, before: '[藤树]上?|植物|果实', example: 果实结在土里 }
缝:
  - { reading: fèng, after: 儿, example: 出现缝儿 }
  - { reading: fèng, before: '[骨石的小细条道进把门墙儿牙从]|孔[、或]|现了|骨头', example: 一条缝 }
漂:
  - { reading: piāo, example: 漂在水面上 }
觉:
  - { reading: jiào, before: '睡.{1,2}|[一个午]', example: 睡完觉 }
  - { reading: jiào, after: 睡, example: 觉睡得很香 }
扎:
  - { reading: zā, after: '[紧起成]|着?.{0,3}辫', example: 两头扎紧 }
吐:
  - { reading: tù, before: '[想又]', example: 又吐又泻 }
划:
  - { reading: huà, after: '出来|[成给归]', example: 划出来的区域 }
调:
  - { reading: tiáo, after: '[正成匀好]|在一起', example: 把弓调正 }
闷:
  - { reading: mēn, after: '着?烧|在', example: 闷在屋里 }
炸:
  - { reading: zhá, after: '着吃|油条|[鸡鱼熟]', example: 可以炸着吃 }
糊:
  - { reading: hù, after: 状, example: 指糊状的东西 }
  - { reading: hù, before: '[的成]', example: 很稠的糊 }
场:
  - { reading: cháng, after: '[大小秋春暴]?[雨雪风病火灾]|冰雹', example: 这场冰雹 }
露:
  - { reading: lòu, after: '[在着了不]', example: 露在外面 }
盛:
  - { reading: chéng, after: '东西|多少|[饭水着满酒汤食在]', example: 碗里盛着汤 }
系:
  - { reading: jì, after: '[着好在紧住]|鞋带|红领巾', example: 系着围裙 }
担:
  - { reading: dàn, before: '[挑一两]', example: 两担柴 }
磨:
  - { reading: mò, after: '成[粉面]', example: 磨成面粉 }
挨:
  - { reading: ái, after: '[打骂了]|批评', example: 挨了批评 }
斗:
  - { reading: dǒu, before: '[一二两三四五六七八九十几]', example: 三斗米 }
撒:
  - { reading: sǎ, after: '[下种在到上满]', example: 撒在地里 }
扇:
  - { reading: shān, after: '[风着]', example: 扇着翅膀 }
佛:
  - { reading: fó, example: 对佛的尊称 }
卜:
  - { reading: bǔ, example: 卜问吉凶 }
杆:
  - { reading: gǎn, before: '[一两几]', example: 一杆枪 }
都:
  - { reading: dū, before: '[指离的]国', example: 古时指国都 }
  - { reading: dū, before: '(?<![一肯规决])定|[建迁]', after: '[在于]', example: 明朝定都在南京 }
冲:
  - { reading: chòng, after: 鼻, example: 气味冲鼻子 }
折:
  - { reading: shé, after: '了[，。、]', example: 棍子折了。 }
气:
  - { reading: qi, before: 和, after: '[，。、地的]', example: 待人亲近、和气。 }
待:
  - { reading: dāi, after: '在|下去|[了不]', example: 待在原地 }
应:
  - { reading: yìng, before: 跟着, example: 跟着应一声 }
散:
  - { reading: sǎn, before: 松又, example: 又松又散 }

# Quoted characters whose first reading occurs only inside words or as a particle
“卜”:
  - { reading: bǔ, example: “卜”提示读音 }
“佛”:
  - { reading: fó, example: “佛”提示读音 }
“了”:
  - { reading: liǎo, after: 提示, example: “了”提示读音 }

# Words with two pronunciations, and words whose characters may belong to different words
东西:
  - { reading: dōng xī, after: '方向|走向|南北', example: 东西方向的路 }
  - { reading: dōng xī, before: '南北.?|厅堂|横贯', example: 厅堂东西两边 }
地方:
  - { reading: dì fāng, after: '官|政府|长官|武装', example: 地方长官 }
  - { reading: dì fāng, before: '(军队|中央)[和或与]', example: 军队或地方的大官 }
精神:
  - { reading: jīng shen, before: '[有没很又真]|[没来]了|[打提]不?起|长得|点儿', example: 打起精神 }
多少:
  - { reading: duō shǎo, before: '[的、]|表示', after: '(?!号)', example: 东西的多少 }
大意:
  - { reading: dà yì, before: '的|段落|文章|全[书文]', example: 课文的大意 }
结果:
  - { reading: jiē guǒ, after: '[实子]', example: 能结果实 }
  - { reading: jiē guǒ, before: '开花.?', example: 先开花再结果 }
正当:
  - { reading: zhèng dāng, after: '[中时我他她]|大家', example: 正当我出门时 }
教会:
  - { reading: jiào huì, before: '基督|天主|的', example: 那里的教会 }
煮熟:
  - { reading: zhǔ shú, example: 把饭煮熟 }
一点:
  - { reading: yī diǎn, before: '凌晨|下午|夜里|半夜|点到', example: 下午一点 }
穿着:
  - { reading: chuān zhuó, after: '打扮|朴素|讲究|[，。”]', example: 他穿着朴素 }
  - { reading: chuān zhe, example: 穿着白衬衫 }
背着:
  - { reading: bèi zhe, after: '太阳|别人|[光手]', example: 背着太阳的一面 }
点着:
  - { reading: diǎn zhe, after: '别的|[头手]', example: 他点着头 }
着想:
  - { reading: zhe xiǎng, before: 急, example: 急着想做 }
着手:
  - { reading: zhe shǒu, before: '[空拉握牵背举拍挥伸招搓摆甩挽连]', example: 拉着手 }
着眼:
  - { reading: zhe yǎn, before: '[瞪眯睁闭眨斜红]', example: 瞪着眼看 }
了结:
  - { reading: le jié, before: 打成?, example: 打了结的绳子 }
得到:
  - { reading: de dào, before: '[做看听找办买摸闻]', example: 做得到 }
  - { reading: de dào, after: 处, example: 多得到处都是 }
得出:
  - { reading: de chū, before: '[想看说听认做拿]', example: 亏你想得出 }
高地:
  - { reading: gāo de, before: 高, example: 高高地举着 }
天地:
  - { reading: tiān de, before: 天, example: 一天天地长大 }
地下:
  - { reading: de xià, after: '[着起了雨雪]|个不', example: 雨哗哗地下着 }
指头:
  - { reading: zhǐ tóu, before: '^|[，；”也来时专多还里]', example: 也指头脑 }
地道:
  - { reading: dì dao, before: '[很真不]', example: 做得很地道 }
一打:
  - { reading: yì dǎ, after: '[就开]', example: 一打就垮 }
人家:
  - { reading: rén jia, before: '[管害让恨向给]|等着', example: 不管人家愿不愿意 }
遍地:
  - { reading: biàn de, before: 遍, example: 一遍遍地练习 }
圈地:
  - { reading: quān de, before: '圈一?', example: 一圈一圈地绕 }
着火:
  - { reading: zhe huǒ, before: '[烧燃喷围举]', example: 烧着火的炉子 }
把手:
  - { reading: bǎ shou, before: '[有的个带门车圈着住]', example: 有把手的杯子 }
  - { reading: bǎ shǒu, example: 把手放在袖子里 }
大地:
  - { reading: dà de, before: 大, example: 大大地感到意外 }
薄地:
  - { reading: báo de, before: 薄, example: 薄薄地切下 }
成长:
  - { reading: chéng cháng, after: '[条方串长]', example: 切成长条 }
闷气:
  - { reading: mèn qì, before: '[的生]', example: 心里的闷气 }
一级:
  - { reading: yī jí, before: 国家, example: 国家一级运动员 }
  - { reading: yì jí, example: 比县高一级 }
想得到:
  - { reading: xiǎng de dào, before: '哪里|谁能?', example: 哪里想得到 }
  - { reading: xiǎng dé dào, example: 很想得到 }
重重:
  - { reading: zhòng zhòng, after: '[地的撞]', example: 重重地放下 }
上卷:
  - { reading: shàng juǎn, before: '[往向]', example: 把裤腿往上卷 }
伏地:
  - { reading: fú de, before: 一起一, example: 一起一伏地前进 }
