import {createTranslator} from '../../translation';
import {createFormatter, type FormatterOptions} from './formatter';

function createTestFormatter(options: Partial<FormatterOptions> = {}) {
  return createFormatter({
    t: createTranslator(['en-US']).t,
    locale: 'en-US',
    heightUnit: 'ft',
    windUnit: 'kn',
    uses24HourClock: true,
    usesMetricSystem: false,
    ...options,
  });
}

const ULUWATU_DAWN = {startAt: '2026-06-30T22:30:00.000Z', utcOffsetMin: 480};

afterEach(() => jest.useRealTimers());

it('shows a stored height in meters', () => {
  expect(createTestFormatter({heightUnit: 'm'}).formatHeight(4.921).text).toBe(
    '1.5 m',
  );
});

it('shows a stored speed in miles per hour', () => {
  expect(createTestFormatter({windUnit: 'mph'}).formatSpeed(20).text).toBe(
    '23 mph',
  );
});

it('shows a height that rounds to zero without a sign', () => {
  expect(createTestFormatter().formatHeight(-0.04).text).toBe('0 ft');
});

it('uses the decimal comma of the locale', () => {
  expect(createTestFormatter({locale: 'de-DE'}).formatInputNumber(1234.5)).toBe(
    '1234,5',
  );
});

it('capitalizes a month that starts a heading', () => {
  expect(
    createTestFormatter({locale: 'es-ES'}).formatDate(
      '2026-07-01',
      'monthYear',
    ),
  ).toBe('Julio de 2026');
});

it('keeps the lower case of a month inside a sentence', () => {
  expect(
    createTestFormatter({locale: 'fr-FR'}).formatInlineDate(
      '2026-07-01',
      'monthYear',
    ),
  ).toBe('juillet 2026');
});

it('shows the clock reading at the spot', () => {
  expect(createTestFormatter().formatTime(ULUWATU_DAWN)).toBe('06:30');
});

it('joins a time and its day period with a no-break space', () => {
  const formatter = createTestFormatter({uses24HourClock: false});
  expect(formatter.formatTime(ULUWATU_DAWN)).toBe('6:30\u00a0am');
});

it('calls a session Today by the date at its spot', () => {
  jest.useFakeTimers({now: new Date('2026-07-01T12:00:00Z')});
  expect(createTestFormatter().formatDay(ULUWATU_DAWN)).toBe('Today');
});

it('adds the year to a session of another year', () => {
  jest.useFakeTimers({now: new Date('2027-01-10T12:00:00Z')});
  expect(createTestFormatter().formatDay(ULUWATU_DAWN)).toBe('Jul 1, 2026');
});

it.each([
  [45, '45 min'],
  [120, '2 h'],
  [105, '1 h 45 min'],
])('shows %i minutes as %s', (durationMin, expected) => {
  expect(
    createTestFormatter().formatDuration(durationMin).replace(/\s/g, ' '),
  ).toBe(expected);
});
