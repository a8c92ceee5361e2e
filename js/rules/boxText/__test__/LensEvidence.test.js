import {readBoxText} from '..';

const read = (text) => readBoxText(text.split('\n'));

test.each([
  '',
  'Bausch + Lomb\nBiotrue\nmulti-purpose solution\nfor soft contact lenses\nDiscard 3 months after opening\n300 mL',
  'Alcon\nOPTI-FREE\nNo. 1 contact lens solution\n2 x 300 ml\n1 lens case',
  'Biotrue\nsolution for contact lenses\ntested with balafilcon A\n10 fl oz',
  '海昌\n隐形眼镜护理液\n适用于月抛 年抛\n360ml',
  'Solução multiuso para lentes de contato\nLimpeza diária',
  'コンタクトレンズ洗浄液\n1ヶ月',
  'Contact lens case\nPink\n2 pcs',
  '3 Contact Lens Cases\nBlue',
  'Contact lens case\nDaily travel kit\nGreen\n4 pack',
  'Acuvue eye drops',
  'Herbal Garden\nDaily Shampoo\nHoney',
  'Mascara\nDeep Brown\nSuitable for contact lens wearers',
  'Aviator sunglasses\nGreen lenses\n1 pair',
  'Prime lens 50mm\nBlack\n1 Year Warranty',
  'CITY OPTICAL\nAcuvue Oasys 6 lenses 34.99\nTOTAL 34.99',
  '光明眼镜店\n海昌日抛30片\n合计 ¥89\n现金 ¥100',
  'Northfield\nMonthly Planner\nBlue',
  'The Daily Herald\nBrown wins the vote',
  'Daily Greens\n30 count',
  'Corner Deli\nBrown Eggs\nLaid daily',
  'Teahouse\nEarl Grey',
  'Witch Hazel\nToner',
  'Trailco\nDark Gray',
  'Bella\nPizza',
  'NEO\nWireless Mouse\nBlack',
  'Sunflower Seed\nHoney',
  '무선 마우스 그레이',
  'Fresh daisies',
  "Victoria's Secret Pink Mist",
  'Johnson & Johnson\nBandages\n30 count',
  'Alcon',
  'Hydron\nContact lens case\nBlue',
  'Brightco\n2W\nBlue',
  'A fresh look at modern history',
])('%j gives no field', (text) => {
  expect(read(text)).toEqual({});
});

test.each([
  ['Proclear\nin buffered saline solution', {brand: 'Proclear'}],
  ['Desio contact lenses with free case\nForest Green', {brand: 'Desio', colorName: 'Forest Green'}],
  ['Zorbi\n2 soft contact lenses\nAlways use fresh solution', {brand: 'Zorbi', lensesPerBox: 2}],
  ['Dailies Total 1\n30 lenses\n$39.99', {brand: 'Dailies', lensesPerBox: 30}],
  ['BC 8.6 DIA 14.2\nEXP 2029-03', {baseCurve: 8.6, boxExpiry: '2029-03-31'}],
  ['Zorbi\nBlue\nDaily', {brand: 'Zorbi', colorName: 'Blue', cycle: 'daily'}],
  ['Zorbi - Crystal Gray', {brand: 'Zorbi', colorName: 'Crystal Gray'}],
  ['Lazord - Cotton Candy', {brand: 'Lazord', colorName: 'Cotton Candy'}],
  ['Contact lenses\nChange monthly\nBC 8.60', {cycle: 'monthly', baseCurve: 8.6}],
  ['FreshLook', {brand: 'FreshLook'}],
])('%j is a lens box', (text, fields) => {
  expect(read(text)).toMatchObject(fields);
});
