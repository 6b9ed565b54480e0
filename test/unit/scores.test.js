import fc from 'fast-check';
import { parseParts, parseScore, sumMarks } from '@batchslate/functions/domain/scores';

const hundredthsArbitrary = fc.integer({ min: 0, max: 10000 });

test.each([
  [' 8 ', 20, 8],
  ['0', 20, 0],
  ['20', 20, 20],
  ['7.5', 20, 7.5],
  ['7,5', 20, 7.5],
  ['7.', 20, 7],
  ['.5', 20, 0.5],
  ['৭.৫', 20, 7.5],
  ['१२', 20, 12],
  ['15/20', 20, 15],
  ['15 / 20', 20, 15],
  ['80%', 15, 12],
  ['33%', 12.5, 4.13],
])('%j out of %d is a score of %d', (text, max, score) => {
  expect(parseScore(text, max)).toEqual({ status: 'scored', score });
});

test.each(['', ' ', '-'])('%j is not entered', (text) => {
  expect(parseScore(text, 20)).toEqual({ status: 'blank', score: null });
});

test.each(['a', 'AB', 'Abs.', 'Absent', 'অনুপস্থিত'])('%j is absent', (text) => {
  expect(parseScore(text, 20)).toEqual({ status: 'absent', score: null });
});

test.each([
  ['25', 'The most is 20'],
  ['100.01%', 'The most is 20'],
  ['-1', 'A score cannot be below 0'],
  ['7.5x', 'Enter a number, or A for absent'],
  ['1e1', 'Enter a number, or A for absent'],
  ['1 2', 'Enter a number, or A for absent'],
  ['7.125', 'Use at most two decimals'],
  ['1,000', 'Use at most two decimals'],
  ['15/25', 'This is out of 20, not 25'],
])('%j out of 20 is refused: %s', (text, error) => {
  expect(parseScore(text, 20)).toEqual({ error });
});

test('a score in range reads back as typed, and one past it is never clamped', () => {
  fc.assert(
    fc.property(hundredthsArbitrary, hundredthsArbitrary, (score, max) => {
      expect(parseScore(String(score / 100), max / 100).score).toBe(score <= max ? score / 100 : undefined);
    }),
  );
});

test('sums of marks have no floating-point error', () => {
  fc.assert(
    fc.property(fc.array(hundredthsArbitrary, { maxLength: 200 }), (marks) => {
      expect(sumMarks(marks.map((mark) => mark / 100))).toBe(
        marks.reduce((total, mark) => total + mark, 0) / 100,
      );
    }),
  );
});

test.each([
  ['48', '22', { status: 'scored', score: 70, parts: { creative: 48, mcq: 22 } }],
  ['a', '', { status: 'absent', parts: null }],
  ['48', '', { error: 'MCQ: enter the marks, or 0' }],
  ['48', '31', { error: 'MCQ: The most is 30' }],
])('parts %j and %j', (creative, mcq, expected) => {
  expect(parseParts({ creative, mcq }, { creative: 70, mcq: 30 })).toMatchObject(expected);
});
