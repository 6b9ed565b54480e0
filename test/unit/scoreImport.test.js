import { readScores } from '../../app/utils/scoreImport.js';

const members = {
  mitu: { name: 'Mitu Das', roll: '1', leftOn: null },
  omar: { name: 'Omar Faruk', roll: '2', leftOn: null },
  joya: { name: 'Joya Roy', roll: '3', leftOn: null },
  namesake: { name: 'Joya Roy', roll: '4', leftOn: null },
};

function readText(text, split) {
  return readScores(Buffer.from(text), { members, max: 20, split });
}

test.each([
  [
    'zero as a score and an empty cell as no change',
    'Roll,Name,Marks\n1,Mitu Das,0\n2,Omar Faruk,\n3,Joya Roy,AB',
    [
      { studentId: 'mitu', status: 'scored', score: 0 },
      { studentId: 'joya', status: 'absent' },
    ],
  ],
  [
    'pasted cells, padded rolls and the maximum in the heading',
    'Roll\tQuiz I-20\n02\t12\n01\t9.5',
    [
      { studentId: 'omar', score: 12 },
      { studentId: 'mitu', score: 9.5 },
    ],
  ],
  [
    'a title, semicolons and a decimal comma, matched by name',
    'Weekly test;\nName;Score\nMITU  DAS;7,5',
    [{ studentId: 'mitu', score: 7.5 }],
  ],
  [
    'a shorter or reordered name beside the roll',
    'Roll,Name,Score\n1,"Das, Mitu",5\n2,Omar,6',
    [{ studentId: 'mitu' }, { studentId: 'omar' }],
  ],
  [
    'a serial number and full marks beside the score',
    'SL,Name,Full marks,Obtained\n1,Omar Faruk,20,11',
    [{ studentId: 'omar', score: 11 }],
  ],
  ['a column of percentages', 'Roll,Score %\n1,15', [{ studentId: 'mitu', score: 3 }]],
  ['Bengali headings and digits', 'রোল নম্বর,প্রাপ্ত নম্বর\n২,১৭', [{ studentId: 'omar', score: 17 }]],
  [
    'cells without headings, most of them absent',
    '1\tAbsent\n2\tAbsent\n3\t8',
    [{ status: 'absent' }, { status: 'absent' }, { studentId: 'joya', score: 8 }],
  ],
])('reads %s', (_label, text, rows) => {
  expect(readText(text)).toMatchObject({ rows, problems: [] });
});

test('a row with a remark and no score carries only the remark', () => {
  const { rows, partialRows } = readText('Roll,Score,Remark\n1,,Paper missing\n2,9,');
  expect(rows).toMatchObject([{ score: 9 }]);
  expect(partialRows).toMatchObject([{ remark: 'Paper missing' }]);
});

test.each(['7', 'A'])('%s in a lone MCQ column fills only that part', (text) => {
  expect(readText(`Roll,MCQ\n1,${text}`, { creative: 12, mcq: 8 })).toMatchObject({
    rows: [],
    partialRows: [{ singlePart: { column: 'mcq', text } }],
  });
});

test('reads creative and MCQ columns as parts', () => {
  expect(readText('Roll,CQ,MCQ,Total\n1,9,7,16', { creative: 12, mcq: 8 }).rows).toMatchObject([
    { score: 16, parts: { creative: 9, mcq: 7 } },
  ]);
});

test('refuses an unknown roll and a score past the total, and keeps the rest', () => {
  expect(readText('Roll,Score\n9,10\n1,25\n2,10')).toMatchObject({
    rows: [{ studentId: 'omar', score: 10 }],
    problems: [{ message: 'Nobody in this batch has roll 9' }, { message: 'The most is 20' }],
  });
});

test.each([
  ['another batch’s sheet', 'Roll,Name,Score\n1,Somebody Else,10', 'Roll 1 is Mitu Das'],
  ['a name that two students have', 'Name,Score\nJoya Roy,10', 'Several students have this name'],
  ['a student listed twice', 'Roll,Score\n1,10\n01,12', 'Listed twice'],
  ['two columns of scores', 'Roll,Quiz 1 marks,Quiz 2 marks\n1,10,12', 'not clear which column'],
  ['a column out of another total', 'Roll,Marks (50)\n1,10', 'out of 50'],
  ['a decimal comma in a comma-separated file', 'Roll,Score\n1,7,5', 'more cells than the header'],
])('takes nothing from %s', (_label, text, cause) => {
  const { rows, problems } = readText(text);
  expect({ rows, message: problems[0].message }).toEqual({
    rows: [],
    message: expect.stringContaining(cause),
  });
});

test('refuses a part that is out of another total', () => {
  expect(readText('Roll,CQ (10),MCQ (5)\n1,8,4', { creative: 15, mcq: 5 })).toMatchObject({
    rows: [],
    problems: [{ message: 'The column “CQ (10)” is out of 10, but here it is out of 15' }],
  });
});
