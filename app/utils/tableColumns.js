import { parseScore } from '@batchslate/functions/domain/scores';
import { normalizeDigits, normalizeText } from '@batchslate/functions/domain/text';

const GUARDIAN = /guardian|parent|father|mother|emergency|অভিভাবক|পিতা|মাতা/;
const PHONE = /phone|mobile|\bmob\b|contact|\bcell\b|\btel\b|whatsapp|মোবাইল|ফোন/;
const NAME = /name\b|^students?$|(^| )নাম( |$)|^শিক্ষার্থী$/;
const SOMETHING_ELSE = /mail|school|college|institute|batch|course|class|test|exam|subject|teacher|user|nick/;

// The first rule whose `pattern`s all match, and whose `unless` does not, names the column.
const HEADER_RULES = [
  { field: 'roll', patterns: [/\broll(no|number)?\b|রোল/], unless: /list|sheet|call/ },
  { field: 'guardianPhone', patterns: [GUARDIAN, PHONE], unless: NAME },
  { field: null, patterns: [GUARDIAN] },
  { field: 'phone', patterns: [PHONE], unless: /name|mail|address|person/ },
  { field: 'lastName', patterns: [/last ?name|surname|family ?name/] },
  { field: 'middleName', patterns: [/middle ?name/] },
  { field: 'name', patterns: [NAME], unless: SOMETHING_ELSE },
  { field: 'remark', patterns: [/remark|comment|feedback|^notes?$|মন্তব্য/] },
  { field: 'creative', patterns: [/creative|\bcq\b|written|সৃজনশীল/] },
  { field: 'mcq', patterns: [/\bmcq\b|objective|বহুনির্বাচন/] },
  { field: 'maximum', patterns: [/^(full|max|maximum|highest|out of)\b|পূর্ণমান/] },
  { field: 'serial', patterns: [/^(sl|s l|s n|sr|serial|no|rank|position)( no)?$|ক্রম/] },
  { field: 'score', patterns: [/score|\bmarks?\b|total|obtained|result|points|নম্বর/] },
];

function identifyHeading(heading) {
  const words = normalizeText(heading)
    .normalize('NFC')
    .replace(/[_./:()#*-]+/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
  const rule = HEADER_RULES.find(
    ({ patterns, unless }) => patterns.every((pattern) => pattern.test(words)) && !unless?.test(words),
  );
  return rule?.field ?? null;
}

function isNumberLike(text) {
  return /^[\d\s+().,-]+$/.test(normalizeDigits(text));
}

/** Returns the index of the row that names the most columns, a roll or a name among them, or -1. */
export function findHeaderIndex(rows) {
  const fieldCounts = rows.map(({ cells }) => {
    // In a title block, "Name: …" and "Batch name" label a value; they do not head a column.
    const fields = new Set(
      cells
        .filter((cell) => !/:\s*\S/.test(cell))
        .map(identifyHeading)
        .filter(Boolean),
    );
    return fields.has('roll') || fields.has('name') ? fields.size : 0;
  });
  const highestCount = Math.max(0, ...fieldCounts);
  return highestCount > 0 ? fieldCounts.indexOf(highestCount) : -1;
}

export function listColumnIndexes({ header, rows }) {
  const columnCount = Math.max(
    ...rows.map(({ cells }) => cells.findLastIndex(Boolean) + 1),
    (header?.findLastIndex(Boolean) ?? 0) + 1,
  );
  return Array.from({ length: columnCount }, (_, index) => index);
}

/** Returns the indexes of the columns headed as `field`; null gives those with no known heading. */
export function listHeadedColumns(table, field) {
  return listColumnIndexes(table).filter((index) => identifyHeading(table.header?.[index] ?? '') === field);
}

/** Reports whether most of the filled cells in column `index` pass `matchesCell`. */
export function isColumnOf({ rows }, index, matchesCell) {
  const filledCells = rows.map(({ cells }) => cells[index]).filter(Boolean);
  return filledCells.filter(matchesCell).length > filledCells.length / 2;
}

export function isPhoneLike(text) {
  return isNumberLike(text) && normalizeDigits(text).replace(/\D/g, '').length >= 9;
}

export function isScoreLike(text) {
  return !isPhoneLike(text) && !parseScore(text.replace(/\/[^/]*$/, ''), Number.MAX_SAFE_INTEGER).error;
}

function isNameLike(text) {
  return !/[\d@]/.test(normalizeDigits(text)) && !isScoreLike(text);
}

/** Returns field → column index (or null) for the roll and name, by heading or else by content. */
export function guessIdentityColumns(table) {
  if (!table.header) {
    const hasRolls = isColumnOf(
      table,
      0,
      (text) => /\d/.test(normalizeDigits(text)) && !text.includes(' ') && !isPhoneLike(text),
    );
    const name = listColumnIndexes(table).find((index) => isColumnOf(table, index, isNameLike)) ?? null;
    return { roll: hasRolls ? 0 : null, name, middleName: null, lastName: null };
  }
  const findColumn = (field) => listHeadedColumns(table, field)[0] ?? null;
  const lastName = findColumn('lastName');
  // Beside a last name, a full name would repeat it.
  const firstName = listHeadedColumns(table, 'name').find(
    (index) => lastName !== null && /first|given/i.test(table.header[index]),
  );
  return {
    roll: findColumn('roll'),
    name: firstName ?? findColumn('name'),
    middleName: findColumn('middleName'),
    lastName,
  };
}
