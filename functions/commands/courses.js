import { randomUUID } from 'node:crypto';
import { getNextOrder } from '../domain/ordering.js';
import { createRecordSaveSchema, recordIdSchema } from '../domain/schemas/common.js';
import { courseFieldsSchema } from '../domain/schemas/courses.js';
import { normalizeText } from '../domain/text.js';
import { listSiblingFilters } from './curriculum.js';
import { requireUnused } from './shared/requireUnused.js';

async function addMissingSubjects(context, courseId, titles) {
  const subjects = await context.listDocuments(
    'curriculum',
    listSiblingFilters({ courseId, parentId: null }),
  );
  for (const title of titles) {
    if (subjects.some((subject) => normalizeText(subject.title) === normalizeText(title))) continue;
    const fields = { courseId, parentId: null, level: 'subject', title, order: getNextOrder(subjects) };
    subjects.push(context.createRecord('curriculum', randomUUID(), fields));
  }
}

async function saveCourse(context, { id, base, fields: { newSubjects, ...fields } }) {
  const stored = await context.loadForEdit('courses', { id, base });
  if (newSubjects.length > 0) await addMissingSubjects(context, id, newSubjects);
  context.saveRecord('courses', { id, stored, fields, label: `the course ${fields.title}` });
}

async function deleteCourse(context, { id }) {
  const course = await context.getDocument('courses', id);
  await requireUnused(context, course.title, [
    { collection: 'batches', filters: [['courseId', '==', id]], noun: 'batch' },
    {
      collection: 'curriculum',
      filters: listSiblingFilters({ courseId: id, parentId: null }),
      noun: 'subject',
    },
    { collection: 'banners', filters: [['courseId', '==', id]], noun: 'banner' },
  ]);
  context.deleteRecord('courses', id, `the course ${course.title}`);
}

export const courseCommands = {
  saveCourse: {
    permission: 'manageCourses',
    schema: createRecordSaveSchema(courseFieldsSchema),
    handler: saveCourse,
  },
  deleteCourse: { permission: 'deleteRecords', schema: recordIdSchema, handler: deleteCourse },
};
