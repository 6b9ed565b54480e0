export const BATCH_STATUS_LABELS = { active: 'Active', archived: 'Archived' };
