import { randomUUID } from 'node:crypto';
import { ROLES } from '@batchslate/functions/domain/permissions';
import { buildInstitute } from '../factories.js';

/**
 * Returns every kind of caller of `institute`. `staff` is set only for its active staff, so it
 * is what the permission matrix is asked about. `identity` is the caller's id and institute.
 */
export function buildActors({ dataset, instituteId, batch }) {
  const otherInstitute = buildInstitute();
  const actors = [
    { label: 'signed out', identity: null },
    { label: 'student', identity: { id: randomUUID(), instituteId } },
    { label: 'super admin of another institute', identity: { ...otherInstitute.owner, instituteId } },
    {
      label: 'deactivated',
      identity: dataset.addStaff({ role: 'super_admin', active: false, grantedBatchIds: [batch.id] }),
    },
  ];
  for (const role of ROLES) {
    const inScope = dataset.addStaff({ role, grantedBatchIds: [batch.id] });
    const outOfScope = dataset.addStaff({ role });
    actors.push({ label: `${role} in scope`, identity: inScope, staff: inScope });
    actors.push({ label: `${role} out of scope`, identity: outOfScope, staff: outOfScope });
  }
  return { actors, otherDataset: otherInstitute.dataset };
}

export const NOBODY = [];
export const SUPER_ADMINS = ['super_admin in scope', 'super_admin out of scope'];
export const ADMINS = [...SUPER_ADMINS, 'admin in scope', 'admin out of scope'];
export const BATCH_TEACHERS = [...ADMINS, 'teacher in scope'];
export const ALL_TEACHERS = [...BATCH_TEACHERS, 'teacher out of scope'];
export const BATCH_STAFF = [...BATCH_TEACHERS, 'assistant in scope'];
export const ALL_STAFF = [...ALL_TEACHERS, 'assistant in scope', 'assistant out of scope'];
