import { createSearchIndex, getStudentSearchText } from '../../app/utils/search.js';

const STUDENTS = [
  { name: 'Al-Amin Khan', roll: '2027-01-0045', phone: '01700000001' },
  { name: 'Mitu Das', roll: 'A-1', phone: '+8801800000002' },
];

test.each([
  ['01700-000001', 'Al-Amin Khan'],
  ['+880 1700 000001', 'Al-Amin Khan'],
  ['01800000002', 'Mitu Das'],
  ['01700-0', 'Al-Amin Khan'],
  ['2027-01-0045', 'Al-Amin Khan'],
  ['a-1', 'Mitu Das'],
  ['al-amin', 'Al-Amin Khan'],
])('%s finds %s', (queryText, name) => {
  expect(createSearchIndex(STUDENTS, getStudentSearchText).findMatches(queryText)).toMatchObject([{ name }]);
});
