import { DomainError } from '@batchslate/functions/domain/errors';
import { isSamePhone } from '@batchslate/functions/domain/phones';
import { rosterRowSchema, studentFieldsSchema } from '@batchslate/functions/domain/schemas/students';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { ScreenGate } from '../../components/ScreenGate';
import { useDocument } from '../../hooks/useDocuments';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRosters } from '../../hooks/useRosters';
import { findMatchingBlocker, listStudents } from './studentDirectory';

const DEFAULTS = { name: '', phone: null, guardianPhone: null };

function StudentFields() {
  return (
    <>
      <FormField name="name" label="Name" autoCapitalize="words" />
      <FormField name="phone" label="Phone (optional)" inputMode="tel" />
      <FormField name="guardianPhone" label="Guardian phone (optional)" inputMode="tel" />
    </>
  );
}

function StudentForm({ record }) {
  const form = useRecordForm({
    saveName: 'saveStudent',
    schema: studentFieldsSchema,
    noun: 'Student',
    record,
    defaults: DEFAULTS,
  });
  return (
    <FormScreen form={form} title="Edit student" submitLabel="Save student">
      <StudentFields />
    </FormScreen>
  );
}

export function StudentFormScreen({ studentId }) {
  const student = useDocument('student', { studentId }, studentId);
  return (
    <ScreenGate title="Edit student" queries={[student]}>
      <StudentForm record={student.document} />
    </ScreenGate>
  );
}

/** Adding one student is an import of one row, so the same rules decide it. */
export function NewStudentFormScreen({ batchId }) {
  const batch = useDocument('batches', {}, batchId).document;
  const rosters = useRosters({ loadsUnenrolled: true });

  async function importOneRow(row, save) {
    const knownStudents = listStudents(rosters.documents, (id, { phone }) => isSamePhone(phone, row.phone));
    const result = await save({ batchId, rows: [row], knownStudentIds: knownStudents.map(({ id }) => id) });
    if (result.addedCount === 0) {
      throw new DomainError(
        'conflict',
        `${row.name} is already in this batch. To add a namesake, give them a roll.`,
      );
    }
    return result;
  }

  const form = useRecordForm({
    saveName: 'importStudents',
    schema: rosterRowSchema,
    noun: 'Student',
    successMessage: 'Student added',
    defaults: { ...DEFAULTS, roll: '' },
    wrapSave: importOneRow,
  });
  return (
    <FormScreen
      form={{ ...form, disabledReason: form.disabledReason ?? findMatchingBlocker(rosters) }}
      title="New student"
      subtitle={batch?.name}
      submitLabel="Add student"
    >
      <StudentFields />
      <FormField name="roll" label="Roll (optional)" hint="Leave it empty for the next number." />
    </FormScreen>
  );
}
