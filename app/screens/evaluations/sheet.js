import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { buildExamSheet, buildGeneralSheet, listExpectedMembers } from '@batchslate/functions/domain/sheets';
import { ScreenGate } from '../../components/ScreenGate';
import { useDocument, useDocuments } from '../../hooks/useDocuments';
import { getSortedMembers, useRoster } from '../../hooks/useRosters';
import { formatDate, formatShortDate, isValidDate } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatText';
import { SheetResults } from '../results/SheetResults';
import { MissingSheet } from './MissingSheet';
import { ScoreGrid } from './ScoreGrid';
import { ScoreImport } from './ScoreImport';
import { getSheetQuery } from './sheetKeys';
import { useSheetStore } from './useSheetStore';

/** A past member is listed only if they were in the batch on the sheet's date, or have a row on it. */
function useSheetMembers(store, roster, date) {
  const { members, pastMembers } = useMemo(() => {
    const listed = getSortedMembers(roster);
    const expectedMembers = new Set(listExpectedMembers(listed, date));
    const flagged = listed.map((member) => ({ ...member, isExpected: expectedMembers.has(member) }));
    return {
      members: flagged,
      pastMembers: flagged.filter(({ leftOn, isExpected }) => leftOn && !isExpected),
    };
  }, [roster, date]);
  const hiddenIds = useStore(store, ({ entries, evaluationsByStudentId }) =>
    pastMembers
      .map(({ id }) => id)
      .filter((id) => !entries[id] && !evaluationsByStudentId.has(id))
      .join(),
  );
  return useMemo(() => {
    const hiddenIdSet = new Set(hiddenIds.split(','));
    return members.filter(({ id }) => !hiddenIdSet.has(id));
  }, [members, hiddenIds]);
}

function Sheet({ sheet, batch, roster, evaluations }) {
  const [view, setView] = useState('scores');
  const { store, save } = useSheetStore({
    sheet,
    batchName: batch.name,
    evaluations: evaluations.documents,
    isLive: evaluations.isLive,
  });
  const members = useSheetMembers(store, roster, sheet.date);
  const { split, totalMarks } = sheet;
  const maximum = split ? `out of ${split.creative} + ${split.mcq}` : `out of ${totalMarks}`;

  if (view === 'import') {
    return <ScoreImport store={store} sheet={sheet} roster={roster} onClose={() => setView('scores')} />;
  }
  if (view === 'results') {
    const hasDraft = store.selectTotals(store.getState()).changedRows.length > 0;
    return (
      <SheetResults
        sheet={sheet}
        subtitle={joinDetails(batch.name, formatDate(sheet.date), maximum)}
        members={members}
        evaluations={evaluations}
        hasDraft={hasDraft}
        onChangeView={setView}
      />
    );
  }
  return (
    <ScoreGrid
      store={store}
      sheet={sheet}
      context={joinDetails(batch.name, !sheet.examSetId && formatShortDate(sheet.date))}
      maximum={maximum}
      members={members}
      onSave={save}
      onChangeView={setView}
    />
  );
}

export function SheetScreen({ batchId, examSetId, date }) {
  const batch = useDocument('batches', {}, batchId);
  const roster = useRoster(batchId);
  const examSet = useDocument('batchExamSets', { batchId }, examSetId);
  const evaluations = useDocuments(...getSheetQuery({ batchId, examSetId, date }));
  const sheet = useMemo(
    () => (examSet.document ? buildExamSheet(examSet.document) : buildGeneralSheet({ batchId, date })),
    [examSet.document, batchId, date],
  );
  if (examSet.status === 'missing' && roster.document) {
    return <MissingSheet sheet={{ batchId, id: examSetId }} roster={roster.document} />;
  }
  const link = {
    status: examSetId || isValidDate(date) ? 'ready' : 'missing',
    isRestoring: evaluations.isRestoring,
  };
  return (
    <ScreenGate title="Scores" queries={[link, batch, roster, examSet]}>
      <Sheet sheet={sheet} batch={batch.document} roster={roster.document} evaluations={evaluations} />
    </ScreenGate>
  );
}
