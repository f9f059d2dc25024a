import {detectDateOrder, parseDate, parseTime} from './dates';

describe('parseDate', () => {
  it.each([
    '2024-04-16',
    '2024/4/16',
    '20240416',
    '16/04/2024',
    '16.4.24',
    '16 Apr 2024',
    '16-Apr-24',
    'April 16th, 2024',
    'Tue 16 Apr 2024',
    'mar, 16 de abril de 2024',
    'terça-feira, 16 de abril de 2024',
    '16 avr. 2024',
    'Di., 16. April 2024',
    '16 aprile 2024',
    '45398',
  ])('reads %s as 16 April 2024', text => {
    expect(parseDate(text, 'dayFirst')).toMatchObject({
      date: '2024-04-16',
      clock: null,
    });
  });

  it.each([
    ['1er août 1999', '1999-08-01'],
    ['3. März 2021', '2021-03-03'],
    ['3 juil. 2021', '2021-07-03'],
    ['3 giu 2021', '2021-06-03'],
    ['3 out 2021', '2021-10-03'],
    ['3 dic 98', '1998-12-03'],
  ])('reads the month name in %s', (text, expected) => {
    expect(parseDate(text, 'monthFirst')?.date).toBe(expected);
  });

  it.each([
    ['2023-08-29T17:52', '17:52:00', null],
    ['45167.7444444444', '17:52:00', null],
    ['29/08/2023 5:52 PM', '17:52:00', null],
    ['29 Aug 2023 at 7am', '07:00:00', null],
    ['2023-08-29T17:52:10.250Z', '17:52:10', 'Z'],
    ['2023-08-29T17:52-07:00', '17:52:00', '-07:00'],
    ['2023-08-29 17:52:00 +0200', '17:52:00', '+02:00'],
  ])('reads the time in %s', (text, time, utcOffset) => {
    expect(parseDate(text, 'dayFirst')).toMatchObject({
      date: '2023-08-29',
      clock: {time, utcOffset},
    });
  });

  it.each([
    '2023-02-30',
    '16 Apr',
    'April 2024',
    '3 jui 2021',
    '2024-04-16 25:00',
    '2024-04-16 07:00-09:00',
    '2024-04-16 07:00 PST',
    'Total',
  ])('refuses %s', text => {
    expect(parseDate(text, 'dayFirst')).toBeNull();
  });
});

describe('parseTime', () => {
  it.each([
    ['7h30', '07:30:00'],
    ['7.30', '07:30:00'],
    ['0730', '07:30:00'],
    ['12:05 a.m.', '00:05:00'],
    ['12pm', '12:00:00'],
  ])('reads %s', (text, expected) => {
    expect(parseTime(text)?.time).toBe(expected);
  });

  it.each(['7', '120', '7:75', '13pm', '07:00-09:00'])('refuses %s', text => {
    expect(parseTime(text)).toBeNull();
  });
});

describe('detectDateOrder', () => {
  it.each([
    [['03/04/2021', '15/04/2021'], 'dayFirst'],
    [['03/04/2021', '04/15/2021'], 'monthFirst'],
    [['03/04/2021', '2021-04-15'], null],
    [['03/04/2021', '15/04/2021', '04/15/2021'], null],
  ])('decides %j as %s', (texts, expected) => {
    expect(detectDateOrder(texts).order).toBe(expected);
  });

  it('needs no answer when both orders give the same dates', () => {
    expect(detectDateOrder(['04/04/2021']).order).not.toBeNull();
  });
});
