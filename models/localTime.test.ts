import * as fc from 'fast-check';
import {
  createStartTime,
  getLocalDateTime,
  getUtcOffsetMin,
  HOUR_MS,
  MINUTE_MS,
  resolveLocalTime,
} from './localTime';

const CALIFORNIA = 'America/Los_Angeles';
const SEEDED = {seed: 20270110, numRuns: 1000};
const timeZones = fc.constantFrom(
  CALIFORNIA,
  'Europe/Lisbon',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'America/St_Johns',
  'America/Santiago',
  'Africa/Casablanca',
  'Asia/Makassar',
);
const instants = fc
  .integer({
    min: Date.UTC(2000, 0) / MINUTE_MS,
    max: Date.UTC(2030, 0) / MINUTE_MS,
  })
  .map(minutes => new Date(minutes * MINUTE_MS));

it.each([
  [
    'before a transition',
    '2026-03-07',
    '07:00',
    '2026-03-07T15:00:00.000Z',
    -480,
  ],
  [
    'after a transition',
    '2026-03-08',
    '07:00',
    '2026-03-08T14:00:00.000Z',
    -420,
  ],
  ['that is skipped', '2026-03-08', '02:30', '2026-03-08T10:30:00.000Z', -420],
  ['that is repeated', '2026-11-01', '01:30', '2026-11-01T08:30:00.000Z', -420],
])(
  'resolves a time %s in California',
  (_case, date, time, startAt, utcOffsetMin) => {
    expect(resolveLocalTime(date, time, CALIFORNIA)).toEqual({
      startAt,
      utcOffsetMin,
    });
  },
);

it('reads 1 July 06:30 at Uluwatu from the stored offset', () => {
  expect(
    getLocalDateTime({startAt: '2026-06-30T22:30:00Z', utcOffsetMin: 480}),
  ).toEqual({
    date: '2026-07-01',
    time: '06:30',
    year: 2026,
    month: 7,
    day: 1,
    weekday: 3,
    hour: 6,
    minute: 30,
  });
});

it("uses the device's offset for a zone that the platform rejects", () => {
  const instant = new Date('2026-07-01T00:00:00Z');

  expect(getUtcOffsetMin('Unknown/Zone', instant)).toBeCloseTo(
    -instant.getTimezoneOffset(),
  );
});

it.each(['7 March', '2026-02-30'])('refuses the date %s', date => {
  expect(() => resolveLocalTime(date, '07:00', CALIFORNIA)).toThrow(RangeError);
});

it('agrees with Intl on the clock reading of any instant', () => {
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const {date, time} = getLocalDateTime(createStartTime(instant, timeZone));
      expect(`${date} ${time}:00`).toBe(
        instant.toLocaleString('sv-SE', {timeZone}),
      );
    }),
    SEEDED,
  );
});

it('resolves any clock reading to its instant, or to the first of two', () => {
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const local = getLocalDateTime(createStartTime(instant, timeZone));
      const resolved = resolveLocalTime(local.date, local.time, timeZone);
      expect(getLocalDateTime(resolved)).toEqual(local);
      expect([0, HOUR_MS / 2, HOUR_MS]).toContain(
        instant.getTime() - Date.parse(resolved.startAt),
      );
    }),
    SEEDED,
  );
});
