import { getCurrentStaff } from '../../stores/sessionStore';
import { readMirroredQuery, writeMirroredQuery } from './queryMirror';
import { fetchDocuments } from './serverReads';

// Beyond their own batches, an admin's start spends at most this many reads on exam sets.
const EXTRA_READ_BUDGET = 100;

/**
 * Mirrors the exam sets of `batches`, so that a sheet can be marked offline without having been
 * opened. A batch whose `examSetsVersion` is already mirrored costs no read.
 * `progress` is `{ readCount, versionsByBatchId }`, and carries over between calls.
 */
export async function prefetchExamSets(batches, progress, abortSignal) {
  const { batchIds: ownBatchIds } = getCurrentStaff();
  const { versionsByBatchId } = progress;
  const isOwn = (batch) => ownBatchIds.includes(batch.id);
  const otherBatches = batches.filter((batch) => !isOwn(batch) && batch.status === 'active');

  for (const batch of [...batches.filter(isOwn), ...otherBatches]) {
    if (abortSignal.aborted || (!isOwn(batch) && progress.readCount >= EXTRA_READ_BUDGET)) return;
    const params = { batchId: batch.id };
    const version = batch.examSetsVersion;
    if (!versionsByBatchId.has(batch.id)) {
      versionsByBatchId.set(batch.id, (await readMirroredQuery('batchExamSets', params))?.version);
    }
    if (versionsByBatchId.get(batch.id) === version) continue;

    const documents = version === null ? [] : await fetchDocuments('batchExamSets', params);
    progress.readCount += documents.length;
    if (abortSignal.aborted) return;
    const isStored = await writeMirroredQuery(
      'batchExamSets',
      params,
      { documents, version },
      { isPrefetched: !isOwn(batch) },
    );
    if (!isStored) return;
    versionsByBatchId.set(batch.id, version);
  }
}
