export const ROLES = ['super_admin', 'admin', 'teacher', 'assistant'];

export const ROLE_LABELS = {
  super_admin: 'Super admin',
  admin: 'Admin',
  teacher: 'Teacher',
  assistant: 'Assistant',
};

const SUPER_ADMIN_ONLY = ['super_admin'];
const ADMIN_AND_ABOVE = [...SUPER_ADMIN_ONLY, 'admin'];
const TEACHER_AND_ABOVE = [...ADMIN_AND_ABOVE, 'teacher'];

// firestore.rules restates this matrix; test/server/rules.test.js compares the two.
const ROLES_BY_PERMISSION = {
  decideRequests: ROLES,
  enterEvaluations: ROLES,

  correctEvaluations: TEACHER_AND_ABOVE,
  editStudents: TEACHER_AND_ABOVE,
  manageContent: TEACHER_AND_ABOVE,
  manageExams: TEACHER_AND_ABOVE,
  sendAnnouncements: TEACHER_AND_ABOVE,

  accessAllBatches: ADMIN_AND_ABOVE,
  announceToAll: ADMIN_AND_ABOVE,
  correctItems: ADMIN_AND_ABOVE,
  deleteRecords: ADMIN_AND_ABOVE,
  enrollStudents: ADMIN_AND_ABOVE,
  exportData: ADMIN_AND_ABOVE,
  manageBanners: ADMIN_AND_ABOVE,
  manageBatches: ADMIN_AND_ABOVE,
  manageCourses: ADMIN_AND_ABOVE,
  viewAuditLog: ADMIN_AND_ABOVE,

  manageInstitute: SUPER_ADMIN_ONLY,
  manageStaff: SUPER_ADMIN_ONLY,
};

export function hasPermission(staff, permission) {
  const roles = ROLES_BY_PERMISSION[permission];
  if (!roles) throw new Error(`Unknown permission "${permission}".`);
  return staff.active && roles.includes(staff.role);
}

export function canAccessBatch(staff, batchId) {
  return hasPermission(staff, 'accessAllBatches') || (staff.active && staff.batchIds.includes(batchId));
}

export function canAccessStudent(staff, student) {
  return (
    hasPermission(staff, 'accessAllBatches') ||
    student.batchIds.some((batchId) => canAccessBatch(staff, batchId))
  );
}

export function canAnnounceTo(staff, { audience, batchIds }) {
  if (audience === 'all') return hasPermission(staff, 'announceToAll');
  return (
    hasPermission(staff, 'sendAnnouncements') && batchIds.every((batchId) => canAccessBatch(staff, batchId))
  );
}
