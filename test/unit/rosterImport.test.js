import fc from 'fast-check';
import { MEGABYTE } from '@batchslate/functions/domain/limits';
import { isRowToEnroll, planRosterImport } from '@batchslate/functions/domain/rosterImport';
import { listMembers, normalizeRoll } from '@batchslate/functions/domain/rosters';
import { readRoster } from '../../app/utils/rosterImport.js';
import { buildRosterRow } from '../factories.js';

const MITU = { roll: '1', name: 'Mitu Das', phone: '01700000001' };

describe('readRoster', () => {
  test.each([
    [
      'a clean file',
      'Roll,Name,Phone,Guardian phone\n1,Mitu Das,01700000001,01800000001\n',
      [{ ...MITU, guardianPhone: '01800000001' }],
    ],
    [
      'a title, semicolons, empty rows and capitals',
      'Roll list;;\r\n;;\r\nROLL NO;STUDENT NAME;MOBILE\r\n007; Mitu  Das ;01700000001\r\n;;\r\n8;Omar Faruk;\r\n',
      [
        { ...MITU, roll: '007' },
        { roll: '8', name: 'Omar Faruk', phone: null },
      ],
    ],
    [
      'a name in two columns, and columns that are not kept',
      'roll,first_name,last_name,contact_number,religion\n1,Mitu,Das,01700000001,x',
      [MITU],
    ],
    [
      'Bengali headings and digits after a byte-order mark',
      '\ufeffরোল,নাম\n১২,রাফি আহমেদ',
      [{ roll: '12', name: 'রাফি আহমেদ' }],
    ],
    [
      'siblings who share a phone',
      'Name,Guardian phone\nMitu Das,01800000001\nDipto Das,01800000001',
      [{ name: 'Mitu Das' }, { name: 'Dipto Das' }],
    ],
    [
      'a parent’s name before the student’s',
      'SL,Father’s Name,Name of Student,Father’s Mobile\n1,Anil Das,Mitu Das,01800000001',
      [{ roll: null, name: 'Mitu Das', phone: null, guardianPhone: '01800000001' }],
    ],
    [
      'a list of names, one with a comma',
      'Md. Rahim, Jr\nKarim\nSumi',
      [{ name: 'Md. Rahim, Jr' }, { name: 'Karim' }, { name: 'Sumi' }],
    ],
    ['a ruled line', 'Name\n-----\nMitu Das', [{ name: 'Mitu Das' }]],
    ['pasted cells without headings', '1\tMitu Das\t01700000001', [MITU]],
    [
      'a header repeated on each page',
      'Roll,Name\n1,Mitu Das\nRoll,Name\n2,Omar Faruk',
      [{ roll: '1' }, { roll: '2' }],
    ],
    ['a separator hint and protected zeros', 'sep=;\nRoll;Name;Phone\n1.0;Mitu Das;="01700000001"', [MITU]],
    ['"N/A" for a missing phone', 'Name,Phone\nMitu Das,N/A', [{ phone: null }]],
  ])('reads %s', (_label, text, rows) => {
    expect(readRoster(Buffer.from(text))).toMatchObject({ rows, problems: [] });
  });

  test('reads a spreadsheet’s UTF-16 text', () => {
    expect(readRoster(Buffer.from('\ufeffRoll\tName\r\n1\tরাফি', 'utf16le')).rows).toMatchObject([
      { name: 'রাফি' },
    ]);
  });

  test('refuses a row without a name and a phone turned into a number, and keeps the rest', () => {
    expect(
      readRoster(Buffer.from('Roll,Name,Phone\n1,,01700000001\n2,Omar Faruk,1.71E+09\n3,Mitu Das,')),
    ).toMatchObject({
      rows: [{ roll: '3' }],
      problems: [
        { rowNumber: 2, message: 'Name: Enter a name' },
        { rowNumber: 3, message: expect.stringContaining('1.71E+09') },
      ],
    });
  });

  test.each([
    ['a legacy code page', Buffer.from('Roll,Name\r\n1,Zoé Émery', 'latin1'), 'Save the file as CSV UTF-8'],
    ['an empty file', Buffer.alloc(0), 'no rows'],
    ['an unclosed quotation mark', Buffer.from('Roll,Name\n1,"Mitu\n2,Omar'), 'Row 2 has a quotation mark'],
    ['a file past 5 MB', Buffer.alloc(5 * MEGABYTE + 1, 'a'), 'The limit is 5 MB'],
    ['too many rows', Buffer.from('Mitu Das\n'.repeat(3000)), 'at most 2,000 rows'],
    ['a file without names', Buffer.from('Roll,Phone\n1,01700000001'), 'No column of names'],
  ])('names the cause for %s', (_label, bytes, cause) => {
    expect(readRoster(bytes)).toMatchObject({
      rows: [],
      problems: [{ message: expect.stringContaining(cause) }],
    });
  });
});

describe('planRosterImport', () => {
  const planImport = (rows, options) =>
    planRosterImport({ rows, members: [], capacity: 100, knownStudents: [], ...options });
  const convertToMembers = (plannedRows) =>
    plannedRows.filter(isRowToEnroll).map((row, index) => ({ ...row, id: `s${index}`, leftOn: null }));
  const rowsArbitrary = fc.array(
    fc.record({
      name: fc.constantFrom('Mitu Das', 'MITU DAS', 'Omar Faruk'),
      roll: fc.constantFrom(null, null, '1', '2', '7', '007'),
      phone: fc.constantFrom(null, '01700000001', '+8801700000001', '01700000002'),
      guardianPhone: fc.constantFrom(null, '01800000001', '01800000002'),
    }),
  );

  test('importing twice adds nobody', () => {
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        const members = convertToMembers(planImport(rows));
        expect(planImport(rows, { members, knownStudents: members }).filter(isRowToEnroll)).toEqual([]);
      }),
      { numRuns: 2000 },
    );
  });

  test('rolls stay unique', () => {
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        const rolls = convertToMembers(planImport(rows)).map(({ roll }) => normalizeRoll(roll));
        expect(new Set(rolls).size).toBe(rolls.length);
      }),
    );
  });

  test('capacity holds', () => {
    fc.assert(
      fc.property(rowsArbitrary, fc.nat(4), (rows, capacity) => {
        expect(convertToMembers(planImport(rows, { capacity })).length).toBeLessThanOrEqual(capacity);
      }),
    );
  });

  test.each([
    ['mitu das', '01700000001', 'known'],
    ['Mitu Das', '+8801700000001', 'known'],
    ['Mitu Das', '1700000001', 'known'],
    ['Mitu Das', '01800000001', 'new'],
    ['Mitu Das', null, 'new'],
    ['Dipto Das', '01700000001', 'new'],
  ])('%s with phone %s is %s', (name, phone, outcome) => {
    expect(planImport([buildRosterRow(name, { phone })], { knownStudents: [MITU] })).toMatchObject([
      { outcome },
    ]);
  });

  test('the roll of a student who left is not reused', () => {
    const members = [{ id: 'past', name: 'Omar Faruk', roll: '7', leftOn: '2027-01-01' }];
    expect(
      planImport([buildRosterRow('Mitu Das', { roll: '007' }), buildRosterRow('Joya Roy')], { members }),
    ).toMatchObject([{ reason: 'Roll 007 belongs to Omar Faruk' }, { roll: '8' }]);
  });
});

test('members are listed in the natural order of their rolls', () => {
  expect(
    listMembers({ a: { roll: '10' }, b: { roll: '02' }, c: { roll: '1' } }).map(({ roll }) => roll),
  ).toEqual(['1', '02', '10']);
});
