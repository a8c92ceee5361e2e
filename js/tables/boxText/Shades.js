const solotica = `Mel, Ocre, Avelã, Âmbar, Cristal, Quartzo, Topázio, Grafite, Ice, Marine, Esmeralda, Ipanema, Búzios,
  Copacabana, Parati, Jade, Safira, Ágata, Aquamarine, Amazônia Green, Arara Blue, Beleza Gray, Cambuci Green,
  Castanha Brown, Dandara Hazel, Golden Ochre, Samba Dark Green, Sea Green, Sepia Gray, Sienna Brown`;

// The shades of the big lines, which lets a misread, fused, split or colorless name be recognized.
export const shadesByBrand = {
  Acuvue: `Accent Style, Vivid Style, Natural Shine, Natural Sparkle, Natural Shimmer, Radiant Bright, Radiant Charm,
    Radiant Sweet, Radiant Chic, Fresh Honey, Fresh Hazel, Fresh Grayzel, Fresh Gray, Fresh Blue, Fresh Rose,
    Accent, Vivid, アクセントスタイル, ヴィヴィッドスタイル, ナチュラルシャイン, ラディアントブライト,
    ラディアントチャーム, ラディアントスウィート, ラディアントシック`,
  'Air Optix': `Pure Hazel, Gemstone Green, Brilliant Blue, Sterling Gray, True Sapphire, Amethyst, Turquoise, Honey`,
  Amara: `Ash Gray, Brown Gold, Burned Cinnamon, Caramel Stone, Charcoal Gray, Cool Gray, Dark Sepia, Desert Rose,
    Hazel Wood, Horizon Gray, Macchiato, Ocean Blue, Olive Gray, Panther Eye, Promise, Sandy Beach, Sky Gray,
    Smoke Gray, Steel Gray, Warm Gray`,
  Anesthesia: `Addict Azul, Addict Blue, Addict Gray, Addict Lolite, Addict Marron, Addict Oro, Addict Platino,
    Anesthetic Esmeralda, Anesthetic Lazord, Anesthetic Mar, Anesthetic Smoke, Anesthetic Tan, Dream Amber, Dream Dark`,
  Bella: `Almond Brown, Amber Gray, Caribbean Green, Cinnamon Brown, Cloudy Gray, Crystal N, Emerald Green, Gray Beige,
    Gray Caramel, Gray Olive, Gray Shadow, Husky Gray Green, Lavender Gray, Lime Green, Luminous Blue, Midnight Blue,
    Mint Gray, Navy Gray, Pacific Blue, Radiant Brown, Radiant Gray, Radiant Hazelnut, Sandy Brown, Sandy Gray,
    Silky Gold, Silky Green, Vivid Blue, Wild Honey, Moonstone, Natural Gray, Natural Hazel, Viola Gray`,
  Clalen: `Rhapsody, Jazz Black, Soul Brown, Latin, Alicia Brown, Suzy Gray, Suzy Brown, Blue Moon`,
  Dahab: `Alaska, Aqua, Cappuccino, Caramel, Cat Eye, Creamy, Diamond, Hind, Ice, Lumirere Blue, Lumirere Brown,
    Lumirere Gray, Lumirere Green, Lumirere Hazel, Marron, Medusa, Mentha, Perle, Rain, Sabrin Gray, Sabrin Gray Green,
    Sabrin Soul, Sky, Smokey, Solitaire, Sun Kiss, Swarovski, Tiffany Blue, Topaz`,
  Dailies: `Mystic Blue, Mystic Gray, Mystic Green, Mystic Hazel`,
  Desio: `Angelic Blue, Black Coffee, Caramel Brown, Charming Green, Cherry Coffee, Creamy Beige, Deep Brown,
    Delicious Honey, Desert Dream, Forest Green, Icy Blue, Innocent White, Irresistible Blue, Jungle Fever, Mint Touch,
    Precious Grey, Rebel Grey, Romantic Blue, Salty White, Smoky Grey, Tender Hazel, Wild Green`,
  Diva: `Amande, Clay, Foret, Gris, Ivory, Latte, Moon, Navy, Nut, Oak, Olivian, Pecan, Shore, Toffee, Truffle, Woody`,
  EverColor: `Natural Brown, Natural Black, Natural Mocha, Champagne Brown, Pearl Beige, Apricot Brown, Chiffon Brown,
    Classic Cheek, Innocent Glam, Silhouette Duo, Sheer Lueur, Nudy Veil, Antique Beige, Airy Brown`,
  feliamo: `Affogato, Cappuccino, Espresso, Chestnut, Olive Brown, Sheer Brown, Cafe Mocha, Coffee Jelly`,
  FLANMY: `Sakura Roll, Maple Chiffon, Honey Toast, Matcha Tart, Choco Tart, Kinako Roll, Orange Brownie`,
  FreshKon: `Winsome Brown, Mystical Black, Mesmeric Black, Magnetic Grey, Majestic Brown, Misty Grey, Perky Brown,
    Baby Aqua, Warm Hazel, Groovy Green, Hippie Chestnut, Romantic Violet, Dazzling Green`,
  FreshLook: `Pure Hazel, Gemstone Green, Brilliant Blue, Sterling Gray, True Sapphire, Amethyst, Turquoise, Honey,
    Misty Gray, Sapphire Blue, Pacific Blue, Sea Green, Caribbean Aqua, Mystic Blue, Mystic Gray, Mystic Green,
    Mystic Hazel, Jet Black, Rich Brown, Light Brown, Espresso Gold, Diamond Black`,
  Hidrocor: solotica,
  Lacelle: `Tender Brown, Modest Black, Frozen Grey, Sparkling Gold, Sparkling Black, Jubilee Violet, Crystal Brown,
    Twinkle Brown, Mystic Blue, Champagne Brown`,
  Lilmoon: `Cream Beige, Cream Grege, Cream Nuts, Skin Beige, Skin Grege, Smokey Beige, Smokey Gray, Rusty Beige,
    Rusty Gray, Rusty Brown, Water Water, Old Fashion, Flamingo, Ocean, Chocolate`,
  MOLAK: `Dollish Brown, Dollish Gray, Dazzle Beige, Dazzle Gray, Sakura Petal, Mirror Gray, Coral Brown, Dark Peony`,
  Naturelle: `Pure Black, Chic Brown, Elegant Brown`,
  OLENS: `Spanish Real, Russian Velvet, Russian Smoky, Scandi, Vivi Ring, French Shine, Glowy, Moodnight, Ocean Velvet,
    Double Tint, Real Ring, Secriss, Symphony, Jenith, Misty, Eyelighter, Shine Touch`,
  SofLens: `Amazon, Aquamarine, Dark Hazel, Emerald, India, Indigo, Jade, Pacific, Platinum, Topaz`,
  Solótica: solotica,
  TOPARDS: `Date Topaz, Strawberry Quartz, Opal, Garnet, Lapis Lazuli, Honey Amber, Peridot, Twin Topaz, Amethyst`,
};

// Any product comes in these, so they do not make a color sound like a lens shade.
export const plainModifiers = `dark light deep navy sky jet natural classic warm cool steel ash forest lime mint olive
  ocean sea baby midnight charcoal cream pure rich fresh coffee black white gold rose`;

// Korean shops often name a lens by its line and color alone. These are the words that their lines are made of.
export const koreanShadeWords = `스페니쉬 러시안 스칸디 비비링 프렌치 글로이 무드나잇 시크리스 심포니 제니스 미스티 리얼링
  더블틴트 아이라이터 샤인터치 에버샤인 퓨어틴 아이틴 누디 체리문 크리스탈 크리스틴 내츄럴 루미너스 글로우 글리터
  샤이닝 트윙클 스모키 시크릿 엔젤 루나 오로라 블룸 듀이 헤이즐 써클 서클 홍채 눈물 물광 혼혈 토릭
  벨벳 쥬얼 주얼 샤인 비비드 쉬어 시크 프리즘 판타지 아이리스 아이돌 로제 디어 뮤즈 멜로우`;
