import { useState } from 'react';
import { canAccessStudent } from '@batchslate/functions/domain/permissions';
import { DetailActions } from '../../components/DetailActions';
import { useCommand } from '../../hooks/useCommand';
import { useDocuments } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useCurrentStaff, usePermission } from '../../hooks/useSession';
import { SeatPicker } from './SeatPicker';
import { useRemoveAction } from './useRemoveAction';

export function StudentActions({ student }) {
  const studentId = student.id;
  const staff = useCurrentStaff();
  const canEnroll = usePermission('enrollStudents');
  const batchesById = useDocumentsById('batches');
  const createRouteAction = useRouteAction();
  const createRemoveAction = useRemoveAction();
  // Loaded now, so that the student can still be edited after the signal drops.
  useDocuments('student', { studentId });
  const addition = useCommand('addStudentToBatch');
  const [isAdding, setIsAdding] = useState(false);

  const editAction =
    canAccessStudent(staff, student) &&
    createRouteAction('Edit student', 'create-outline', 'StudentForm', { studentId });
  const batches = student.batchIds.map((id) => batchesById.get(id)).filter(Boolean);
  const actions = [
    ...batches.map((batch) =>
      createRouteAction(`Open ${batch.name}`, 'albums-outline', 'BatchDetail', { batchId: batch.id }),
    ),
    canEnroll && {
      label: 'Add to a batch',
      icon: 'person-add-outline',
      disabledReason: addition.disabledReason,
      onPress: () => setIsAdding(true),
    },
    ...batches.map((batch) => createRemoveAction(student, batch)),
  ];
  return (
    <>
      <DetailActions title={student.name} editAction={editAction} actions={actions} />
      {isAdding && (
        <SeatPicker
          excludedBatchIds={student.batchIds}
          onChoose={(batchId) => addition.run({ batchId, studentId }, { successMessage: 'Student added' })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
