import { createRecordSaveSchema } from '../domain/schemas/common.js';
import { instituteFieldsSchema } from '../domain/schemas/institutes.js';

async function saveInstitute(context, { id, base, fields }) {
  const stored = await context.loadExistingForEdit('institutes', { id, base });
  context.saveRecord('institutes', { id, stored, fields, label: 'the institute’s settings' });
}

export const instituteCommands = {
  saveInstitute: {
    permission: 'manageInstitute',
    schema: createRecordSaveSchema(instituteFieldsSchema),
    handler: saveInstitute,
  },
};
