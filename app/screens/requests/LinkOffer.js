import { useDeferredValue, useMemo } from 'react';
import { matchesRequester } from '@batchslate/functions/domain/requests';
import { LabelButton } from '../../components/LabelButton';
import { Notice } from '../../components/Notice';
import { useCommand } from '../../hooks/useCommand';
import { useDocuments } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { usePermission } from '../../hooks/useSession';
import { joinDetails } from '../../utils/formatText';
import { describeEnrollments, listStudents } from '../students/studentDirectory';

function listMatches(rosters, request) {
  if (rosters.some(({ members }) => members[request.studentId])) return [];
  const batchMembers = rosters.find(({ id }) => id === request.batchId)?.members ?? {};
  return listStudents(rosters, (id, member) => matchesRequester(member, request, id in batchMembers)).filter(
    ({ hasLogin }) => !hasLogin,
  );
}

/** Points out students without a login who may be the sender of `request`. */
export function LinkOffer({ request }) {
  // The search of every roster waits until the card has been drawn.
  const rosters = useDeferredValue(useDocuments('rosters').documents, []);
  const batchesById = useDocumentsById('batches');
  const canLink = usePermission('enrollStudents');
  const command = useCommand('linkRequestToStudent');
  const matches = useMemo(() => listMatches(rosters, request), [rosters, request]);

  function linkStudent({ id, name }) {
    const message = `The sender will become ${name} and receive their notifications. Link only if you know that it is the same person.`;
    const confirmation = { title: 'Link the two?', message, confirmLabel: 'Link' };
    command.run(
      { batchId: request.batchId, requestId: request.id, studentId: id },
      { confirmation, successMessage: 'Linked' },
    );
  }

  return matches.map((student) => (
    <Notice
      key={student.id}
      tone="info"
      title="Matches a student who has no login"
      lines={[joinDetails(student.name, describeEnrollments(student, batchesById), student.phone)]}
    >
      {canLink && (
        <LabelButton
          variant="plain"
          label="Link the two"
          disabledReason={command.disabledReason}
          isBusy={command.isRunning}
          onPress={() => linkStudent(student)}
        />
      )}
    </Notice>
  ));
}
