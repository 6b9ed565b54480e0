import { canEditCurriculum } from '../domain/content.js';
import { getChildLevel } from '../domain/curriculum.js';
import { DomainError } from '../domain/errors.js';
import { getNextOrder } from '../domain/ordering.js';
import { createRecordSaveSchema, moveSchema, recordIdSchema } from '../domain/schemas/common.js';
import { curriculumFieldsSchema } from '../domain/schemas/content.js';
import { moveDocument } from './shared/moveDocument.js';
import { requireUnused } from './shared/requireUnused.js';

export function listSiblingFilters({ courseId, parentId }) {
  return [
    ['courseId', '==', courseId],
    ['parentId', '==', parentId],
  ];
}

async function requireCourseAccess(context, courseId) {
  const batches = await context.getDocuments('batches', context.staff.batchIds);
  if (!canEditCurriculum(context.staff, courseId, batches)) {
    throw new DomainError('forbidden', 'None of your batches follows this course');
  }
}

async function buildNewNode(context, fields) {
  await context.getDocument('courses', fields.courseId);
  const parent = fields.parentId && (await context.getDocument('curriculum', fields.parentId));
  const level = getChildLevel(parent);
  if (!level || (parent && parent.courseId !== fields.courseId)) {
    throw new DomainError('invalid', 'Nothing can be added here');
  }
  const siblings = await context.listDocuments('curriculum', listSiblingFilters(fields));
  return { ...fields, level, order: getNextOrder(siblings) };
}

async function saveCurriculumNode(context, { id, base, fields }) {
  const stored = await context.loadForEdit('curriculum', { id, base });
  await requireCourseAccess(context, (stored ?? fields).courseId);
  const node = stored ? { title: fields.title, level: stored.level } : await buildNewNode(context, fields);
  context.saveRecord('curriculum', { id, stored, fields: node, label: `the ${node.level} ${node.title}` });
}

async function moveCurriculumNode(context, move) {
  const node = await context.getDocument('curriculum', move.id);
  await requireCourseAccess(context, node.courseId);
  await moveDocument(context, 'curriculum', listSiblingFilters(node), move);
}

async function deleteCurriculumNode(context, { id }) {
  const node = await context.getDocument('curriculum', id);
  await requireUnused(context, node.title, [
    { collection: 'curriculum', filters: [['parentId', '==', id]], noun: getChildLevel(node) },
    { collection: 'contentItems', filters: [['topicId', '==', id]], noun: 'content item' },
    { collection: 'examItems', filters: [['topicId', '==', id]], noun: 'question' },
  ]);
  context.deleteRecord('curriculum', id, `the ${node.level} ${node.title}`);
}

export const curriculumCommands = {
  saveCurriculumNode: {
    permission: 'manageContent',
    schema: createRecordSaveSchema(curriculumFieldsSchema),
    handler: saveCurriculumNode,
  },
  moveCurriculumNode: { permission: 'manageContent', schema: moveSchema, handler: moveCurriculumNode },
  deleteCurriculumNode: {
    permission: 'deleteRecords',
    schema: recordIdSchema,
    handler: deleteCurriculumNode,
  },
};
