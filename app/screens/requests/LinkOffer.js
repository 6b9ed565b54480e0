import { LabelButton } from '../../components/LabelButton';
import { Notice } from '../../components/Notice';
import { useCommand } from '../../hooks/useCommand';
import { useDocumentsById } from '../../hooks/useLookups';
import { usePermission } from '../../hooks/useSession';
import { joinDetails } from '../../utils/formatText';
import { describeEnrollments } from '../students/studentDirectory';

/** Points out the `matches` of useRequesterMatches. */
export function LinkOffer({ request, matches }) {
  const batchesById = useDocumentsById('batches');
  const canLink = usePermission('enrollStudents');
  const command = useCommand('linkRequestToStudent');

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
