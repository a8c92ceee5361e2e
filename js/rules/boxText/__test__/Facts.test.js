import {lives} from '../../../tables/Cycles';
import {readBoxText} from '..';

// What a line adds to a box that is otherwise known only to hold contact lenses.
function read(text) {
  const {brand, ...fields} = readBoxText(['Biofinity contact lenses', ...text.split('\n')]);
  expect(brand).toBe('Biofinity');
  return fields;
}

describe('life', () => {
  const spellings = {
    daily: [
      '1-DAY',
      'ONEday',
      '１ｄａｙ',
      'Daily disposable',
      'DAILYDISPOSABLE',
      '日拋',
      'ワンデー',
      '원데이',
      'Descarte diário',
      'journalières',
      'Tageslinsen',
      '1 Day\n3 months',
      'ワンデー 6ヶ月分',
    ],
    twoWeeks: [
      '2 weeks',
      'Bi-weekly',
      '2W',
      '14 days',
      '雙週拋',
      '半月抛',
      '2ウィーク',
      '2週間交換',
      '2주용',
      'Quinzenal',
      'bimensuelles',
      '2-Wochenlinsen',
      '14-Tageslinsen',
    ],
    monthly: [
      'Monthly',
      '1month',
      '30 days',
      '月抛',
      '1ヶ月',
      '한달용',
      'Mensuales',
      'mensuelles',
      'Monatslinsen',
      'Monthly, for daily wear',
      '3 monthly lenses',
      'Monthly\n6 month supply',
      'Uso diário, descarte mensal',
    ],
    threeMonths: [
      'Quarterly',
      '3 Months',
      '90 days',
      '季拋',
      '3个月抛',
      '3개월',
      'Trimestral',
      '3 mois',
      '3-Monatslinsen',
    ],
    sixMonths: [
      '6 months',
      'Half-yearly',
      'Half\nYearly',
      'Semi-annual',
      '½ year',
      '半年抛',
      '半\n年抛',
      '6ヵ月',
      '6개월',
      'Semestral',
      'Halbjahreslinsen',
    ],
    yearly: ['Yearly', '1 Year', '12 months', '年拋', '1년', 'Descarte anual', '1 año', 'annuelles', 'Jahreslinsen'],
  };

  test.each(Object.entries(spellings).flatMap(([life, texts]) => texts.map((text) => [text, life])))(
    '%j is %s',
    (text, life) => {
      const {cycle, replaceAfterDays = null} = read(text);
      expect({cycle, replaceAfterDays}).toEqual(lives[life]);
    },
  );

  test.each([
    'For daily wear',
    'FORDAILYWEAR',
    'for daily or extended wear',
    'Uso diario',
    'Clean daily',
    '1 Year Warranty',
    '1 Year\nWarranty',
    'Garantia de 1 ano',
    'Shelf life: 1 year',
    '保质期1年',
    '3 month supply',
    '21 days',
    '2031年',
    '3-6 months',
    'Bi-monthly',
    '双月抛',
    'Weekly',
    'Daily / Monthly / Yearly',
    'Yearly\n1 month',
    'Get an annual eye exam',
    'See your eye doctor every 6 months',
    'Have your eyes examined annually',
    '3ヶ月に1回は定期検査を受けてください',
  ])('%j is no life', (text) => {
    expect(read(text).cycle).toBeUndefined();
  });
});

describe('lenses per box', () => {
  test.each([
    ['30Lenes', 30],
    ['3OLENSES', 30],
    ['12 sterile soft contact lenses', 12],
    ['10\nlenses', 10],
    ['Box of 6', 6],
    ['10pcs', 10],
    ['One pair', 2],
    ['(par)', 2],
    ['5 pairs (10 lenses)', 10],
    ['Caixa com 1 par', 2],
    ['２０片裝', 20],
    ['两片装', 2],
    ['1箱10枚入り', 10],
    ['30개입', 30],
    ['6 unidades', 6],
    ['Boîte de 90', 90],
    ['2 Stück', 2],
    ['1-Day 30 pack', 30],
  ])('%j holds %i', (text, lenses) => {
    expect(read(text).lensesPerBox).toBe(lenses);
  });

  test.each([
    '180 lenses',
    '0 lenses',
    'DIA 14.2 lenses',
    '30 lenses or 90 lenses',
    'with 1 lens case',
    'SofLens 38 contact lenses',
    '2盒',
  ])('%j is no count', (text) => {
    expect(read(text).lensesPerBox).toBeUndefined();
  });
});

