import { groupBy } from '@batchslate/functions/domain/collections';
import { LIMITS } from '@batchslate/functions/domain/limits';
import { listMembers, normalizeRoll } from '@batchslate/functions/domain/rosters';
import { parseParts, parseScore, PART_LABELS } from '@batchslate/functions/domain/scores';
import { normalizeDigits, normalizeText } from '@batchslate/functions/domain/text';
import { guessIdentityColumns, isColumnOf, isScoreLike, listHeadedColumns } from './tableColumns.js';
import { createTableProblem, interpretRows, readTableFile } from './tableReader.js';

const STATED_MAXIMUM_PATTERN = /(?:out of |\(|[^\d\s] ?\/ ?)(\d{1,3}(?:\.\d+)?)\)?$/i;

/** Leaves `score` null when several columns could be it, so that the person chooses. */
export function guessScoreColumns(table, split) {
  const identityColumns = guessIdentityColumns(table);
  const findColumn = (field) => listHeadedColumns(table, field)[0] ?? null;
  const otherColumns = (split ? [null] : [null, 'creative', 'mcq'])
    .flatMap((field) => listHeadedColumns(table, field))
    .filter(
      (index) => !Object.values(identityColumns).includes(index) && isColumnOf(table, index, isScoreLike),
    );
  const headedColumns = listHeadedColumns(table, 'score');
  const candidates = headedColumns.length > 0 ? headedColumns : otherColumns;
  return {
    ...identityColumns,
    score: candidates.length === 1 ? candidates[0] : null,
    creative: split ? findColumn('creative') : null,
    mcq: split ? findColumn('mcq') : null,
    remark: findColumn('remark'),
  };
}

/** Word order and punctuation do not matter: "Khan, Sabbir" is "Sabbir Khan". */
function listNameWords(name) {
  return normalizeText(name.replace(/[.,]/g, ' ')).split(' ').sort();
}

function isShorterForm(name, fullName) {
  return listNameWords(name).every((word) => listNameWords(fullName).includes(word));
}

/** Returns a function that finds a row's `{ member }`, or `{ error }`. */
function createMemberFinder(members) {
  const membersByRoll = new Map(members.map((member) => [normalizeRoll(member.roll), member]));
  const membersByName = groupBy(members, (member) => listNameWords(member.name).join());

  return ({ roll, name }) => {
    const namesakes = membersByName.get(listNameWords(name).join()) ?? [];
    if (!roll) {
      if (namesakes.length === 1) return { member: namesakes[0] };
      if (namesakes.length > 1) return { error: 'Several students have this name. Add a column of rolls.' };
      return { error: name ? 'Nobody in this batch has this name' : 'This row has no roll or name' };
    }
    const member = membersByRoll.get(normalizeRoll(roll));
    if (!member) return { error: `Nobody in this batch has roll ${roll}` };
    const isSamePerson =
      namesakes.length > 0
        ? namesakes.includes(member)
        : isShorterForm(name, member.name) || isShorterForm(member.name, name);
    return !name || isSamePerson ? { member } : { error: `Roll ${roll} is ${member.name}` };
  };
}

function readMarks(texts, { max, split, columns }) {
  const total = parseScore(texts.score, max);
  if (!texts.creative && !texts.mcq) return { parts: null, ...total };
  const marks = parseParts(texts, split);
  const [column, otherColumn] = Object.keys(PART_LABELS).filter((part) => columns[part] !== null);
  if (!otherColumn && total.status === 'blank' && (!marks.error || marks.isIncomplete)) {
    return marks.status === 'blank' ? marks : { singlePart: { column, text: texts[column] } };
  }
  const contradictsTotal = !marks.error && total.status !== 'blank' && total.score !== marks.score;
  return contradictsTotal ? { error: `The parts do not add up to ${texts.score}` } : marks;
}

function findMaximumProblem(heading = '', max) {
  const statedMaximum = STATED_MAXIMUM_PATTERN.exec(normalizeDigits(heading))?.[1];
  return statedMaximum && Number(statedMaximum) !== max
    ? `The column “${heading}” is out of ${statedMaximum}, but here it is out of ${max}`
    : null;
}

/** `maxima` maps each field that takes marks to its maximum. */
function findColumnProblem({ header }, columns, maxima) {
  if (columns.roll === null && columns.name === null) {
    return 'No column of rolls or names was found. Choose one under Columns.';
  }
  if ([columns.score, columns.creative, columns.mcq].every((index) => index === null)) {
    return 'It is not clear which column holds the scores. Choose it under Columns.';
  }
  return Object.entries(maxima)
    .map(([field, max]) => findMaximumProblem(header?.[columns[field]], max))
    .find(Boolean);
}

/** Which of a student's two rows is right cannot be known, so neither is taken. */
function rejectRepeatedStudents({ rows, problems }) {
  const rowsByStudentId = groupBy(rows, (row) => row.studentId);
  const isRepeated = (row) => rowsByStudentId.get(row.studentId).length > 1;
  const repeatProblems = rows
    .filter(isRepeated)
    .map(({ rowNumber, name }) => ({ rowNumber, name, message: 'Listed twice' }));
  return { rows: rows.filter((row) => !isRepeated(row)), problems: [...problems, ...repeatProblems] };
}

/**
 * `members` is a roster's map. An empty cell changes nothing, so a row with only a remark or a
 * `singlePart` has no `status`, and is one of the result's `partialRows`.
 */
export function interpretScores(table, columns, { members, max, split }) {
  const columnProblem = findColumnProblem(table, columns, { score: max, ...split });
  if (columnProblem) return createTableProblem(columnProblem);
  const findMember = createMemberFinder(listMembers(members));
  const isPercentColumn = /%|percent/i.test(table.header?.[columns.score] ?? '');

  function readScoreRow(texts) {
    const score = isPercentColumn ? normalizeDigits(texts.score).replace(/\d$/, '$&%') : texts.score;
    const marks = readMarks({ ...texts, score }, { max, split, columns });
    const isBlank = marks.status === 'blank';
    if (isBlank && !texts.remark) return null;
    const { member, error } = findMember(texts);
    if (error) return { error };
    if (texts.remark.length > LIMITS.remarkLength) {
      return { error: `A remark has at most ${LIMITS.remarkLength} characters` };
    }
    return { studentId: member.id, name: member.name, ...(!isBlank && marks), remark: texts.remark };
  }
  const { rows, problems } = rejectRepeatedStudents(interpretRows(table, columns, readScoreRow));
  return { rows: rows.filter((row) => row.status), partialRows: rows.filter((row) => !row.status), problems };
}

export function readScores(bytes, sheetOptions) {
  return readTableFile(bytes, (table) =>
    interpretScores(table, guessScoreColumns(table, sheetOptions.split), sheetOptions),
  );
}
