import {
  getSessionDraftKey,
  getStartForDuration,
  moveClockReading,
  parseSessionDraftKey,
} from './sessionDraft';

it.each([
  {},
  {date: '2026-03-07'},
  {sessionId: '0b9d2c1e-6f0a-4f55-9d53-3c1f8a7e2b10'},
])('finds the target %j again from its draft key', target => {
  expect(parseSessionDraftKey(getSessionDraftKey(target))).toEqual(target);
});

it('moves the start back by the duration', () => {
  expect(getStartForDuration('2026-03-08T17:00:00.000Z', 90)).toBe(
    '2026-03-08T15:30:00.000Z',
  );
});

it('resolves a reading from before a daylight saving change with the earlier offset', () => {
  const pickedInSummerTime = {
    startAt: '2026-03-07T14:00:00.000Z',
    utcOffsetMin: -420,
  };
  expect(moveClockReading(pickedInSummerTime, 'America/Los_Angeles')).toBe(
    '2026-03-07T15:00:00.000Z',
  );
});

it('keeps the clock reading in another time zone', () => {
  const morningInCalifornia = {
    startAt: '2026-07-01T13:30:00.000Z',
    utcOffsetMin: -420,
  };
  expect(moveClockReading(morningInCalifornia, 'Asia/Makassar')).toBe(
    '2026-06-30T22:30:00.000Z',
  );
});

it('keeps the second occurrence of a repeated hour', () => {
  const secondOccurrence = {
    startAt: '2026-11-01T09:30:15.000Z',
    utcOffsetMin: -480,
  };
  expect(moveClockReading(secondOccurrence, 'America/Los_Angeles')).toBe(
    secondOccurrence.startAt,
  );
});
