import { useCommand } from '../../hooks/useCommand';
import { usePermission } from '../../hooks/useSession';

/** Returns a function that builds the menu action removing `student` from `batch`, or null. */
export function useRemoveAction() {
  const command = useCommand('removeStudentFromBatch');
  const canRemove = usePermission('deleteRecords');

  return (student, batch) => {
    if (!canRemove) return null;
    const confirmation = {
      title: `Remove ${student.name} from ${batch.name}?`,
      message: 'Their past results stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    return {
      label: `Remove from ${batch.name}`,
      icon: 'person-remove-outline',
      isDestructive: true,
      disabledReason: command.disabledReason,
      onPress: () =>
        command.run(
          { batchId: batch.id, studentId: student.id },
          { confirmation, successMessage: 'Student removed' },
        ),
    };
  };
}
