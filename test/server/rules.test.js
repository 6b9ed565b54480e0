import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { AUTHORED_TYPES } from '@batchslate/functions/domain/authoredDocuments';
import { canAccessBatch, hasPermission } from '@batchslate/functions/domain/permissions';
import { buildGeneralSheet } from '@batchslate/functions/domain/sheets';
import { addTopic, buildInstitute, buildScoreRow, buildScoresInput } from '../factories.js';
import { backend } from '../support/backend.js';
import {
  ADMINS,
  ALL_STAFF,
  ALL_TEACHERS,
  BATCH_STAFF,
  BATCH_TEACHERS,
  buildActors,
  NOBODY,
} from './actors.js';
import { getClient, isAllowed, writeAuthored } from './rulesClient.js';

const institute = buildInstitute({ studentCount: 1 });
const { dataset, instituteId, batch, course, teacher, students } = institute;
const { actors, otherDataset } = buildActors(institute);
const topic = addTopic(dataset, course);
const studentIdentity = actors.find(({ label }) => label === 'student').identity;
const BY_ID = ['id', 'in', [batch.id]];
const BY_BATCH_ID = ['batchId', '==', batch.id];
const BY_BATCH_IDS = ['batchIds', 'array-contains-any', [batch.id]];

let sheetCount = 0;
const buildUnusedSheet = () => buildGeneralSheet({ batchId: batch.id, date: dataset.getDate(sheetCount++) });
const buildItemInputs = (stored) => ({
  createInput: { id: randomUUID(), fields: stored },
  updateInput: { id: stored.id, fields: stored },
});

const AUTHORED_COLLECTIONS = {
  evaluations: {
    type: AUTHORED_TYPES.saveEvaluations,
    writers: BATCH_STAFF,
    addOwnDocument: (author) => dataset.addEvaluation(buildUnusedSheet(), students[0], author, { score: 10 }),
    buildInputs: (stored) => ({
      createInput: buildScoresInput(buildUnusedSheet(), [buildScoreRow(students[0], 12)]),
      updateInput: buildScoresInput(stored, [buildScoreRow(students[0], 12)]),
    }),
  },
  examItems: {
    type: AUTHORED_TYPES.saveExamItem,
    writers: ALL_TEACHERS,
    addOwnDocument: (author) => dataset.addExamItem(topic, author),
    buildInputs: buildItemInputs,
  },
  contentItems: {
    type: AUTHORED_TYPES.saveContentItem,
    writers: BATCH_TEACHERS,
    addOwnDocument: (author) => dataset.addContentItem(topic, author, { batchIds: [batch.id] }),
    buildInputs: buildItemInputs,
  },
};

// None of these documents is owned by an actor.
const COLLECTIONS = {
  institutes: { readers: ALL_STAFF, document: dataset.institute },
  staff: { readers: ALL_STAFF, document: teacher },
  courses: { readers: ALL_STAFF, document: course },
  curriculum: { readers: ALL_STAFF, document: topic },
  banners: { readers: ALL_STAFF, document: dataset.addBanner() },
  batches: { readers: BATCH_STAFF, document: batch, filter: BY_ID },
  rosters: { readers: BATCH_STAFF, document: dataset.rostersByBatchId.get(batch.id), filter: BY_ID },
  students: { readers: BATCH_STAFF, document: students[0], filter: BY_BATCH_IDS },
  enrollments: {
    readers: BATCH_STAFF,
    document: dataset.listDocuments('enrollments')[0],
    filter: BY_BATCH_ID,
  },
  joinRequests: { readers: BATCH_STAFF, document: dataset.addRequest(batch), filter: BY_BATCH_ID },
  examSets: { readers: BATCH_STAFF, document: dataset.addExamSet(batch), filter: BY_BATCH_ID },
  evaluations: {
    readers: BATCH_STAFF,
    document: AUTHORED_COLLECTIONS.evaluations.addOwnDocument(teacher),
    filter: BY_BATCH_ID,
  },
  contentItems: {
    readers: BATCH_STAFF,
    document: AUTHORED_COLLECTIONS.contentItems.addOwnDocument(teacher),
    filter: BY_BATCH_IDS,
  },
  announcements: {
    readers: BATCH_STAFF,
    document: dataset.addAnnouncement(teacher, { audience: 'batches', batchIds: [batch.id] }),
    filter: BY_BATCH_IDS,
  },
  examItems: { readers: ALL_TEACHERS, document: AUTHORED_COLLECTIONS.examItems.addOwnDocument(teacher) },
  auditLogs: { readers: ADMINS, document: dataset.addDocument('auditLogs') },
  notifications: {
    readers: NOBODY,
    document: dataset.addDocument('notifications', { authUserId: teacher.id }),
  },
  signInCodes: { readers: NOBODY, document: dataset.addDocument('signInCodes') },
  attempts: { readers: NOBODY, document: dataset.addDocument('attempts') },
  receipts: { readers: NOBODY, document: dataset.addDocument('receipts') },
  locks: { readers: NOBODY, document: dataset.addDocument('locks') },
};

