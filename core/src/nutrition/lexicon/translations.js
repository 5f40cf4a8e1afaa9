// Chinese (simplified), Japanese and Korean words, in the form of synonyms.js. Once translated they
// combine as English does, so 鸡肉沙拉 is chicken salad. Dishes have their own names in the table.
export const TRANSLATIONS = `
  one: 一, 한, 하나 | two: 二, 两, 俩, 두 | three: 三, 세 | four: 四, 네 | five: 五, 다섯 | six: 六 | seven: 七
  eight: 八 | nine: 九 | ten: 十 | eleven: 十一 | twelve: 十二 | thirteen: 十三 | fourteen: 十四 | fifteen: 十五, 十几
  sixteen: 十六 | seventeen: 十七 | eighteen: 十八 | nineteen: 十九 | twenty: 二十 | thirty: 三十 | forty: 四十
  fifty: 五十 | sixty: 六十 | seventy: 七十 | eighty: 八十 | ninety: 九十 | hundred: 百 | half: 半, 一半, 半分, 반 | few: 几
  item: 底, 件, 个, 颗, 只, 根, 条, 粒, 枚, 张, 支, 本, つ, 개, 마리, 줄, 玉 | piece: 块, 贯, 切れ, 조각, 瓣, 알, 토막, 점 | block: 모, 丁 | quarter: 四分之一 | third: 三分之一 | slice: 片, 장, 쪽 | mini: ミニ, 미니
  bowl: 碗, 그릇, 공기 | serving: 杯, 份, 客, 人前, 인분 | glass: 잔 | plate: 盘, 碟, 皿, 접시, 판 | skewer: 串 | basket: 笼, 屉
  bottle: 瓶, 병 | can: 罐, 听, 缶, 캔 | spoon: 勺, 匙, 숟가락, 스푼 | pack: 包, 袋, 봉지, 桶, パック, 팩, 봉 | carton: 盒 | handful: 把, 줌 | bite: 口, 입
  one bowl: yi wan | two bowl: liang wan | half bowl: ban wan | one plate: yi pan | one basket: yi long
  one serving: yi bei, yi fen | two serving: liang bei | one piece: yi kuai | two piece: liang kuai
  one item: yi ge | two item: liang ge | three item: san ge | four item: si ge | five item: wu ge
  six item: liu ge | eight item: ba ge | ten item: shi ge | half item: ban ge
  g: 克, 公克, グラム, 그램 | kg: 公斤, 千克 | jin: 斤 | one liang: 一两 | two liang: 二两 | three liang: 三两 | four liang: 四两 | five liang: 五两 | ml: 毫升 | l: 升, 公升
  kcal: 大卡, 千卡, 卡路里, 卡, カロリー, 칼로리 | bowl and a half: 碗半 | item and a half: 个半 | heytea: 一点点, 古茗, 茶百道, 五十岚, 50 岚, 可不可, 迷客夏, 清心, 麻古, 沪上阿姨, 乐乐茶, 书亦, 益禾堂, 茶汤会, 大苑子, 龟记, 得正, 天仁, 贡茶, 공차, ゴンチャ, 50 lan, wushiland, milksha, kebuke, yi dian dian, yidiandian, chabaidao, chapanda, guming, auntea jenny, ten ren, tenren, yifang, yi fang, chun shui tang, naixue, linlee, xing fu tang, 幸福堂 | a little: 一点, 少许, 少量, 少し, 조금
  small: 小, 小杯, 小份, 小盛, 小盛り | medium: 中, 中杯, 中份, 并盛, 并, 并盛り | large: 大, 大杯, 大份, 大盛, 大盛り, 곱빼기 | cup: 컵 | jumbo: 超大杯, 特大
  and: 和, 跟, 与, 及, 还有, 以及, と, 랑, 이랑, 하고, 와, 과, 그리고 | with: 加, 加了, 配, 夹, 蘸, 带, 에
  no: 不要, 不加, 不另外加, 没, 没有, 没加, 没吃, 没喝, 不吃, 去 | half rice: 少饭, 饭少, 半饭, ご饭少なめ, ごはん少なめ, ライス少なめ | less: 少 | then: 然后
  had: 吃, 吃了, 喝, 喝了, 点了, 买了, 食べた, 饮んだ, 먹었어, 먹음 | some: 很多, 有, 一些, 些 | the: 的, 了, の, を, は
  小龙虾: 小龙虾 一 斤, 一 斤 小龙虾 | and: 同, 同埋 | had: 吃了点, 喝了点
  shared: 跟朋友分, 和朋友分, 跟同事分, 和同事分, 两个人分, 两人分, 分着吃, シェア, 나눠먹음
  i: 我 | today: 今天, 今日, 오늘 | yesterday: 昨天 | about: 大概, 大约, 左右, 约 | also: 还, 又, 就, 是, 也
  breakfast: 早餐, 早饭, 早上, 朝ごはん, 朝食, 아침 | lunch: 午餐, 午饭, 中午, 中饭, 昼ごはん, ランチ, 점심
  dinner: 晚餐, 晚饭, 晚上, 夕食, 저녁 | snack: 宵夜, 夜宵, 下午茶, 加餐, 零食, おやつ, 간식
  restaurant: 外卖, 招牌, 茶餐厅, 餐厅, 沙县小吃, 沙县, 早餐店, 夜市, 老乡鸡, 八方云集, 小杨, 三妈, 路易莎, 美而美, 丹丹, 东北, 老北京, 日高屋, 饺子の王将, 王将, リンガーハット, ガスト, 鸟贵族, 居酒屋, なか卯, 富士そば, 김밥천국, 컴포즈, bafang, ba fang, bafang yunji, tsui wah, 翠华, meet fresh, 鲜芋仙, beard papa, sinjeon, 신전, torikizoku, hidakaya, ohsho, nakau, sha xian, meituan, eleme, 美团, 饿了幺, wagas, 沃歌斯, 华莱士 | parisbaguette: 파리바게뜨, 파리바게트, 巴黎贝甜 | canteen: 食堂 | homemade: 自制, 自己做的, 家常 | store: 周黑鸭, 绝味, 卫龙, 三只松鼠, 良品铺子, 光明, 蒙牛, 伊利, 统一, 康师傅, 义美, 光泉, 巴比, 永和, 鲍师傅, 杨国福, 张亮, 山姆, 便利店, 超商, コンビニ, 편의점, 旺旺, 乐事, 来伊份, 百草味, 桃李, nongfu, nongfu spring, master kong, hi life, weilong, labnosh, 랩노쉬, holiland, 好利来, bao shifu, 林凤营, 瑞穗, 特仑苏, 金典, kikkoman, irohas, myungrang, 명랑 | jajang: jjajang | saizeriya: 萨莉亚, サイゼリヤ, サイゼ, saize | cafedecoral: 大家乐 | fairwood: 大快活 | dicos: 德克士 | timhowan: 添好运 | marugame: 丸亀, 丸亀制麺, 丸龟制面 | doutor: ドトール | komeda: コメダ | misterdonut: ミスド, ミスタードーナツ, misdo | sulbing: 설빙 | twosome: 투썸 | ediya: 이디야 | megacoffee: 메가커피 | paik: 빽다방 | touslesjour: 뚜레쥬르 | pxmart: 全联 | hema: 盒马 | seveneleven: セブン, セブンイレブン
  sugarfree: 无糖, 不另外加糖, 不加糖, 零糖, 走甜, 走糖 | quartersugar: 微糖, 三分糖, 三分甜 | halfsugar: 半糖, 五分糖, 五分甜
  lowsugar: 少糖, 七分糖, 七分甜, 低糖, 少甜 | regular: 全糖, 正常糖, 正常冰 | iced: 冰, 冻, 去冰, 少冰, 微冰, アイス, 아이스, 走冰 | hot: 热, 温, 常温, ホット
  boiled: 水煮, 白煮, 煮, 烫, 白灼, ゆで, 삶은 | steamed: 蒸, 清蒸 | fried: 煎, 炸, 香煎 | roasted: 烤, 구운 | grilled: 焼き
  sauteed: 炒, 清炒, 蒜蓉, 干煸, 爆炒, 素炒 | hot chocolate: 热可可, 可可, ココア, 핫초코 | braised: 卤, 红烧, 炖 | teriyaki: 照烧, 照り焼き | cold: 凉拌, 冷やし, hiyashi | haagen dazs: 하겐다즈 | meal: 套餐, セット, 세트, 정식 | spicy: 辣, 小辣, 三小辣, 大辣, 不辣, 加辣, 微辣, 中辣, 麻辣, 香辣 | plain: 原味 | fresh: 鲜, 鲜榨
  wholemeal: 全麦 | nonfat: 脱脂 | lowfat: 低脂 | whole: 全脂 | skinless: 去皮 | vegetarian: 素
  egg: 鸡蛋, 蛋, 卵, たまご, 玉子, 계란, 달걀, ji dan, jidan, エッグ, 에그 | fried egg: 荷包蛋, 目玉焼き, 계란후라이, medamayaki | boiled egg: yude tamago, yudetamago | egg white: 蛋白
  chicken: 鸡肉, 鸡, 鶏肉, チキン, 닭고기, 鶏 | chicken drumstick: 닭다리 | chicken breast: 鸡胸, 鸡胸肉, 닭가슴살, 鶏むね肉, 鶏むね, 鶏胸肉, むね肉 | chicken thigh: 鶏もも肉, 鶏もも, 鸡腿肉, 닭다리살 | chicken leg: 鸡腿 | chicken wing: 鸡翅, 辣翅, 烤翅, 닭날개 | crab stick: 蟹棒, 蟹柳, 蟹肉棒, 크래미 | with 火腿肠: 加肠 | chicken nugget: 鸡块, 麦乐鸡, 麦克鸡块, ナゲット, 너겟, 上校鸡块
  beef: 牛肉, 肥牛, 소고기, ビーフ, 비프 | steak: 牛排, ステーキ, 스테이크 | meat: 고기 | pork: 猪肉, 瘦肉, 肉丝, 肉片, 豚肉, 돼지고기, ポーク, dwaeji, 돼지 | pork belly: 五花肉 | pork chop: 猪排, 大排 | rib: 排骨
  lamb: 羊肉 | duck: 鸭肉, 鸭, 鸭腿 | bacon: 培根, ベーコン | ham: 火腿, ハム, 햄 | sausage: 香肠, ソーセージ, 소세지, 소시지
  fish: 鱼, 鱼肉, 鱼片, 생선 | salmon: 三文鱼, 鲑鱼, 鲑, サーモン, 연어 | tuna: 金枪鱼, 鲔鱼, 吞拿鱼, ツナ, 참치 | cod: 鳕鱼 | mackerel: 鲭鱼, 鲭, 고등어
  sea bass: 鲈鱼 | shrimp: 虾, 虾仁, 大虾, えび, エビ, 새우 | crab: 螃蟹, 蟹 | squid: 鱿鱼, 花枝, 오징어, ojingeo, イカ | beef jerky: 육포 | clam: 蛤蜊, 花甲 | oyster: 生蚝 | seafood: 海鲜
  tofu: 豆腐, 두부 | edamame: 毛豆, 枝豆 | cheese: 芝士, 起司, 奶酪, チーズ, 치즈 | butter: 黄油, バター
  milk: 牛奶, 鲜奶, 纯牛奶, 牛乳, 우유, niu nai, niunai, uyu | yogurt: 酸奶, 优格, ヨーグルト, 요거트, suan nai, suannai | bottle 优酪乳: 瓶 酸奶 | greek: 希腊, 그릭 | oat milk: 燕麦奶 | soy milk: 豆奶, 豆乳, 두유
  rice: 米饭, 白饭, 白米饭, 饭, ご饭, ごはん, 白米, ライス, mi fan, bai fan, mifan | korean rice: 밥, 공기밥, 쌀밥, 흰밥 | brown rice: 糙米, 糙米饭, 玄米, 현미밥 | sticky rice: 糯米饭
  noodle: 面条, 面, mian tiao, miantiao | rice noodle: 米粉, 河粉 | glass noodle: 粉丝, 冬粉 | pasta: 意面, 意大利面, 义大利面, パスタ, 파스타
  udon: 乌冬面, 乌龙面, うどん, 우동 | soba: 荞麦面, そば | ramen: 拉面, ラーメン | instant noodle: 泡面, 方便面, カップ麺, 컵라면
  fried rice: 炒饭, チャーハン, 볶음밥, chao fan, chaofan | chow mein: 炒面, chao mian, chaomian | congee: 粥, 白粥, 稀饭, おかゆ, 죽, zhou, xi fan, xifan, bai zhou | soup: 汤, スープ, 국 | tom yum: 冬阴功, 冬阴功汤 | pho: 越南粉, 越南河粉, フォー | curry: 咖喱, 咖哩
  bread: 面包, パン, 빵 | item 菓子パン: 个 面包, 袋 面包 | one 菓子パン: パン 1 个, 빵 하나, 빵 한 개, 빵 1 개 | shokupan: 食パン, 식빵 | macaroni soup: 通粉 | scrambled egg: 炒蛋, 滑蛋, 炒鸡蛋 | baked: 焗 | wrap: 卷饼 | toast: 多士, 吐司, 土司, トースト, 토스트 | sandwich: 三明治, サンド, サンドイッチ, 샌드위치
  bagel: 贝果, 베이글, ベーグル | croissant: 可颂, 牛角包, クロワッサン, 크루아상, 크로와상 | scone: スコーン, 스콘, 司康 | danish pastry: デニッシュ | apple pie: アップルパイ, 애플파이 | burger: 汉堡, 汉堡包, ハンバーガー, 햄버거, バーガー, 버거 | cheeseburger: チーズバーガー, 치즈버거, 吉士汉堡 | filet o fish: フィレオフィッシュ | pizza: 披萨, 比萨, ピザ, 피자 | margherita pizza: マルゲリータ, 마르게리타 | risotto: リゾット, 리조또, 炖饭, 意式烩饭
  oat: 燕麦, 燕麦片, 麦片 | oatmeal: 燕麦粥, オートミール | quinoa: 藜麦 | sushi: 寿司, すし, 초밥 | salad: 沙拉, 色拉, サラダ, 샐러드
  french fry: 薯条, ポテト, 감자튀김, フライドポテト, 감튀 | cream cheese: クリームチーズ, 크림치즈, 奶油奶酪 | small fry: 小薯 | medium fry: 中薯 | large fry: 大薯 | potato crisp: 薯片, 洋芋片 | hash brown: 薯饼 | hotdog: 热狗 | popcorn: 爆米花
  vegetable: 蔬菜, 时蔬, 野菜, 야채 | bok choy: 青菜, 小白菜, 上海青 | serving 炒青菜: 份 青菜, 盘 青菜 | cabbage: 高丽菜, 卷心菜, 包菜, キャベツ | napa: 白菜, 大白菜, 娃娃菜
  broccoli: 西兰花, 花椰菜, ブロッコリー | cauliflower: 花菜 | spinach: 菠菜, ほうれん草 | lettuce: 生菜 | cucumber: 黄瓜, 小黄瓜, 오이, きゅうり | celery: 芹菜
  tomato: 番茄, 西红柿, 蕃茄, トマト, 토마토 | cherry tomato: 小番茄, 圣女果, 방울토마토 | carrot: 胡萝卜, 红萝卜 | daikon: 萝卜, 白萝卜, 大根
  potato: 土豆, 马铃薯, 감자, gamja, じゃがいも | sweet potato: 红薯, 地瓜, 番薯, 紫薯, さつまいも, 고구마, 夯番薯 | meal replacement shake: 代餐奶昔, 代餐 | corn on the cob: 玉米, 옥수수, yu mi | pumpkin: 南瓜
  mushroom: 蘑菇, 香菇, 菌菇 | eggplant: 茄子, なす, 가지 | onion: 洋葱 | green pepper: 青椒 | beansprout: 豆芽 | asparagus: 芦笋 | kimchi: 泡菜, キムチ, 김치
  fruit: 水果, 과일 | apple: 苹果, りんご, 사과, ping guo, pingguo | banana: 香蕉, バナナ, 바나나 | orange: 橙子, 柳橙, 柳丁, 橙 | mandarin: 橘子, 砂糖橘, みかん, 귤, sugar orange
  pear: 梨, 梨子 | peach: 桃子, 水蜜桃, 桃, 복숭아 | nectarine: 油桃 | plum: 李子, 자두 | fig: 无花果 | pomegranate: 石榴 | grape: 葡萄, 포도, ぶどう, 提子 | strawberry: 草莓, いちご, 딸기 | blueberry: 蓝莓, 블루베리, ブルーベリー | cherry: 樱桃, 车厘子
  watermelon: 西瓜, 수박, xi gua, xigua | cantaloupe: 哈密瓜, hami melon | mango: 芒果 | pineapple: 菠萝, 凤梨 | kiwi: 猕猴桃, 奇异果, キウイ, 키위 | papaya: 木瓜 | lemon: 柠檬, 柠 | vinaigrette: 油醋汁 | salad dressing: 沙拉酱, ドレッシング, 드레싱
  dragonfruit: 火龙果 | passionfruit: 百香果 | lychee: 荔枝 | guava: 芭乐 | avocado: 牛油果, 酪梨, アボカド | grapefruit: 西柚, 葡萄柚 | persimmon: 柿子
  nut: 坚果, 견과류 | peanut: 花生 | walnut: 核桃, 호두, くるみ | almond: 杏仁, 巴旦木, 아몬드, アーモンド | cashew: 腰果 | sesame: 芝麻 | peanut butter: 花生酱
  coffee: 咖啡, 黑咖啡, コーヒー, 커피, ブラックコーヒー, ブレンドコーヒー, ka fei, kafei | soy latte: ソイラテ | iced vanilla latte: 아바라 | cold brew: 콜드브루, 冷萃 | americano: 美式, 美式咖啡, 아메리카노 | iced americano: 아아 | latte: 拿铁, ラテ, カフェラテ, 라떼, 카페라떼
  cappuccino: 卡布奇诺, カプチーノ, 카푸치노 | mocha: 摩卡, モカ, カフェモカ, 모카, 카페모카 | flat white: 澳白, 馥芮白 | matcha: 抹茶, 말차 | vanilla: 香草, 바닐라 | caramel: 焦糖, 카라멜, キャラメル
  tea: 茶, 红茶, お茶 | oolong: 乌龙, ウーロン | green tea: 绿茶, 无糖绿, 緑茶, 녹차, lv cha, ocha, ryokucha | water: 水, 白开水, 물 | juice: 果汁, 汁, ジュース, 주스 | coconut water: 椰子水
  cola: 可乐, コーラ, 콜라 | diet cola: 零度可乐, 无糖可乐, 제로콜라, 콜라제로, 펩시제로, コーラゼロ, ゼロコーラ | sprite: 雪碧, 사이다, サイダー | smoothie: スムージー, 스무디, 果昔, 思慕雪, 冰沙 | beer: 啤酒, ビール, 生ビール, 맥주, maekju, happoshu, pi jiu, pijiu, 発泡酒 | red wine: 红酒, 葡萄酒, ワイン, 와인
  cake: 蛋糕, ケーキ, 케이크 | black forest cake: 黑森林, 黑森林蛋糕 | red velvet: 红丝绒 | brownie: 布朗尼, 브라우니, ブラウニー | biscuit: 饼干 | cookie: 曲奇, クッキー, 쿠키 | chocolate: 巧克力, チョコ, 초콜릿 | dark chocolate: 黑巧, 黑巧克力
  icecream: 冰淇淋, 冰激凌, 雪糕, アイスクリーム, 아이스크림 | doughnut: 甜甜圈, 도넛 | tiramisu: 提拉米苏, 티라미수, ティラミス | waffle: 松饼, 华夫饼 | lollipop: 棒棒糖 | ice lolly: 冰棍, 冰棒, 棒冰 | protein powder: 蛋白粉, プロテイン
  sugar: 糖 | oil: 油 | salt: 盐, 塩 | mixed: 盛り合わせ, 모둠 | honey: 蜂蜜 | jam: 果酱 | soy sauce: 酱油 | vinegar: 醋 | ketchup: 番茄酱 | chili oil: 辣油, 辣椒油 | sauce: 酱 | mayonnaise: マヨ
  starbuck: 星巴克, スタバ, 스타벅스 | mcdonald: 麦当劳, マック, 맥도날드 | kfc: 肯德基, ケンタッキー, ケンタ | subway: 赛百味, サブウェイ, 서브웨이, 써브웨이 | burgerking: 汉堡王, バーガーキング, 버거킹 | pizzahut: 必胜客 | mosburger: 摩斯, 摩斯汉堡, モス, モスバーガー | cocoichi: ココイチ | sukiya: 食其家, すき家 | matsuya: 松屋 | dominos: 达美乐, 도미노 | lotteria: 롯데리아 | luckin: 瑞幸, 库迪, cotti | heytea: 喜茶, 奈雪
  mixue: 蜜雪冰城 | chagee: 霸王茶姬, molly tea, sexy tea | familymart: 全家, ファミマ | lawson: 罗森, ローソン | haidilao: 海底捞 | dintaifung: 鼎泰丰 | yoshinoya: 吉野家
  frappuccino: 星冰乐, フラペチーノ, 프라푸치노 | macchiato: 玛奇朵, マキアート, 마끼아또, 마키아토 | milkshake: 奶昔, シェイク, 쉐이크 | protein shake: 프로틴쉐이크 | mcflurry: 麦旋风, 冰炫风 | sundae: 圣代, 新地
  snickers: 士力架 | oreo: 奥利奥 | red bull: 红牛 | panini: 帕尼尼 | shawarma: 沙威玛 | whopper: 皇堡, 华堡, 와퍼 | double cheeseburger: 双层吉士堡, 双层吉士汉堡, 双吉, ダブルチーズバーガー | saltine: 苏打饼干, 苏打饼
  one whole: 한 마리
  large iced latte: 大冰拿 | medium iced latte: 中冰拿 | large latte: 大热拿 | medium latte: 中热拿 | large iced americano: 大冰美 | medium iced americano: 中冰美 | large americano: 大热美 | medium americano: 中热美
  cereal: 시리얼, シリアル
  ferrero rocher: 费列罗 | protein powder: 乳清, 乳清蛋白, 프로틴 | corn on the cob: 粟米 | digestive biscuit: 消化饼 | horlicks: 好立克 | ovaltine: 阿华田
  beer: 台啤, 青岛啤酒, 雪花啤酒, 생맥주, nama biru | cinnamon roll: 肉桂卷 | nonfat milk: 脱脂奶 | strawberry: 士多啤梨 | black coffee: 斋啡 | boiled: 烚 | mousse: 慕斯 | apple pie: 苹果派 | energy bar: 能量棒, 坚果棒
  kj: 千焦 | kcal: キロカロリー | kg: キロ, 키로 | two thirds: 三分之二 | quarter: 四分一 | sixinch: 6 寸 | tablespoon: 大さじ | teaspoon: 小さじ | quartersugar: san fen tang, 3 fen tang, 一分糖 | halfsugar: wu fen tang, 5 fen tang
  cornflakes: コーンフレーク | nori: のり | wakame: わかめ | beansprout: もやし | okra: オクラ | lettuce: レタス, 양상추 | carrot: にんじん, 당근 | onion: 玉ねぎ, 양파 | green pepper: ピーマン | bell pepper: 파프리카 | cabbage: 양배추 | broccoli: 브로콜리 | spinach: 시금치 | avocado: 아보카도
  watermelon: スイカ | melon: メロン, 멜론 | peach: もも | persimmon: 柿, 감 | pineapple: パイナップル, 파인애플 | pear: 배 | orange: オレンジ, 오렌지 | mango: 망고 | cherry: 체리 | grapefruit: 자몽 | chestnut: 밤 | nut: ナッツ
  scallop: ホタテ | oyster: カキ | octopus: たこ | roast beef: ローストビーフ | fried chicken: フライドチキン | hotdog: ホットドッグ | taco: タコス, 타코 | lasagna: ラザニア | paella: パエリア | pad thai: パッタイ, 팟타이 | naan: ナン | glass noodle: 春雨 | clam chowder: クラムチャウダー | burrito: 부리또 | banh mi: 반미 | bacon: 베이컨 | scrambled egg: 스크램블
  oatmeal: 오트밀 | oat: 오트 | wholemeal: 통밀 | rye: 호밀 | baguette: 바게트 | ciabatta: 치아바타 | peanut butter: 땅콩버터 | jam: ジャム, 잼 | honey: 꿀 | ssamjang: 쌈장 | doenjang: 된장 | mayonnaise: 마요 | kombucha: 콤부차 | popcorn: 팝콘 | nachos: 나쵸
  muffin: マフィン, 머핀 | tart: 타르트 | churro: 츄러스 | madeleine: 마들렌 | chocolate: チョコレート | mille crepe: ミルクレープ | candy: 饴, 사탕 | mochi: もち
  chili crisp: lao gan ma, laoganma, 老干妈
`;
