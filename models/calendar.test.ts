import {
  addMonths,
  getDateOnWeekday,
  getMonthRange,
  listWeekdays,
} from './calendar';
import {getPeriodRange} from './insightsPeriod';

it('adds months across the end of a year in both directions', () => {
  expect(addMonths('2026-12', 1)).toBe('2027-01');
  expect(addMonths('2026-01', -1)).toBe('2025-12');
});

it.each([
  ['2024-02', '2024-02-29'],
  ['2025-02', '2025-02-28'],
  ['2025-12', '2025-12-31'],
])('ends %s on %s', (month, toDate) => {
  expect(getMonthRange(month)).toEqual({fromDate: `${month}-01`, toDate});
});

it('starts the week on the given weekday', () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

it('returns a date on the requested weekday', () => {
  expect(new Date(getDateOnWeekday(3)).getUTCDay()).toBe(3);
});

describe('getPeriodRange', () => {
  it('covers the current month and the eleven before it', () => {
    expect(getPeriodRange({kind: 'lastTwelveMonths'}, '2027-01-17')).toEqual({
      fromDate: '2026-02-01',
      toDate: '2027-01-31',
    });
  });

  it('covers a calendar year', () => {
    expect(getPeriodRange({kind: 'year', year: 2025}, '2027-01-17')).toEqual({
      fromDate: '2025-01-01',
      toDate: '2025-12-31',
    });
  });

  it('has no bounds for all time', () => {
    expect(getPeriodRange({kind: 'allTime'}, '2027-01-17')).toEqual({});
  });
});