/** Adds one document per actor, and returns a function that looks it up by identity. */
function addForEachActor(addDocument) {
  const documents = new Map(actors.map(({ identity }) => [identity, addDocument(identity ?? teacher)]));
  return (identity) => documents.get(identity);
}

async function listAllowedActors(runOperation) {
  const outcomes = await Promise.all(
    actors.map(({ identity }) => isAllowed(runOperation(getClient(identity), identity))),
  );
  return actors.filter((_, index) => outcomes[index]).map(({ label }) => label);
}

beforeAll(() => Promise.all([backend.storeDataset(dataset), backend.storeDataset(otherDataset)]));

test('every collection in the rules or in the database has a row', async () => {
  const inRules = [...fs.readFileSync('firestore.rules', 'utf8').matchAll(/match \/(\w+)\/\{id\}/g)].map(
    (match) => match[1],
  );
  const inDatabase = (await backend.firestore.listCollections()).map(({ id }) => id);
  expect(Object.keys(COLLECTIONS).sort()).toEqual([...new Set([...inRules, ...inDatabase])].sort());
});

test.each([
  ['viewAuditLog', false, ADMINS],
  ['manageExams', false, ALL_TEACHERS],
  ['manageContent', true, BATCH_TEACHERS],
  ['enterEvaluations', true, BATCH_STAFF],
])(
  'the permission matrix grants %s to the actors that the rules allow',
  (permission, isScoped, expectedLabels) => {
    const permitted = actors.filter(
      ({ staff }) =>
        staff && hasPermission(staff, permission) && (!isScoped || canAccessBatch(staff, batch.id)),
    );
    expect(permitted.map(({ label }) => label)).toEqual(expectedLabels);
  },
);

describe.each(Object.entries(COLLECTIONS))('%s, not as the owner', (name, { readers, document, filter }) => {
  test('get', async () => {
    expect(await listAllowedActors((client) => getDoc(doc(client, name, document.id)))).toEqual(readers);
  });

  test('list', async () => {
    const constraints = [where('instituteId', '==', instituteId), ...(filter ? [where(...filter)] : [])];
    expect(
      await listAllowedActors((client) => getDocs(query(collection(client, name), ...constraints))),
    ).toEqual(readers);
  });

  test('list across institutes', async () => {
    expect(await listAllowedActors((client) => getDocs(collection(client, name)))).toEqual(NOBODY);
  });

  test('create', async () => {
    const id = randomUUID();
    expect(await listAllowedActors((client) => setDoc(doc(client, name, id), { ...document, id }))).toEqual(
      NOBODY,
    );
  });

  test('update', async () => {
    expect(
      await listAllowedActors((client) => updateDoc(doc(client, name, document.id), { saveId: 'forged' })),
    ).toEqual(NOBODY);
  });

  test('delete', async () => {
    expect(await listAllowedActors((client) => deleteDoc(doc(client, name, document.id)))).toEqual(NOBODY);
  });
});

