import fc from 'fast-check';
import {readDateText} from '../DateText';

describe('readDateText', () => {
  test.each([
    '2029-03-31',
    '2029/3/31',
    '2029.03.31.',
    ' 2029 03 31 ',
    '20290331',
    '31032029',
    '31/03/2029',
    '03/31/2029',
    '03/31/29',
    '２０２９／０３／３１',
    '٢٠٢٩/٠٣/٣١',
    '۲۰۲۹-۰۳-۳۱',
    '2029年3月31日',
    '29年3月31日',
    '2029년 3월 31일',
    'Mar 31, 2029',
    '31st of March 2029',
    '31MAR2029',
    '31 de marzo de 2029',
    '31 de março de 2029',
    '31 mars 2029',
    '31. März 2029',
  ])('reads the day in %s', (text) => {
    expect(readDateText(text)).toEqual({day: '2029-03-31', monthOnly: false});
  });

  test.each([
    ['2029-03', '2029-03-31'],
    ['03/2029', '2029-03-31'],
    ['03/29', '2029-03-31'],
    ['Mar 2029', '2029-03-31'],
    ['2029年3月', '2029-03-31'],
    ['202903', '2029-03-31'],
    ['août 2029', '2029-08-31'],
    ['2028-02', '2028-02-29'],
    ['2029-02', '2029-02-28'],
  ])('takes the last day of the month %s', (text, day) => {
    expect(readDateText(text)).toEqual({day, monthOnly: true});
  });

  test.each([
    ['04/04/2029', '2029-04-04'],
    ['2029/03/04', '2029-03-04'],
    ['4 Mar 2029', '2029-03-04'],
  ])('finds one reading of %s', (text, day) => {
    expect(readDateText(text)).toEqual({day, monthOnly: false});
  });

  test.each(['03/04/2029', '03042029', '31/03/29', '290331', '03/04', 'Mar 31'])('calls %s ambiguous', (text) => {
    expect(readDateText(text)).toEqual({problem: 'ambiguous'});
  });

  test.each([
    '',
    'soon',
    '2029',
    'March',
    '2029-02-30',
    '30 February 2029',
    '2029-02-29',
    '2029-13',
    '2029-03-00',
    '1999-12-31',
    '2100-01-01',
    '202-03-31',
    '2029-03-31-01',
    '2029-03-31 maybe',
    '3月31日',
  ])('calls "%s" invalid', (text) => {
    expect(readDateText(text)).toEqual({problem: 'invalid'});
  });

  test('reads back every day the app can store', () => {
    const dates = fc.date({min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true});
    fc.assert(
      fc.property(dates, (date) => {
        const day = date.toISOString().slice(0, 10);
        expect(readDateText(day)).toEqual({day, monthOnly: false});
      }),
      {seed: 1},
    );
  });
});
