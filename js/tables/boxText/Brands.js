// One brand a row: its name, then other spellings. Case, spaces, accents and Chinese script do not matter.
// A trailing "?" marks a spelling that is also an everyday word or name, and so proves little alone.

// Companies whose name stands beside a brand of theirs. Most also sell lens care.
export const makers = `
  Alcon, 爱尔康, アルコン, 알콘
  Bausch + Lomb, Bausch and Lomb, Bausch, B&L, 博士伦, ボシュロム, 바슈롬
  CIBA Vision, 视康, チバビジョン, 시바비전
  CooperVision, 库博, 酷柏, クーパービジョン, 쿠퍼비전, 쿠퍼비젼
  Interojo, 인터로조
  Johnson & Johnson, Johnson and Johnson, 强生, 娇生, ジョンソン・エンド・ジョンソン, 존슨앤드존슨, 존슨앤존슨
  mark'ennovy
  Menicon, 目立康, 美尼康, メニコン, 메니콘
  Ocular Sciences
  SHO-BI, 妆美堂
  T-Garden
`;

// Brands whose lenses are clear unless the box says otherwise.
export const clearBrands = `
  Acuvue, 安视优, アキュビュー, 아큐브, اكيوفيو
  Air Optix, 舒视氧, エアオプティクス, 에어옵틱스, اير اوبتكس
  Avaira
  Biofinity, 佰视明, バイオフィニティ, 바이오피니티
  Biomedics, バイオメディックス
  Biosoft
  Biotrue, バイオトゥルー, 바이오트루
  Bioview
  clariti, 珂朗清, クラリティ, 클래리티
  Contact Day?
  Dailies, デイリーズ, 데일리스
  Extreme H2O
  Eyexpert
  Frequency?
  Hubble?
  iWear?
  Medalist?, メダリスト?
  Miru
  MyDay?, マイデイ, 마이데이
  Ophtalmic?
  Precision1, プレシジョンワン, 프리시전원
  PremiO?, プレミオ?
  Proclear, プロクリア, 프로클리어
  PureVision, 퓨어비전
  Safilens
  Sauflon
  SofLens, 소프렌
  Total30
  Wöhlk
`;

const western = `
  Adore?, ادور?
  Anesthesia?, انستازيا, انستيزيا
  Aquacolor
  Aqualens
  Bella?, بيلا?
  Celebration?
  Clearcolor?
  Clearlab
  ColourVUE
  Desio, ديسيو
  Expressions?
  Eyecandys
  Eyeshare
  FreshGo
  FreshKon, 菲士康
  Freshlady
  FreshLook, フレッシュルック, 후레쉬룩, 프레쉬룩, فريش لوك
  FreshTone
  Just4kira
  Lenskart?
  Maxvue
  MeralenS
  Mislens
  Otaku?
  PinkyParadise
  Polylite
  Purecon
  Soleko
  Swati?
  Sweety?
  TopVue
  TTDeye
  Unicoeye
  Uniqso
  Urban Layer
`;

const middleEastern = `
  Amara?, امارا, أمارا
  Beauteous?, بيوتيس
  Celena?, سيلينا?
  Dahab?, دهب?
  Diva, ديفا?
  El Amore?
  Eyecon?
  Lazord, لازورد?
  Le Rêve?
  Lorans, لورنس?
  Luminous?, لومينوس
  MyLense, ماي لينس
  Naturel?, ناتشورال?
  Nada Fadel
  Optiano
  Wonderlook
`;

const brazilian = `
  Aquarella?
  Bioblue
  Hidrocor
  Hidrosoft
  Lunare
  Magic Top?
  Natural Colors?
  Natural Vision?
  Optolentes
  Optycolor
  Solflex
  Solótica, سولوتيكا
`;

const taiwanese = `
  AIDAI, 爱戴?
  Anley, 安俪
  Camax, 加美?
  EYEMOODY, 目荻
  FreshO2
  HEME, 喜蜜
  Hydron, 海昌
  iLens, 爱能视
  Karacon
  LARGAN, 星欧
  Mi Tesoro?, 蜜缇
  Miacare, 美若康
  MIZMI, 水见?
  OPT, 圆瑞
  PEGAVISION, 晶硕
  QUINLIVAN, 微美瞳
  St. Shine, 精华光学
  Syreni, 希蕊妮
  Ticon, 帝康
  Timido?, 媞蜜多
  Unicon, 优你康
`;

