import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { hasPermission, ROLE_LABELS, ROLES } from '@batchslate/functions/domain/permissions';
import { invitationFieldsSchema, staffFieldsSchema } from '@batchslate/functions/domain/schemas/staff';
import { BatchSelectField } from '../../components/form/BatchSelectField';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { ScreenGate } from '../../components/ScreenGate';
import { useDocument } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { useRecordForm } from '../../hooks/useRecordForm';
import { formatNames } from '../../utils/formatText';
import { showErrorToast } from '../../utils/toasts';

const ROLE_DETAILS = {
  super_admin: 'Everything, including staff and settings',
  admin: 'All batches, deleting and exports',
  teacher: 'Marks, content, exams and announcements in their batches',
  assistant: 'Requests and marks in their batches',
};
const ROLE_OPTIONS = ROLES.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
  detail: ROLE_DETAILS[role],
}));
const DEFAULTS = { name: '', role: 'teacher', grantedBatchIds: [] };
const EDIT_OPTIONS = { saveName: 'saveStaff', schema: staffFieldsSchema, defaults: DEFAULTS };
const INVITE_OPTIONS = {
  saveName: 'inviteStaff',
  schema: invitationFieldsSchema,
  defaults: { ...DEFAULTS, email: '' },
  successMessage: 'Staff member invited',
};

function StaffForm({ record }) {
  const navigation = useNavigation();
  const taughtNames = formatNames(record?.taughtBatchIds ?? [], useDocumentsById('batches'));

  function closeForm({ fields, result }) {
    if (result.isMailSent === false) {
      showErrorToast(
        `${fields.name} was added, but the e-mail could not be sent. Tell them to sign in with ${fields.email}.`,
      );
    }
    navigation.goBack();
  }

  const form = useRecordForm({
    ...(record ? EDIT_OPTIONS : INVITE_OPTIONS),
    noun: 'Staff member',
    record,
    onSaved: closeForm,
  });
  const role = useWatch({ control: form.methods.control, name: 'role' });
  return (
    <FormScreen
      form={form}
      title={record ? 'Role and batches' : 'Invite staff'}
      subtitle={record?.email}
      submitLabel={record ? 'Save changes' : 'Send invitation'}
    >
      <FormField name="name" label="Name" autoCapitalize="words" />
      {!record && (
        <FormField name="email" label="E-mail" inputMode="email" autoCapitalize="none" autoCorrect={false} />
      )}
      <FormField
        name="role"
        label="Role"
        component={SelectField}
        options={ROLE_OPTIONS}
        hint={ROLE_DETAILS[role]}
      />
      {!hasPermission({ role, active: true }, 'accessAllBatches') && (
        <FormField
          name="grantedBatchIds"
          label="Batches"
          component={BatchSelectField}
          isMultiple
          hint={`They also have every batch that they teach${taughtNames && `: ${taughtNames}`}.`}
        />
      )}
    </FormScreen>
  );
}

export function StaffFormScreen({ staffId }) {
  const staff = useDocument('staff', {}, staffId);
  return (
    <ScreenGate title="Staff" queries={[staff]}>
      <StaffForm record={staff.document} />
    </ScreenGate>
  );
}
