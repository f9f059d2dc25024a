import {calculateDistributions} from '../../models/insights';
import {listPeriodMonths} from '../../models/insightsPeriod';
import {createTranslator} from '../../translation';
import {createFormatter} from '../generic/formatter';
import {
  createHourBars,
  createMonthBars,
  createWaveHeightBars,
  createWeekdayBars,
} from './bars';

const {t} = createTranslator(['en-GB']);
const formatter = createFormatter({
  t,
  locale: 'en-GB',
  heightUnit: 'm',
  windUnit: 'kn',
  uses24HourClock: true,
  usesMetricSystem: true,
});
const distributions = calculateDistributions(
  [
    {
      id: 'a',
      spotId: 'b',
      localDate: '2026-03-01',
      localWeekday: 0,
      localHour: 23,
      durationMin: null,
      waveHeightFt: 4.921,
    },
  ],
  'm',
);

it('ends the month bars of the last 12 months with the current month', () => {
  const months = listPeriodMonths({kind: 'lastTwelveMonths'}, '2026-03-20');

  const bars = createMonthBars(distributions.monthCounts, months, formatter);

  expect(bars[0]).toMatchObject({name: 'April', sessionCount: 0});
  expect(bars[11]).toMatchObject({
    name: 'March',
    sessionCount: 1,
    filter: {month: 3},
  });
});

it('puts Sunday last when the week starts on Monday', () => {
  expect(
    createWeekdayBars(distributions.weekdayCounts, 1, formatter).at(-1),
  ).toMatchObject({name: 'Sunday', sessionCount: 1, filter: {weekday: 0}});
});

it('ends the last hour bar at midnight', () => {
  expect(
    createHourBars(distributions.hourBuckets, formatter, t).at(-1),
  ).toMatchObject({
    name: '22–00',
    sessionCount: 1,
    filter: {minHour: 22, maxHour: 24},
  });
});

it('counts a height typed as 1.5 m in the bar that starts at 1.5', () => {
  const bars = createWaveHeightBars(
    distributions.waveHeightBuckets,
    formatter,
    t,
  );

  expect(bars.find(bar => bar.sessionCount === 1)?.axisLabel).toBe('1.5–2');
});
