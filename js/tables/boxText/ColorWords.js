// Words that name a color outright. Case, accents and the two Chinese scripts are folded before matching.
export const plainColors = {
  brown: `brown marron marrom castanho castanha castano brun braun marrone kahve kahverengi coklat
    ブラウン 브라운 갈색 棕 褐 咖 啡 茶色 بني`,
  hazel: `hazel hazelnut avela avellana noisette haselnuss nocciola ela ヘーゼル ヘイゼル 헤이즐 헤즐 榛 عسلي بندقي`,
  grey: `gray grey gris cinza cinzento grau grigio gri グレー グレイ 그레이 회색 灰 رمادي`,
  blue: `blue azul bleu blau blu azzurro mavi ブルー 블루 파랑 파란 蓝 ازرق أزرق`,
  green: `green verde vert grün gruen yeşil グリーン 그린 초록 녹색 绿 اخضر أخضر`,
  violet: `violet violeta violett violette purple morado purpura roxo lila パープル バイオレット ヴァイオレット
    퍼플 바이올렛 보라 紫 بنفسجي`,
  black: `black negro preto noir schwarz nero siyah ブラック 블랙 검정 黑 اسود أسود`,
  other: `pink red rojo vermelho rouge rot yellow amarillo amarelo jaune gelb ピンク レッド イエロー 핑크 레드 옐로 粉`,
};

// Things that have a color. They decide only when the name holds no plain color, so "Olive Gray" is grey.
export const coloredThings = {
  brown: `brownish choco chocolate chocolat cocoa cacao coffee cafe mocha moka latte espresso cappuccino caramel
    caramelo chestnut cinnamon canela toffee brownie walnut almond bronze copper sepia camel beige bege tan maple
    チョコ ショコラ ココア カカオ モカ ラテ キャラメル マロン ベージュ シナモン アーモンド セピア キャメル ブロンズ
    メープル コーヒー 초코 쵸코 초콜릿 커피 마롱 캐러멜 쇼콜라 코코아 모카 라떼 카라멜 베이지 시나몬 아몬드
    巧克力 可可 摩卡 拿铁 焦糖 朱古力 太妃糖 肉桂 栗 茶 布朗 驼`,
  hazel: `honey amber ambar ambre miel mel honig bernstein ocre ochre gold golden dourado
    ハニー アンバー ゴールド 허니 앰버 골드 琥珀 蜂蜜 蜜糖 金`,
  grey: `grayish greyish greige silver ash smoke smoky smokey graphite grafite grafito charcoal platinum steel slate
    sterling prata plata argent silber アッシュ シルバー グレージュ チャコール 애쉬 애시 실버 차콜 银`,
  blue: `bluish aqua aquamarine sapphire safira zafiro saphir ocean sky azure navy marine cobalt indigo turquoise
    turquesa türkis pacific denim アクア サファイア ネイビー ターコイズ 아쿠아 사파이어 네이비 오션 海洋`,
  green: `greenish olive oliva emerald esmeralda emeraude smaragd jade mint menta khaki lime matcha moss pistachio
    オリーブ カーキ エメラルド ミント ピスタチオ 올리브 카키 에메랄드 민트 橄榄 翡翠 抹茶 薄荷`,
  violet: `amethyst amethyste ametista amatista lavender lavanda lavande lilac lilas mauve plum grape orchid
    ラベンダー アメジスト ライラック モーヴ モーブ グレープ 라벤더 라일락 그레이프 熏衣草 葡萄`,
  black: `onyx ebony obsidian オニキス ノワール 오닉스 느와르`,
  other: `rose rosa coral peach cherry ruby wine orange naranja laranja white blanco branco blanc weiss
    ローズ コーラル ピーチ オレンジ ホワイト 로즈 코랄 피치 오렌지 화이트 红 橘 橙 黄 玫瑰`,
};

// Words that only happen to contain a color, such as "bloom" and "grace" in kana and hangul.
export const notColors = `ブルーム ブルーミ グレース グレイス グレーズ 블루밍 그레이스 蓝光 evergreen greens bluetooth`;
