import fc from 'fast-check';
import { planHandover } from '@batchslate/functions/domain/handover';
import {
  convertMinutesToTime,
  convertTimeToMinutes,
  findAllClashes,
  findClashes,
  findNextMeeting,
  findOverlap,
  getClashKey,
  listDaysSharingTime,
  listMeetings,
  suggestFreePeriods,
  SUGGESTION_RANGE,
} from '@batchslate/functions/domain/schedule';
import { layOutMeetings } from '../../app/screens/timetable/layOutMeetings.js';
import { buildBatchFields } from '../factories.js';

function buildBatch(id, startTime, endTime, fields) {
  return { id, ...buildBatchFields({ days: [1], startTime, endTime, instructorIds: ['imran'], ...fields }) };
}

const existing = buildBatch('old', '10:00', '12:00');

test.each([
  [
    'a partial overlap',
    buildBatch('new', '11:00', '13:00'),
    existing,
    [{ batchId: 'old', day: 1, kind: 'instructor' }],
  ],
  [
    'the same start with an earlier end',
    buildBatch('new', '10:00', '11:00'),
    existing,
    [{ batchId: 'old', day: 1, kind: 'instructor' }],
  ],
  ['back-to-back classes', buildBatch('new', '12:00', '13:00'), existing, []],
  ['a batch and its saved self', existing, existing, []],
  ['an archived batch', buildBatch('new', '10:00', '12:00'), { ...existing, status: 'archived' }, []],
  [
    'one room typed two ways',
    buildBatch('new', '10:00', '11:00', { instructorIds: ['tania'], room: 'room 2 ' }),
    { ...existing, room: 'Room 2' },
    [{ batchId: 'old', day: 1, kind: 'room' }],
  ],
  [
    'a day with its own time',
    buildBatch('new', '16:00', '17:00', {
      days: [1, 5],
      dayOverrides: { 5: { startTime: '09:00', endTime: '11:00' } },
    }),
    { ...existing, days: [1, 5] },
    [{ batchId: 'old', day: 5, kind: 'instructor' }],
  ],
])('findClashes with %s', (_label, batch, otherBatch, expected) => {
  expect(findClashes(batch, [otherBatch])).toMatchObject(expected);
});

test.each([
  [{ day: 1, time: '11:59' }, 0],
  [{ day: 1, time: '12:00' }, 7],
  [{ day: 7, time: '23:00' }, 1],
])('at %j the next Monday class is %d days ahead', (clock, daysAhead) => {
  expect(findNextMeeting(existing, clock)).toMatchObject({ day: 1, daysAhead });
});

test('a handover also replaces the instructor of a single day', () => {
  const batch = buildBatch('new', '10:00', '11:00', {
    instructorIds: ['nadia'],
    dayOverrides: { 1: { instructorIds: ['imran'] } },
  });
  const { changedBatches } = planHandover([batch], { fromStaffId: 'imran', toStaffId: 'tania' });
  expect(changedBatches).toMatchObject([
    { instructorIds: ['nadia'], dayOverrides: { 1: { instructorIds: ['tania'] } } },
  ]);
});