const mainlandChinese = `
  4iNLOOK
  CoFANCY, 可糖
  GIVRE?, 绮芙莉
  Horien, 海俪恩
  Kilala, 可啦啦
  Lapeche?, 拉拜诗
  MIOMI, 米欧米
  moody?
  Sweet Color?
  Weicon, 卫康
  科莱博
  诺思
  依视明
  艾爵
  奥克拉
  爱漾
  舒透
  安瞳
  澜柏
  欧舒天
`;

const japanese = `
  Aire?, アイレ
  Angelcolor, エンジェルカラー
  Artiral, アーティラル
  Bambi Series, バンビシリーズ
  BeeHeartB, ビーハートビー
  Belleme, ベルミー
  Candy Magic, キャンディーマジック, キャンマジ
  Chouchou?, チュチュ?
  Chu's me, チューズミー
  Cheritta, チェリッタ
  Cruum, クルーム
  Decorative Eyes, デコラティブアイズ
  Diya
  DopeWink, ドープウィンク
  Envie?, アンヴィ
  EverColor, エバーカラー, 艾薇卡
  Eye Closet, アイクローゼット
  Eye Coffret, アイコフレ
  Eyeddict, アイディクト
  Eyegenic, アイジェニック
  Fairy?, フェアリー?
  feliamo, フェリアモ
  FLANMY, フランミー
  Fomomy, フォモミ
  Gal Never Die, ギャルネバーダイ
  Harne, ハルネ
  Heroine Make?, ヒロインメイク?
  Kaica, カイカ
  Lacelle, 蕾丝?, 라셀르
  LARME?, ラルム
  Lilmoon, リルムーン
  Loveil, ラヴェール
  LuMia?, ルミア
  Marble?, マーブル?
  MerMer, メルメル
  melotte, メロット
  Miche Bloomin, ミッシュブルーミン
  mimuco, ミムコ
  Mirage?, ミラージュ?
  MOLAK, モラク
  Motecon, モテコン
  N's Collection, エヌズコレクション
  Naturali?, ナチュラリ
  Naturelle?, ナチュレール, 내츄렐
  Neo Sight, ネオサイト
  OvE, オヴィ
  perse?, パース
  PienAge, ピエナージュ
  Putia, プティア
  Quprie, キュプリエ
  Refrear, リフレア?
  RICH STANDARD?, リッチスタンダード
  ReVIA, レヴィア, 蕾美
  Secret Candy Magic, シークレットキャンディーマジック
  SEED, シード, 实瞳
  Select Fairy, セレクトフェアリー, 妃妮
  TeAmo?, ティアモ
  TOPARDS, トパーズ?
  Twinkle Eyes?, トゥインクルアイズ
  User Select?, ユーザーセレクト
  Victoria?, ヴィクトリア?
  Viewm, ビューム
  WAVE, ウェイブ?
  Zeru, ゼル
`;

const korean = `
  Ann365, 앤365
  Chuu Lens, 츄렌즈
  Clalen, 클라렌
  DooNoon, 두눈
  Dueba
  EOS
  Eyesm, 아이즘
  G&G
  Gemhour, 젬아워
  GEO, GEO Medical, 지오메디칼
  Hapa Kristin, 하파크리스틴, ハパクリスティン
  i-DOL, 아이돌렌즈
  i-SHA, 아이샤
  ICK
  Lensme, 렌즈미, レンズミー, لنس مي
  Lensnine, 렌즈나인
  Lensrang, 렌즈랑
  Lenstown, 렌즈타운, レンズタウン
  LensVery, 렌즈베리
  Mitunolens
  NEO Vision, NEO, 可视眸, 네오비젼, 네오비전
  OLENS, 오렌즈, オーレンズ
  OLOLA, オロラ
  Vassen
`;

export const colorBrands = [western, middleEastern, brazilian, taiwanese, mainlandChinese, japanese, korean].join('');
