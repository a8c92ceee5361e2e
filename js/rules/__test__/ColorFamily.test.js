import {coloredThings, plainColors} from '../../tables/boxText/ColorWords';
import {colorFamilies} from '../../tables/ColorFamilies';
import {familyOfName} from '../ColorFamily';

describe('familyOfName', () => {
  test.each([
    ['Hazel Glow', 'hazel'],
    ['Avelã', 'hazel'],
    ['Gray', 'grey'],
    ['ＧＲＡＹ', 'grey'],
    ['グレー', 'grey'],
    ['ｸﾞﾚｰ', 'grey'],
    ['cinza', 'grey'],
    ['رمادي', 'grey'],
    ['深海藍', 'blue'],
    ['深海蓝', 'blue'],
    ['Dunkelgrün', 'green'],
    ['밀크초코', 'brown'],
    ['JETBLACK', 'black'],
    ['Améthyste', 'violet'],
    ['Pink', 'other'],
  ])('puts %s in %s', (name, family) => {
    expect(familyOfName(name)).toBe(family);
  });

  test('prefers a plain color to a colored thing, then the last color', () => {
    expect(familyOfName('Blue Honey')).toBe('blue');
    expect(familyOfName('Pink Brown')).toBe('brown');
    expect(familyOfName('抹茶')).toBe('green');
  });

  test.each(['', 'Starlight', 'Sacred Melody', 'Flash', 'ブルーム', '그레이스'])('finds no color in "%s"', (name) => {
    expect(familyOfName(name)).toBeNull();
  });

  test('has words for exactly the families of the form', () => {
    expect(Object.keys(plainColors)).toEqual(colorFamilies);
    expect(Object.keys(coloredThings)).toEqual(colorFamilies);
  });
});
