import { AUTHORED_TYPES, canEditAuthoredDocument } from './authoredDocuments.js';
import { canAccessBatch, hasPermission } from './permissions.js';

/** Returns the MediaStore key or the link of `item`, or null when it has neither. */
export function getContentSource(item) {
  return item.fileKey ?? item.videoUrl ?? item.documentUrl;
}

export function canEditContentItem(staff, item) {
  return (
    hasPermission(staff, 'manageContent') &&
    canEditAuthoredDocument(AUTHORED_TYPES.saveContentItem, item, staff) &&
    item.batchIds.every((batchId) => canAccessBatch(staff, batchId))
  );
}

/** A teacher may arrange the curriculum of a course that one of their `batches` follows. */
export function canEditCurriculum(staff, courseId, batches) {
  return (
    hasPermission(staff, 'manageCourses') ||
    (hasPermission(staff, 'manageContent') && batches.some((batch) => batch.courseId === courseId))
  );
}