describe('expiry', () => {
  test.each([
    ['EXP 2029-03-15', '2029-03-15'],
    ['EXP2029/03', '2029-03-31'],
    ['Use by 15 MAR 2029', '2029-03-15'],
    ['Exp. date (YYYY-MM):\n2029-03', '2029-03-31'],
    ['EXP 03/29', '2029-03-31'],
    ['EXP MAR 2029', '2029-03-31'],
    ['Expires Mar 15, 2029', '2029-03-15'],
    ['EXP 2029 MAR', '2029-03-31'],
    ['有效期至：２０２９年３月１５日', '2029-03-15'],
    ['使用期限 2029.03', '2029-03-31'],
    ['2029.03.15까지', '2029-03-15'],
    ['Validade: 03/2029', '2029-03-31'],
    ['CAD 15/03/2029', '2029-03-15'],
    ['À utiliser avant mars 2029', '2029-03-31'],
    ['Verwendbar bis 15.03.2029', '2029-03-15'],
    ['(01)04712345678901(17)290315(10)A1', '2029-03-15'],
    ['(11)240101(17)280200', '2028-02-29'],
    ['LOT 202401 EXP 202903', '2029-03-31'],
    ['LOTB1234EXP2029-03', '2029-03-31'],
    ['LOT EXP\n203001 2029-03', '2029-03-31'],
    ['MFG 2024-03 EXP 2029-03', '2029-03-31'],
    ['EXP 2029-03 MFG 2024-03', '2029-03-31'],
    ['MFG EXP\n2024-03 2029-03', '2029-03-31'],
    ['2024-03-15\n2029-03-14', '2029-03-14'],
    ['生产日期 20240315\n失效日期 20290314', '2029-03-14'],
    ['MFG/EXP 2024.03/2029.03', '2029-03-31'],
    ['有效期 2024.03.15-2029.03.14', '2029-03-14'],
    ['EXP 2029-03 -3.25', '2029-03-31'],
  ])('%j expires on %s', (text, day) => {
    expect(read(text).boxExpiry).toBe(day);
  });

  test.each([
    'MFG 2024-03-15',
    '製造日期 2024/03/15',
    '제조일자 2024.03.15',
    '(11)240315',
    '2029-03',
    'EXP\nMFG 2024-03',
    'MFG EXP\n2024-03',
    'EXP 03/04/2029',
    'EXP 2029-02-30',
    '(17)291301',
    'EXP 2023-01 MFG 2024-03',
    '2029-03 EXP\n2024-03 MFG',
  ])('%j leaves it blank', (text) => {
    expect(read(text).boxExpiry).toBeUndefined();
  });
});

describe('power, base curve and diameter', () => {
  test.each([
    'PWR -3.25 BC 8.6 DIA 14.2',
    'BC8.6DIA14.2D-3.25',
    '*Power*: -3.25\nBC (Radius): 8.6\nDIA (全体): 14.2',
    'BC DIA PWR\n8.6 14.2 -3.25',
    'SPH: − 3.25\nB.C.: 8.60mm\nDIA: 14.20mm\nG.DIA 13.4mm',
    'Grau -3,25 Curva base 8,6 Diâmetro 14,2',
    '325度 基弧8.6mm 直徑14.2mm 著色直徑13.4mm',
    '도수 -3.25 베이스커브 8.6 직경 14.2 그래픽 직경 13.1',
    '8.6/14.2 SPH -3.25 CYL -0.75 AXIS 180',
    '8.6/14.2 -3.25 轴位180度',
  ])('reads %j', (text) => {
    expect(read(text)).toEqual({power: -3.25, baseCurve: 8.6, diameter: 14.2});
  });

  test.each([
    ['+1.50', 1.5],
    ['-0.00', 0],
    ['±0.00', 0],
    ['Plano', 0],
    ['度なし', 0],
    ['-2.5D', -2.5],
  ])('%s is a power of %d', (text, power) => {
    expect(read(text)).toEqual({power});
  });

  test.each([
    'PWR -3.30',
    'PWR -45.00',
    '-0.50 to -6.00',
    '±0.00～-8.00',
    '0-800度',
    '度あり 度なし',
    '$19.50',
    '-1.00 -1.25 -1.50',
    'BC 12.0',
    'DIA 41.2',
    '13.2mm',
    '保存温度30度以下',
  ])('%s fills nothing', (text) => {
    expect(read(text)).toEqual({});
  });
});
