import { hashKey } from '@tanstack/react-query';
import { listMirrorKeys, readMirror, removeFromMirror, writeMirror } from '../storage/mirror';
import { QUERIES } from './queries';
import { matchesSubqueries, resolveQuery } from './resolveQuery';

// Listeners keep the identity of an unchanged document, so it is serialized only once.
const writtenDocuments = new WeakSet();

/** Resolves to `{ documents, isPartial?, version? }`, or undefined if the query is not mirrored. */
export async function readMirroredQuery(name, params) {
  const { mirrorEachAs } = QUERIES[name];
  const stored = await readMirror(hashKey([name, params]));
  if (!mirrorEachAs) return Array.isArray(stored?.documents) ? stored : undefined;
  if (!Array.isArray(stored?.batchIds)) return undefined;

  const results = await Promise.all(
    stored.batchIds.map((batchId) => readMirroredQuery(mirrorEachAs, { batchId })),
  );
  return {
    documents: results.flatMap((result) => result?.documents ?? []),
    isPartial: results.includes(undefined),
  };
}

async function writeEachDocument(name, documents) {
  const mirroredKeys = new Set(listMirrorKeys());
  let hasRoom = true;
  for (const document of documents.filter((candidate) => !writtenDocuments.has(candidate))) {
    writtenDocuments.add(document);
    const params = { batchId: document.id };
    if (!hasRoom && !mirroredKeys.has(hashKey([name, params]))) continue;
    const isStored = await writeMirroredQuery(
      name,
      params,
      { documents: [document] },
      { isPrefetched: true },
    );
    hasRoom &&= isStored;
  }
}

export async function writeMirroredQuery(name, params, result, options) {
  const { mirrorEachAs, mirrorGroup } = QUERIES[name];
  const value = mirrorEachAs ? { batchIds: result.documents.map(({ id }) => id) } : result;
  const isStored = await writeMirror(hashKey([name, params]), value, { group: mirrorGroup, ...options });
  if (mirrorEachAs) await writeEachDocument(mirrorEachAs, result.documents);
  return isStored;
}

/** Removes from the mirror whatever `staff` may no longer read. */
export async function restrictMirror(staff) {
  for (const key of listMirrorKeys()) {
    const [name, params] = JSON.parse(key);
    const subqueries = QUERIES[name] ? resolveQuery(staff, name, params) : [];
    if (subqueries.length === 0) {
      await removeFromMirror([key]);
      continue;
    }
    const isReadable = (document) => matchesSubqueries(document, subqueries);
    const stored = await readMirror(key);
    const restricted = {
      ...stored,
      documents: stored?.documents?.filter(isReadable),
      batchIds: stored?.batchIds?.filter((id) => isReadable({ id, instituteId: staff.instituteId })),
    };
    await writeMirror(key, restricted, { group: QUERIES[name].mirrorGroup, isPrefetched: true });
  }
}
