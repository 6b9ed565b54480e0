import { dequal } from 'dequal/lite';
import {
  AUTHORED_TYPES,
  buildHistoryEntry,
  canEditAuthoredDocument,
} from '@batchslate/functions/domain/authoredDocuments';
import { mergeEdits, pickFields } from '@batchslate/functions/domain/fieldChanges';
import { LIMITS } from '@batchslate/functions/domain/limits';
import { ABSENT_SCORE, BLANK_SCORE, parseParts, parseScore } from '@batchslate/functions/domain/scores';
import { getBaseVersion, matchesBaseVersion } from '@batchslate/functions/domain/versions';
import { formatScore } from '../../utils/formatMarks';

// An entry is one row of the grid as typed: the texts `{ score, creative, mcq, remark }`, and the
// `base` version of the evaluation that the person saw when they began to edit it. If its texts
// were copied from a later version, that is its `mergeBase`.

const MARK_FIELDS = ['score', 'creative', 'mcq'];
const TEXT_FIELDS = [...MARK_FIELDS, 'remark'];
const BLANK_VALUES = { ...BLANK_SCORE, parts: null, remark: '' };

export function formatMarkTexts({ status, score, parts }) {
  return {
    score: status === 'blank' ? '' : formatScore({ status, score }),
    creative: String(parts?.creative ?? ''),
    mcq: String(parts?.mcq ?? ''),
  };
}

export const ABSENT_EDIT = formatMarkTexts(ABSENT_SCORE);
export const BLANK_EDIT = formatMarkTexts(BLANK_SCORE);

export function buildEntry(evaluation) {
  const values = evaluation ?? BLANK_VALUES;
  return { ...formatMarkTexts(values), remark: values.remark, base: getBaseVersion(evaluation) };
}

function hasParts({ creative, mcq }) {
  return Boolean(creative || mcq);
}

function hasBothParts({ creative, mcq }) {
  return Boolean(creative && mcq);
}

/** Parts outrank a total. One that is not their sum stays under them, so erasing a mistyped part restores it. */
export function buildCellEdit(entry, column, text) {
  if (column === 'score') return { score: text, creative: '', mcq: '' };
  return { [column]: text, score: hasBothParts(entry) ? '' : entry.score };
}

/** Applies `texts` to a row's entry. activeRowChange.js explains `unseenChange`. */
export function editEntry({ entry, evaluation, isChanged }, texts, unseenChange) {
  if (isChanged) return { ...entry, ...texts };
  const base = getBaseVersion(evaluation);
  const versions = unseenChange ? { base: unseenChange.base, mergeBase: base } : { base };
  return { ...pickFields(entry, TEXT_FIELDS), ...texts, ...versions };
}

export function omitEntries(entries, studentIds) {
  const keptEntries = { ...entries };
  for (const studentId of studentIds) delete keptEntries[studentId];
  return keptEntries;
}

/** Puts `entry` on top of a colleague's `evaluation`, whose marks or remark stay if the entry left them alone. */
export function rebaseEntry(entry, evaluation) {
  const mergeBase = entry.mergeBase ?? entry.base;
  const baseValues = [...(evaluation.history ?? []), buildHistoryEntry(evaluation)].find(({ saveId, at }) =>
    matchesBaseVersion({ saveId, updatedAt: at }, mergeBase),
  );
  const edited = pickFields(entry, TEXT_FIELDS);
  const latest = buildEntry(evaluation);
  const versions = { base: buildEntry(baseValues), edited, latest };
  const isBaseKnown = Boolean(baseValues) || !mergeBase;
  // Two people can each correct one part, but a total cannot be mixed with parts.
  const linkedFields = Object.values(versions).every(hasBothParts) ? [] : MARK_FIELDS;
  return { ...(isBaseKnown ? mergeEdits(versions, linkedFields) : edited), base: latest.base };
}

export function parseEntry(entry, { split, totalMarks }) {
  const remark = entry.remark.trim();
  if (remark.length > LIMITS.remarkLength) {
    return { error: `A remark has at most ${LIMITS.remarkLength} characters` };
  }
  if (hasParts(entry) && !split) {
    return { error: `This test no longer has parts. Enter the total of ${entry.creative} and ${entry.mcq}.` };
  }
  return {
    parts: null,
    remark,
    ...(hasParts(entry) ? parseParts(entry, split) : parseScore(entry.score, totalMarks)),
  };
}

function computeRowState({ entry, evaluation, sheet, staff }, parsedValues) {
  const isLocked = !canEditAuthoredDocument(AUTHORED_TYPES.saveEvaluations, evaluation, staff);
  const savedValues = pickFields(evaluation ?? BLANK_VALUES, Object.keys(BLANK_VALUES));
  const values = entry ? (parsedValues ?? parseEntry(entry, sheet)) : savedValues;
  // Clearing a row whose saved version is not loaded is a change too.
  const isChanged = !dequal(values, savedValues) || Boolean(entry?.base && !evaluation);
  const hasConflict =
    isChanged && Boolean(evaluation) && (isLocked || !matchesBaseVersion(evaluation, entry.base));
  return { evaluation, entry: entry ?? buildEntry(evaluation), values, isLocked, isChanged, hasConflict };
}

/**
 * Returns a selector of a student's `{ entry, evaluation, values, isLocked, isChanged, hasConflict }`.
 * It recomputes only a row whose inputs changed, so a keystroke costs the same on any roster.
 */
export function createRowSelector() {
  const cache = new Map();
  return ({ entries, evaluationsByStudentId, sheet, staff }, studentId) => {
    const entry = entries[studentId];
    const evaluation = evaluationsByStudentId.get(studentId);
    const cached = cache.get(studentId);
    const isSameText = Boolean(cached) && cached.entry === entry && cached.sheet === sheet;
    if (isSameText && cached.evaluation === evaluation && cached.staff === staff) return cached.row;
    const inputs = { entry, evaluation, sheet, staff };
    const row = { studentId, ...computeRowState(inputs, isSameText ? cached.row.values : null) };
    cache.set(studentId, { ...inputs, row });
    return row;
  };
}

/** Turns the rows of unsent `saves` back into entries, under the newer `entries` and with their first base. */
export function restoreEntries(saves, entries) {
  const restored = {};
  const addEntry = (studentId, entry) => {
    restored[studentId] = { ...entry, base: (restored[studentId] ?? entry).base };
  };
  for (const row of saves.flatMap((save) => save.input.rows)) {
    addEntry(row.studentId, { ...buildEntry(row), base: row.base });
  }
  for (const [studentId, entry] of Object.entries(entries)) addEntry(studentId, entry);
  return restored;
}
