import type {TideExtreme} from './conditions';
import {
  findBracketingExtremes,
  getCurveHeightFt,
  getReportedHeightFt,
  limitToExtremes,
} from './tideCurve';

const extremes: TideExtreme[] = [
  {type: 'L', at: '2026-03-07T08:00:00Z', heightFt: 0},
  {type: 'H', at: '2026-03-07T14:00:00Z', heightFt: 6},
  {type: 'L', at: '2026-03-07T20:00:00Z', heightFt: -1},
];
const getTimeMs = (time: string) => Date.parse(`2026-03-07T${time}:00Z`);

it('draws the curve through every extreme', () => {
  const heightsFt = extremes.map(({at}) =>
    getCurveHeightFt(extremes, Date.parse(at)),
  );
  expect(heightsFt).toEqual([0, 6, -1]);
});

it('flattens the curve near an extreme', () => {
  expect(getCurveHeightFt(extremes, getTimeMs('10:00'))).toBeCloseTo(1.5);
});

it('reports the linear height that the server stores', () => {
  expect(getReportedHeightFt(extremes, getTimeMs('10:00'))).toBeCloseTo(2);
});

it('finds the extremes before and after a time', () => {
  expect(findBracketingExtremes(extremes, getTimeMs('15:00'))).toEqual(
    extremes.slice(1),
  );
});

it('limits a range to the known extremes', () => {
  const range = {startMs: getTimeMs('02:00'), endMs: getTimeMs('16:00')};
  expect(limitToExtremes(extremes, range)).toEqual({
    startMs: getTimeMs('08:00'),
    endMs: getTimeMs('16:00'),
  });
});

it('has no range without extremes', () => {
  expect(limitToExtremes([], {startMs: 0, endMs: 1})).toBeNull();
});
