import fc from 'fast-check';
import { generateBatchCode } from '@batchslate/functions/domain/batchCodes';
import { getZonedDateTime, HOUR_MS } from '@batchslate/functions/domain/dates';
import { acceptBlocker } from '@batchslate/functions/domain/requests';

test.each([
  ['the last seat in the last minute in Dhaka', 1, '2027-01-10T17:59:00Z', null],
  ['midnight in Dhaka', 1, '2027-01-10T18:00:00Z', 'The enrollment deadline has passed'],
  ['a full batch', 2, '2027-01-01T00:00:00Z', 'Batch full'],
])('acceptBlocker for %s', (_label, rosterSize, instant, expected) => {
  expect(
    acceptBlocker({
      rosterSize,
      capacity: 2,
      enrollDeadline: '2027-01-10',
      timeZone: 'Asia/Dhaka',
      now: new Date(instant),
    }),
  ).toBe(expected);
});

test('the date and time in Dhaka are six hours ahead of UTC', () => {
  fc.assert(
    fc.property(
      fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
      (instant) => {
        const { date, time } = getZonedDateTime(instant, 'Asia/Dhaka');
        expect(`${date}T${time}`).toBe(new Date(instant.getTime() + 6 * HOUR_MS).toISOString().slice(0, 16));
      },
    ),
  );
});

test('a batch code has six characters and none of 0, O, 1 and I', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(), { minLength: 6, maxLength: 6 }), (numbers) => {
      expect(generateBatchCode((limit) => numbers.pop() % limit)).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    }),
  );
});
