import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { applyMemberDetails, buildMemberDetails, listMembers } from '@batchslate/functions/domain/rosters';
import { writeMirroredQuery } from '../services/reads/queryMirror';
import { selectVisibleSaves } from '../services/saves/overlaySaves';
import { useOutboxStore } from '../stores/outboxStore';
import { useDocument, usePickedDocument, useStoredDocuments } from './useDocuments';

const MIRROR_DELAY_MS = 500;

const membersByRoster = new WeakMap();

/**
 * Reads the rosters with the queued edits of students applied. A roster has no current details of
 * a student who is in no batch; with `loadsUnenrolled`, an admin gets those too, at a read each.
 */
export function useRosters({ loadsUnenrolled = false } = {}) {
  const rosters = useStoredDocuments('rosters');
  const unenrolled = useStoredDocuments('studentsWithoutBatch', loadsUnenrolled ? {} : null);
  const saves = useOutboxStore(useShallow((state) => selectVisibleSaves(state, 'students')));
  const documents = useMemo(() => {
    const detailsByStudentId = new Map([
      ...unenrolled.documents.map((student) => [student.id, buildMemberDetails(student)]),
      ...saves.map(({ input, isConfirmed }) => [input.id, { ...input.fields, isWaiting: !isConfirmed }]),
    ]);
    return applyMemberDetails(rosters.documents, detailsByStudentId);
  }, [rosters.documents, unenrolled.documents, saves]);
  return { ...rosters, documents, isLive: rosters.isLive && unenrolled.isLive };
}

/** Reads one batch's roster, and keeps it on the phone even where not all rosters fit. */
export function useRoster(batchId) {
  const storedRoster = useDocument('rosters', {}, batchId).document;
  useEffect(() => {
    if (!storedRoster) return undefined;
    const timer = setTimeout(
      () => writeMirroredQuery('roster', { batchId }, { documents: [storedRoster] }),
      MIRROR_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [storedRoster, batchId]);

  const query = usePickedDocument(useRosters(), batchId);
  // Every batch has a roster, but a new batch can be delivered just before it.
  return { ...query, isPartial: false, status: query.status === 'missing' ? 'loading' : query.status };
}

/** Returns listMembers of `roster`, which the screens of one batch share instead of sorting it again. */
export function getSortedMembers(roster) {
  if (!membersByRoster.has(roster)) membersByRoster.set(roster, listMembers(roster.members));
  return membersByRoster.get(roster);
}
