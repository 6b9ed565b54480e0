import { dequal } from 'dequal/lite';
import { useMemo } from 'react';
import { formatCount } from '@batchslate/functions/domain/text';
import { ImportPreview, REFUSED_BADGE } from '../../components/ImportPreview';
import { LabelButton } from '../../components/LabelButton';
import { Screen } from '../../components/Screen';
import { useBackInterception } from '../../hooks/useBackInterception';
import { useTableImport } from '../../hooks/useTableImport';
import { formatResult } from '../../utils/formatMarks';
import { guessScoreColumns, interpretScores } from '../../utils/scoreImport';
import { formatMarkTexts } from './sheetEntries';

const BADGES = {
  new: { label: 'New', tone: 'success' },
  changed: { label: 'Changed', tone: 'warning' },
  unchanged: { label: 'Unchanged' },
};

/** Compares an imported row with the grid's; `edit` is set when the row would change it. */
function previewRow(store, { rowNumber, name, studentId, status, score, parts, remark }) {
  const { values: current, entry, isLocked } = store.getRow(studentId);
  const values = { status, score, parts, remark: remark || entry.remark };
  const row = { rowNumber, name, detail: formatResult(values) };
  if (dequal(values, current)) return { ...row, badge: BADGES.unchanged };
  if (isLocked) {
    return {
      ...row,
      badge: REFUSED_BADGE,
      detail: 'A colleague entered this, and only a teacher can change it',
    };
  }

  const edit = [studentId, { ...formatMarkTexts(values), remark: values.remark }];
  if (current.error || current.status === 'blank') return { ...row, edit, badge: BADGES.new };
  return { ...row, edit, badge: BADGES.changed, detail: `From ${formatResult(current)} to ${row.detail}` };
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
  const rows = result?.rows.map((row) => previewRow(store, row)) ?? [];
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
