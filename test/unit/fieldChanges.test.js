import fc from 'fast-check';
import { listFieldChanges, mergeEdits } from '@batchslate/functions/domain/fieldChanges';

const overrideArbitrary = fc.record(
  { startTime: fc.constantFrom('10:00', '12:00'), room: fc.constantFrom('', 'Lab') },
  { requiredKeys: [], noNullPrototype: true },
);
const valuesArbitrary = fc.record(
  {
    days: fc.subarray([1, 4]),
    dayOverrides: fc.record(
      { 1: overrideArbitrary, 4: overrideArbitrary },
      { requiredKeys: [], noNullPrototype: true },
    ),
  },
  { noNullPrototype: true },
);

test('a number typed again is no change', () => {
  expect(listFieldChanges({ capacity: 40 }, { capacity: '40' })).toEqual([]);
});

test('edits merged into an unchanged record give the edited one', () => {
  fc.assert(
    fc.property(valuesArbitrary, valuesArbitrary, (base, edited) => {
      expect(mergeEdits({ base, edited, latest: base })).toEqual(edited);
    }),
  );
});

test('edits of different days both survive a merge', () => {
  expect(
    mergeEdits({
      base: { dayOverrides: { 4: { startTime: '10:00' } } },
      edited: { dayOverrides: { 1: { room: 'Lab' }, 4: { startTime: '10:00' } } },
      latest: { dayOverrides: { 4: { startTime: '12:00' } } },
    }),
  ).toEqual({ dayOverrides: { 1: { room: 'Lab' }, 4: { startTime: '12:00' } } });
});

test('where both changed a value, the edit wins', () => {
  expect(mergeEdits({ base: { days: [1] }, edited: { days: [2] }, latest: { days: [3] } })).toEqual({
    days: [2],
  });
});

test('linked fields all come from the person who edited one of them', () => {
  const edited = { options: ['Joule', 'Watt', 'Newton'], correctIndex: 2 };
  const versions = {
    base: { ...edited, correctIndex: 1 },
    edited,
    latest: { options: ['Watt', 'Newton'], correctIndex: 0 },
  };
  expect(mergeEdits(versions, ['options', 'correctIndex'])).toEqual(edited);
});
