import { AUTHORED_TYPES } from '../domain/authoredDocuments.js';
import { indexById, removeDuplicates } from '../domain/collections.js';
import { buildItemMarks, getItemTotals, requireScoresStayValid } from '../domain/examSets.js';
import { createRecordSaveSchema, recordIdSchema } from '../domain/schemas/common.js';
import { examItemFieldsSchema, examSetFieldsSchema } from '../domain/schemas/exams.js';
import { shortenText } from '../domain/text.js';
import { requireUnused } from './shared/requireUnused.js';
import { saveTopicItem } from './shared/saveTopicItem.js';

function describeItem({ question }) {
  return `the question “${shortenText(question)}”`;
}

function saveExamItem(context, input) {
  return saveTopicItem(context, AUTHORED_TYPES.saveExamItem, input, describeItem(input.fields));
}

async function deleteExamItem(context, { id }) {
  const item = await context.getDocument('examItems', id);
  await requireUnused(context, 'This question', [
    { collection: 'examSets', filters: [['itemIds', 'array-contains', id]], noun: 'exam set' },
  ]);
  context.deleteRecord('examItems', id, describeItem(item));
}

async function applyItemMarks(context, stored, fields) {
  const items = await context.getDocuments('examItems', fields.itemIds);
  const itemMarks = buildItemMarks(fields.itemIds, indexById(items), stored?.itemMarks);
  return { ...fields, itemMarks, ...(items.length > 0 && getItemTotals(itemMarks)) };
}

function listSheetEvaluations(context, examSetId) {
  return context.listDocuments('evaluations', [['sheetId', '==', examSetId]]);
}

/** Phones compare this version to know whether their saved copy of a batch's sets is current. */
function bumpExamSetsVersion(context, batchId) {
  context.updateDocument('batches', batchId, { examSetsVersion: context.saveId });
}

async function saveExamSet(context, { id, base, fields: enteredFields }) {
  context.requireBatchAccess(enteredFields.batchId);
  const stored = await context.loadForEdit('examSets', { id, base });
  const batch = await context.getDocument('batches', enteredFields.batchId);
  const fields = await applyItemMarks(context, stored, enteredFields);

  if (stored) {
    context.requireBatchAccess(stored.batchId);
    const evaluations = await listSheetEvaluations(context, id);
    const { members } = await context.getDocument('rosters', stored.batchId);
    requireScoresStayValid({ stored, fields, evaluations, members });
    for (const evaluation of evaluations) {
      // A set changes batch only while all of its rows are blank.
      if (evaluation.batchId !== batch.id) context.deleteDocument('evaluations', evaluation.id);
      else if (evaluation.date !== fields.date) {
        context.updateDocument('evaluations', evaluation.id, { date: fields.date });
      }
    }
  }
  for (const batchId of removeDuplicates([batch.id, stored?.batchId ?? batch.id])) {
    bumpExamSetsVersion(context, batchId);
  }
  context.saveRecord('examSets', { id, stored, fields, label: `the test ${fields.title} for ${batch.name}` });
}

async function deleteExamSet(context, { id }) {
  const examSet = await context.getDocument('examSets', id);
  await requireUnused(context, examSet.title, [
    {
      collection: 'evaluations',
      filters: [
        ['sheetId', '==', id],
        ['status', 'in', ['scored', 'absent']],
      ],
      noun: 'score',
    },
  ]);
  for (const evaluation of await listSheetEvaluations(context, id)) {
    context.deleteDocument('evaluations', evaluation.id);
  }
  bumpExamSetsVersion(context, examSet.batchId);
  context.deleteRecord('examSets', id, `the test ${examSet.title}`);
}

export const examCommands = {
  saveExamItem: {
    permission: 'manageExams',
    schema: createRecordSaveSchema(examItemFieldsSchema),
    handler: saveExamItem,
  },
  deleteExamItem: { permission: 'deleteRecords', schema: recordIdSchema, handler: deleteExamItem },
  saveExamSet: {
    permission: 'manageExams',
    schema: createRecordSaveSchema(examSetFieldsSchema),
    handler: saveExamSet,
  },
  deleteExamSet: { permission: 'deleteRecords', schema: recordIdSchema, handler: deleteExamSet },
};
