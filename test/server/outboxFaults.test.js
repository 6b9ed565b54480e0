import { setLogLevel } from 'firebase/app';
import { randomUUID } from 'node:crypto';
import { buildGeneralSheet, getEvaluationId } from '@batchslate/functions/domain/sheets';
import { getBaseVersion } from '@batchslate/functions/domain/versions';
import { reportError } from '../../app/services/crashReports.js';
import { discardSaves, enqueueSave } from '../../app/services/saves/outbox.js';
import { listSendableSaves } from '../../app/services/saves/saveDependencies.js';
import { useOutboxStore } from '../../app/stores/outboxStore.js';
import { createRandom } from '../../dev/demo/random.js';
import { buildScoreRow, buildScoresInput } from '../factories.js';
import {
  buildEditInput,
  listDocuments,
  readBaseVersion,
  readDocument,
  runCommand,
} from '../support/backend.js';
import { TEST_PORTS } from '../support/testBackend.js';
import { waitUntil } from '../support/waitUntil.js';
import { FaultProxy } from './faultProxy.js';
import { startHeadlessApp } from './headlessApp.js';
import { storeInstitute } from './storeInstitute.js';

const ROUND_COUNT = Number(process.env.FAULT_ROUNDS ?? 36);
const FAULTS = ['cut before the write', 'cut during the write', 'reply lost', 'cut after the write'];
const random = createRandom(process.env.FAULT_SEED ?? 1);
const ROUNDS = Array.from({ length: ROUND_COUNT }, (_, index) => ({
  index,
  subjectName: random.pickItem(['scores', 'batch']),
  fault: random.pickItem(FAULTS),
  saveCount: random.getInteger(1, 3),
  isRestarted: random.getFraction() < 0.4,
  hasColleagueEdit: random.getFraction() < 0.35,
}));

const proxy = new FaultProxy();
const getSaves = () => useOutboxStore.getState().saves;
let institute, ports, app;

// Each save writes a unique marker. `listStoredMarkers` returns one for every time that it was applied.

function createScoresSubject(roundIndex) {
  const { dataset, batch, students, owner } = institute;
  const sheet = buildGeneralSheet({ batchId: batch.id, date: dataset.getDate(roundIndex) });
  const id = getEvaluationId(sheet.id, students[0].id);
  const buildInput = (base, remark) =>
    buildScoresInput(sheet, [buildScoreRow(students[0], 50, { base, remark })]);
  return {
    async buildSave(marker) {
      const [evaluation] = await app.readDocuments('sheetEvaluations', {
        batchId: batch.id,
        sheetId: sheet.id,
      });
      return { name: 'saveEvaluations', input: buildInput(getBaseVersion(evaluation), marker) };
    },
    async editAsColleague(marker) {
      const base = (await readDocument('evaluations', id)) ? await readBaseVersion('evaluations', id) : null;
      await runCommand(owner, 'saveEvaluations', buildInput(base, marker));
    },
    async listStoredMarkers() {
      const evaluation = await readDocument('evaluations', id);
      return [...evaluation.history, evaluation].map(({ remark }) => remark);
    },
  };
}

function createBatchSubject() {
  const { batch, owner } = institute;
  return {
    async buildSave(marker) {
      const [shown] = await app.readDocuments('batches');
      return {
        name: 'saveBatch',
        input: { id: batch.id, base: getBaseVersion(shown), fields: { ...shown, name: marker } },
      };
    },
    async editAsColleague(marker) {
      await runCommand(owner, 'saveBatch', await buildEditInput('batches', batch, { name: marker }));
    },
    async listStoredMarkers(markers) {
      const entryLists = await Promise.all(
        markers.map((marker) => listDocuments('auditLogs', { summary: `edited the batch ${marker}` })),
      );
      return entryLists
        .flat()
        .sort((first, second) => first.at - second.at)
        .map(({ changes }) => changes[0].to);
    },
  };
}

async function submitSave(subject) {
  const marker = randomUUID();
  await enqueueSave({ ...(await subject.buildSave(marker)), label: marker });
  return marker;
}

/** Submits the round's first save, and resolves once `fault` has cut the network. */
async function submitWithFault(subject, fault) {
  await subject.buildSave('');
  if (fault === 'cut before the write') proxy.cut();
  proxy.armFault(fault);
  const marker = await submitSave(subject);
  await waitUntil(() => proxy.isCut || getSaves().length === 0);
  proxy.cut();
  app.reportNetwork(false);
  return marker;
}

beforeAll(async () => {
  setLogLevel('silent');
  institute = await storeInstitute({ studentCount: 1 });
  ports = {
    auth: TEST_PORTS.auth,
    firestore: await proxy.addRoute(TEST_PORTS.firestore),
    functions: await proxy.addRoute(TEST_PORTS.functions),
  };
  app = await startHeadlessApp(institute.admin, ports);
});

afterAll(async () => {
  await app.kill();
  proxy.close();
});

test.each(ROUNDS)(
  'round $index: $saveCount × $subjectName, $fault, restart $isRestarted, colleague $hasColleagueEdit',
  async (round) => {
    const subject = round.subjectName === 'scores' ? createScoresSubject(round.index) : createBatchSubject();
    const markers = [await submitWithFault(subject, round.fault)];
    while (markers.length < round.saveCount) markers.push(await submitSave(subject));
    const colleagueMarkers = round.hasColleagueEdit ? [randomUUID()] : [];
    // A write whose reply was lost may still be committing, which makes the colleague's edit stale once.
    for (const marker of colleagueMarkers) {
      await subject.editAsColleague(marker).catch(() => subject.editAsColleague(marker));
    }

    if (round.isRestarted) await app.kill();
    proxy.restore();
    if (round.isRestarted) app = await startHeadlessApp(institute.admin, ports);
    app.reportNetwork(true);
    await waitUntil(() => listSendableSaves(getSaves()).length === 0);

    const waitingSaves = getSaves();
    const storedMarkers = await subject.listStoredMarkers([...markers, ...colleagueMarkers]);
    const ownStoredMarkers = storedMarkers.filter((marker) => markers.includes(marker));
    expect([...ownStoredMarkers, ...waitingSaves.map(({ label }) => label)]).toEqual(markers);
    expect(storedMarkers).toEqual([...ownStoredMarkers, ...colleagueMarkers]);
    if (waitingSaves.length > 0) {
      expect([round.hasColleagueEdit, waitingSaves[0].rejection.message]).toEqual([
        true,
        'Changed by someone else – reload',
      ]);
    }
    expect(reportError).not.toHaveBeenCalled();

    await discardSaves(waitingSaves);
    const { name } = await readDocument('batches', institute.batch.id);
    await waitUntil(async () => (await app.readDocuments('batches'))[0].name === name);
  },
);