describe.each(Object.entries(AUTHORED_COLLECTIONS))(
  '%s, with a well-formed write',
  (name, { type, writers, addOwnDocument, buildInputs }) => {
    const getOwnDocument = addForEachActor(addOwnDocument);
    const colleagueDocument = COLLECTIONS[name].document;

    test('create as the owner', async () => {
      const create = (_, identity) =>
        writeAuthored(identity, type, buildInputs(colleagueDocument).createInput, {
          author: identity ?? teacher,
        });
      expect(await listAllowedActors(create)).toEqual(writers);
    });

    test('create in a colleague’s name', async () => {
      const create = (_, identity) =>
        writeAuthored(identity, type, buildInputs(colleagueDocument).createInput, { author: teacher });
      expect(await listAllowedActors(create)).toEqual(NOBODY);
    });

    test('update as the owner', async () => {
      const update = (_, identity) => {
        const stored = getOwnDocument(identity);
        return writeAuthored(identity, type, buildInputs(stored).updateInput, {
          stored,
          author: identity ?? teacher,
        });
      };
      expect(await listAllowedActors(update)).toEqual(writers);
    });

    test.each([
      ['keeping its owner', () => ({})],
      ['taking it over', (identity) => ({ [type.ownerField]: identity?.id ?? null })],
    ])('update of a colleague’s, %s', async (_label, buildTamperedFields) => {
      const update = (_, identity) =>
        writeAuthored(identity, type, buildInputs(colleagueDocument).updateInput, {
          stored: colleagueDocument,
          author: teacher,
          tamperedFields: buildTamperedFields(identity),
        });
      expect(await listAllowedActors(update)).toEqual(NOBODY);
    });

    test('delete as the owner', async () => {
      expect(
        await listAllowedActors((client, identity) =>
          deleteDoc(doc(client, name, getOwnDocument(identity).id)),
        ),
      ).toEqual(NOBODY);
    });
  },
);

describe('a person’s own documents', () => {
  const getOwnNotification = addForEachActor(({ id }) =>
    dataset.addDocument('notifications', { authUserId: id }),
  );
  const getOwnDraft = addForEachActor((author) => dataset.addContentItem(topic, author));
  const ownRequest = dataset.addRequest(batch, { authUserId: studentIdentity.id });

  test('a deactivated person reads their Staff record', async () => {
    const { identity } = actors.find(({ label }) => label === 'deactivated');
    expect((await getDoc(doc(getClient(identity), 'staff', identity.id))).get('active')).toBe(false);
  });

  test('nobody changes their own role', async () => {
    const promote = (client, identity) =>
      setDoc(
        doc(client, 'staff', identity?.id ?? 'anonymous'),
        { instituteId, active: true, role: 'super_admin' },
        { merge: true },
      );
    expect(await listAllowedActors(promote)).toEqual(NOBODY);
  });

  test('a student lists their requests', async () => {
    const snapshot = await getDocs(
      query(
        collection(getClient(studentIdentity), 'joinRequests'),
        where('authUserId', '==', studentIdentity.id),
      ),
    );
    expect(snapshot.docs.map(({ id }) => id)).toEqual([ownRequest.id]);
  });

  test('a recipient reads their notification unless deactivated', async () => {
    const read = (client, identity) => getDoc(doc(client, 'notifications', getOwnNotification(identity).id));
    expect(await listAllowedActors(read)).toEqual([
      'student',
      'super admin of another institute',
      ...ALL_STAFF,
    ]);
  });

  test('active staff read their content drafts that target no batch', async () => {
    expect(
      await listAllowedActors((client, identity) =>
        getDoc(doc(client, 'contentItems', getOwnDraft(identity).id)),
      ),
    ).toEqual(ALL_STAFF);
  });
});
