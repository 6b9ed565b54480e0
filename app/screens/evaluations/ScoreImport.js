import { dequal } from 'dequal/lite';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listFieldChanges } from '@batchslate/functions/domain/fieldChanges';
import { isEntered } from '@batchslate/functions/domain/results';
import { PART_LABELS } from '@batchslate/functions/domain/scores';
import { formatCount } from '@batchslate/functions/domain/text';
import { ImportPreview, REFUSED_BADGE } from '../../components/ImportPreview';
import { LabelButton } from '../../components/LabelButton';
import { Screen } from '../../components/Screen';
import { useBackInterception } from '../../hooks/useBackInterception';
import { useTableImport } from '../../hooks/useTableImport';
import { formatResult } from '../../utils/formatMarks';
import { joinDetails } from '../../utils/formatText';
import { guessScoreColumns, interpretScores } from '../../utils/scoreImport';
import { buildCellEdit, formatMarkTexts, parseEntry } from './sheetEntries';

const BADGES = {
  new: { label: 'New', tone: 'success' },
  changed: { label: 'Changed', tone: 'warning' },
  unchanged: { label: 'Unchanged' },
};

/** Returns the texts that an imported row changes. What the file does not give stays as in `entry`. */
function buildImportEdit(entry, { remark, singlePart, ...marks }) {
  return {
    ...(marks.status && formatMarkTexts(marks)),
    ...(singlePart && buildCellEdit(entry, singlePart.column, singlePart.text)),
    ...(remark && { remark }),
  };
}

/** Compares an imported row with the grid's; `edit` is set when the row would change it. */
function previewRow(store, importedRow) {
  const { rowNumber, name, studentId, singlePart } = importedRow;
  const { values: current, entry, isLocked } = store.getRow(studentId);
  const texts = buildImportEdit(entry, importedRow);
  const editedEntry = { ...entry, ...texts };
  const values = parseEntry(editedEntry, store.getState().sheet);
  const detail = values.error
    ? joinDetails(singlePart && `${PART_LABELS[singlePart.column]} ${singlePart.text}`, values.error)
    : formatResult(values);
  const row = { rowNumber, name, detail };
  const isUnchanged = values.error ? dequal(editedEntry, entry) : dequal(values, current);
  if (isUnchanged) return { ...row, badge: BADGES.unchanged };
  if (isLocked) {
    return {
      ...row,
      badge: REFUSED_BADGE,
      detail: 'A colleague entered this, and only a teacher can change it',
    };
  }

  const edit = [studentId, texts];
  const replacedText =
    !current.error && isEntered(current)
      ? formatResult(current)
      : joinDetails(...listFieldChanges(entry, texts).map(({ from }) => from));
  if (!replacedText) return { ...row, edit, badge: BADGES.new };
  return { ...row, edit, badge: BADGES.changed, detail: `From ${replacedText} to ${detail}` };
}

export function ScoreImport({ store, sheet, roster, onClose }) {
  const { split, totalMarks } = sheet;
  const importer = useTableImport((table) => guessScoreColumns(table, split));
  useBackInterception(true, onClose);
  const { table, columns } = importer;
  const result = useMemo(
    () => table && interpretScores(table, columns, { members: roster.members, max: totalMarks, split }),
    [table, columns, roster, totalMarks, split],
  );
  // A colleague's save changes what the import would replace.
  useStore(store, (state) => state.evaluationsByStudentId);
  const rows = [...(result?.rows ?? []), ...(result?.partialRows ?? [])]
    .sort((first, second) => first.rowNumber - second.rowNumber)
    .map((row) => previewRow(store, row));
  const edits = rows.map(({ edit }) => edit).filter(Boolean);

  function fillDraft() {
    store.editRows(edits);
    onClose();
  }

  return (
    <Screen
      title="Import scores"
      subtitle={`${sheet.title} · out of ${totalMarks}`}
      exit="close"
      onExit={onClose}
      footer={
        <LabelButton
          label={`Fill in ${formatCount(edits.length, 'score')}`}
          disabledReason={edits.length === 0 && 'Nothing new to fill in yet'}
          onPress={fillDraft}
        />
      }
    >
      <ImportPreview
        importer={importer}
        columnLabels={{
          roll: 'Roll',
          name: 'Name',
          ...(split && { creative: 'Creative', mcq: 'MCQ' }),
          score: 'Score',
          remark: 'Remark',
        }}
        hint="Copy the rolls or names with their scores from a spreadsheet."
        rows={rows}
        problems={result?.problems ?? []}
      />
    </Screen>
  );
}