describe('against a minute-by-minute check', () => {
  const periodArbitrary = fc
    .tuple(fc.integer({ min: 300, max: 1190 }), fc.integer({ min: 1, max: 240 }))
    .map(([start, duration]) => ({
      startTime: convertMinutesToTime(start),
      endTime: convertMinutesToTime(start + duration),
    }));
  const resourceShape = {
    instructorIds: fc.subarray(['imran', 'tania', 'nadia']),
    room: fc.constantFrom('', 'Lab', 'lab ', 'Hall'),
  };
  const mergeParts = (parts) => Object.assign({}, ...parts);
  const overrideArbitrary = fc
    .tuple(fc.option(periodArbitrary), fc.record(resourceShape, { requiredKeys: [] }))
    .map(mergeParts);
  const batchShape = {
    ...resourceShape,
    days: fc.subarray([1, 2, 3], { minLength: 1 }),
    dayOverrides: fc.dictionary(fc.constantFrom('1', '2', '3'), overrideArbitrary),
  };
  const batchesArbitrary = fc
    .array(fc.tuple(periodArbitrary, fc.record(batchShape)).map(mergeParts), { minLength: 2, maxLength: 7 })
    .map((batches) =>
      batches.map((batch, index) => ({
        ...batch,
        id: `batch-${index}`,
        status: index === 3 ? 'archived' : 'active',
      })),
    );

  function listResources(batch, day) {
    const { instructorIds, room } = { ...batch, ...batch.dayOverrides[day] };
    return [
      ...instructorIds.map((id) => `${day} instructor ${id}`),
      ...(room ? [`${day} room ${room.trim().toLowerCase()}`] : []),
    ];
  }

  /** Returns "day kind name minute" for every minute of every resource that `batch` takes. */
  function listBookedMinutes(batch) {
    if (batch.status === 'archived') return [];
    return batch.days.flatMap((day) => {
      const { startTime, endTime } = { ...batch, ...batch.dayOverrides[day] };
      const [start, end] = [startTime, endTime].map(convertTimeToMinutes);
      return listResources(batch, day).flatMap((resource) =>
        Array.from({ length: end - start }, (_, offset) => `${resource} ${start + offset}`),
      );
    });
  }

  test('findClashes reports exactly the shared minutes', () => {
    fc.assert(
      fc.property(batchesArbitrary, ([batch, ...others]) => {
        const ownMinutes = new Set(listBookedMinutes(batch));
        const expected = others.flatMap((other) =>
          listBookedMinutes(other)
            .filter((minute) => ownMinutes.has(minute))
            .map((minute) => `${other.id} ${minute.split(' ', 2).join(' ')}`),
        );
        const actual = findClashes(batch, others).map(
          ({ batchId, day, kind }) => `${batchId} ${day} ${kind}`,
        );
        expect(actual.sort()).toEqual([...new Set(expected)].sort());
      }),
    );
  });

  test('suggestFreePeriods gives the nearest free start on each side', () => {
    fc.assert(
      fc.property(batchesArbitrary, ([batch, ...others]) => {
        const [{ day, startTime, endTime }] = listMeetings(batch);
        const [currentStart, currentEnd, rangeStart, rangeEnd] = [
          startTime,
          endTime,
          SUGGESTION_RANGE.startTime,
          SUGGESTION_RANGE.endTime,
        ].map(convertTimeToMinutes);
        const duration = currentEnd - currentStart;
        const bookedMinutes = new Set(others.flatMap(listBookedMinutes));
        const resources = listDaysSharingTime(batch, day).flatMap((sharingDay) =>
          listResources(batch, sharingDay),
        );
        const isBusyAt = Array.from({ length: 1440 }, (_, minute) =>
          resources.some((resource) => bookedMinutes.has(`${resource} ${minute}`)),
        );
        const freeStarts = [...isBusyAt.keys()].filter(
          (start) =>
            start >= rangeStart &&
            start + duration <= rangeEnd &&
            !isBusyAt.slice(start, start + duration).includes(true),
        );

        const expected = [
          freeStarts.findLast((start) => start < currentStart),
          freeStarts.find((start) => start > currentStart),
        ]
          .filter(Boolean)
          .map((start) => ({
            startTime: convertMinutesToTime(start),
            endTime: convertMinutesToTime(start + duration),
          }));
        expect(suggestFreePeriods(batch, others, day)).toEqual(
          isBusyAt.slice(currentStart, currentEnd).includes(true) ? expected : [],
        );
      }),
    );
  });

  test('findAllClashes lists each pairwise clash once', () => {
    fc.assert(
      fc.property(batchesArbitrary, (batches) => {
        const expectedKeys = new Set(
          batches.flatMap((batch) => findClashes(batch, batches)).map(getClashKey),
        );
        expect(findAllClashes(batches).map(getClashKey).sort()).toEqual([...expectedKeys].sort());
      }),
    );
  });

  test('the week grid gives overlapping meetings different lanes of equal width', () => {
    fc.assert(
      fc.property(fc.array(periodArbitrary), (periods) => {
        const meetings = layOutMeetings(periods);
        const collisions = meetings.filter((first) =>
          meetings.some(
            (second) =>
              first !== second &&
              findOverlap(first, second) &&
              (first.laneIndex === second.laneIndex || first.laneCount !== second.laneCount),
          ),
        );
        expect(collisions).toEqual([]);
      }),
    );
  });
});
