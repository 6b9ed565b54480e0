import { useDeferredValue, useMemo } from 'react';
import { matchesRequester } from '@batchslate/functions/domain/requests';
import { useRosters } from '../../hooks/useRosters';
import { listStudents } from '../students/studentDirectory';

function listMatches(rosters, request) {
  if (rosters.some(({ members }) => members[request.studentId])) return [];
  const batchMembers = rosters.find(({ id }) => id === request.batchId)?.members ?? {};
  return listStudents(rosters, (id, member) => matchesRequester(member, request, id in batchMembers)).filter(
    ({ hasLogin }) => !hasLogin,
  );
}

/** Lists the students without a login who may be the sender of `request`. */
export function useRequesterMatches(request) {
  // The search of every roster waits until the card has been drawn.
  const rosters = useDeferredValue(useRosters({ loadsUnenrolled: true }).documents, []);
  return useMemo(() => listMatches(rosters, request), [rosters, request]);
}
