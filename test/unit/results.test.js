import fc from 'fast-check';
import { getDistribution, summarize, summarizeStudent } from '@batchslate/functions/domain/results';
import { listExpectedMembers } from '@batchslate/functions/domain/sheets';

/** Each of `values` is a score or a status. Students are s1, s2 and so on. */
function buildEvaluations(values) {
  return values.map((value, index) => {
    const score = typeof value === 'number' ? value : null;
    return {
      studentId: `s${index + 1}`,
      status: score === null ? value : 'scored',
      score,
      percentage: score,
    };
  });
}

const evaluationsArbitrary = fc
  .array(fc.oneof(fc.integer({ min: 0, max: 20 }), fc.constantFrom('absent', 'blank')))
  .map(buildEvaluations);

test('zero counts; absent and blank do not', () => {
  expect(summarize(buildEvaluations([16, 0, 'absent', 'blank']))).toEqual({
    sat: 2,
    absent: 1,
    mean: 8,
    median: 8,
    highest: 16,
    lowest: 0,
    ranks: { s1: 1, s2: 2 },
  });
});

test('ties share a rank and the next is skipped', () => {
  expect(summarize(buildEvaluations([18, 18, 15, 'absent']))).toMatchObject({
    sat: 3,
    mean: 17,
    ranks: { s1: 1, s2: 1, s3: 3 },
  });
});

test('when nobody sat, there are no figures', () => {
  expect(summarize(buildEvaluations(['absent']))).toEqual({
    sat: 0,
    absent: 1,
    mean: null,
    median: null,
    highest: null,
    lowest: null,
    ranks: {},
  });
});

test('a rank is one more than the number of higher scores', () => {
  fc.assert(
    fc.property(evaluationsArbitrary, (evaluations) => {
      const scored = evaluations.filter(({ status }) => status === 'scored');
      const expected = scored.map(({ studentId, score }) => [
        studentId,
        1 + scored.filter((other) => other.score > score).length,
      ]);
      expect(summarize(evaluations).ranks).toEqual(Object.fromEntries(expected));
    }),
  );
});

test('the distribution holds everyone who sat', () => {
  fc.assert(
    fc.property(evaluationsArbitrary, (evaluations) => {
      expect(getDistribution(evaluations, 20).reduce((total, { count }) => total + count, 0)).toBe(
        summarize(evaluations).sat,
      );
    }),
  );
});

test('a student’s average leaves out absences and sheets with no entry', () => {
  expect(summarizeStudent(buildEvaluations([70, 'absent', 'blank', 80, 90]))).toEqual({
    average: 80,
    satCount: 3,
    testCount: 4,
    concern: null,
  });
});

test.each([
  [[80, 'absent', 'absent'], 'Missed the last two tests'],
  [['absent'], null],
  [[80, 50], 'Latest is 15 points under their average'],
  [[80, 51], null],
])('percentages %j are flagged: %s', (values, concern) => {
  expect(summarizeStudent(buildEvaluations(values)).concern).toBe(concern);
});

test.each([
  ['2026-12-01', ['founder', 'leaver']],
  ['2027-02-01', ['founder', 'leaver', 'newcomer']],
  ['2027-03-01', ['founder', 'newcomer']],
])('a test on %s expects %j', (date, expectedIds) => {
  const members = [
    { id: 'founder', joinedOn: '2027-01-01', leftOn: null },
    { id: 'leaver', joinedOn: '2027-01-01', leftOn: '2027-03-01' },
    { id: 'newcomer', joinedOn: '2027-02-01', leftOn: null },
  ];
  expect(listExpectedMembers(members, date).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['2027-01-31', 1],
  ['2027-02-01', 0],
  ['2027-03-01', 1],
])('a member who was away in February is expected on %s %d times', (date, expectedCount) => {
  const gaps = [{ leftOn: '2027-02-01', returnedOn: '2027-03-01' }];
  expect(listExpectedMembers([{ joinedOn: '2027-01-01', leftOn: null, gaps }], date)).toHaveLength(
    expectedCount,
  );
});
