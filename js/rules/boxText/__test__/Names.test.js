import {clearBrands, colorBrands, makers} from '../../../tables/boxText/Brands';
import {seriesByBrand} from '../../../tables/boxText/Series';
import {shadesByBrand} from '../../../tables/boxText/Shades';
import {readBoxText} from '..';

const read = (text) => readBoxText(text.split('\n'));

test('reads an unlisted brand and shade by position', () => {
  expect(read('Brand A\nHazel Glow\nMonthly')).toEqual({
    brand: 'Brand A',
    colorName: 'Hazel Glow',
    colorFamily: 'hazel',
    cycle: 'monthly',
  });
});

test.each([
  ['FRESHL0OK\nGEMSTONEGREEN\n2 lenses', 'FreshLook', 'Gemstone Green'],
  ['STERLNG GRAY\n2 contact lenses\nAIR\nOPTIX', 'Air Optix', 'Sterling Gray'],
  ['Air Optix Colors Sterling Grey', 'Air Optix', 'Sterling Grey'],
  ['CHIC\n1DAYACUVUEDEFINE\nRADIANT', 'Acuvue', 'Radiant Chic'],
  ['Johnson & Johnson\nACUVUE VITA\n6 lenses', 'Acuvue', undefined],
  ['CooperVision\nProclear\nlight blue handling tint', 'Proclear', undefined],
  ['Alcon\nDAILIES TOTAL1\nWater Gradient\n90 lenses', 'Dailies', undefined],
  ['Solótica Hidrocor Ipanema\nLentes de contato coloridas', 'Solótica', 'Ipanema'],
  ['Lente de Contato Colorida Solflex Natural Colors Verde Mensal', 'Solflex', 'Verde'],
  ['Bella Diamond Allure Blonde Monthly', 'Bella', 'Allure Blonde'],
  ['Celena - Sahara', 'Celena', 'Sahara'],
  ['عدسات لاصقة بيلا\nرمادي', 'بيلا', 'رمادي'],
  ['帝康光漾彩色日拋10片裝-月光奶茶', '帝康', '月光奶茶'],
  ['Miacare 美若康\n綻美彩色月拋2片裝(午夜星河)', 'Miacare', '午夜星河'],
  ['海俪恩桃花秀半年抛1片装', '海俪恩', undefined],
  ['【送料無料】モラク ワンデー ダズルグレー 10枚入', 'モラク', 'ダズルグレー'],
  ['오렌즈 비비링 베이지 1개월', '오렌즈', '비비링 베이지'],
  ['ＯＬＥＮＳ　Ｓｃａｎｄｉ　Ｏｌｉｖｅ', 'OLENS', 'Scandi Olive'],
  ['Nuvia\nLentilles de couleur\nGris de Lin', 'Nuvia', 'Gris de Lin'],
  ['Augenweide\nFarbige Monatslinsen\nFarbe: Eisblau', 'Augenweide', 'Eisblau'],
  ['Lentes de contacto\nColor: Miel\nMarca: Ojitos', 'Ojitos', 'Miel'],
  ['Zorbi Misty Blue Monthly Contact Lenses', 'Zorbi', 'Misty Blue'],
  ['Blue Heron\nLuna Brown\nYearly', 'Blue Heron', 'Luna Brown'],
  ['Zorbi\nFairy Green\nMonthly', 'Zorbi', 'Fairy Green'],
  ['ZORBI 佐比 -0.00-佐比彩色日拋隱形眼鏡 晨曦花園 10片裝', 'ZORBI', '晨曦花園'],
  ['Moonbeam\nContact lenses\nColor: Moon', 'Moonbeam', 'Moon'],
  ['Zorbi contact lenses\npHEMA Dusk Gray', 'Zorbi', 'Dusk Gray'],
  ['FRESHLOOK\nONE-DAYCOLORCONTACTLENSES\nxqd Rn', 'FreshLook', undefined],
  ['bella natural cool hazel x2', 'Bella', 'cool hazel'],
  ['强生安视优日抛', '安视优', undefined],
  ['Hazel Glow\nMonthly', undefined, 'Hazel Glow'],
  ['FreshLook\nAvailable in Blue, Green, Gray', 'FreshLook', undefined],
  ['FreshLook contact lenses\nPure Hazel / Blue / Green', 'FreshLook', undefined],
])('%j is %s in %s', (text, brand, colorName) => {
  const fields = read(text);
  expect([fields.brand, fields.colorName]).toEqual([brand, colorName]);
});

describe('the brand table', () => {
  const rows = [makers, clearBrands, colorBrands]
    .join('')
    .split('\n')
    .filter(Boolean)
    .map((row) => row.replaceAll('?', '').trim().split(', '));
  const names = rows.map(([name]) => name);

  test('lists at least 150 brands, each once', () => {
    expect(names.length).toBeGreaterThanOrEqual(150);
    expect(new Set(names).size).toBe(names.length);
  });

  test('has no spelling that another rule swallows', () => {
    const unread = rows.flatMap((row) =>
      row.filter((spelling) => ![row[0], spelling].includes(read(`${spelling}\n10 contact lenses`).brand)),
    );
    expect(unread).toEqual([]);
  });

  test('holds every brand that has shades or product lines', () => {
    expect(names).toEqual(expect.arrayContaining(Object.keys({...shadesByBrand, ...seriesByBrand})));
  });

  test('has no shade that another rule swallows', () => {
    const unread = Object.entries(shadesByBrand).flatMap(([brand, shades]) =>
      shades.split(/,\s+/).filter((shade) => read(`${brand}\ncontact lenses\n${shade}`).colorName !== shade),
    );
    expect(unread).toEqual([]);
  });
});
