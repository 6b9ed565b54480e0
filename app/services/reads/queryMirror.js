import { hashKey } from '@tanstack/react-query';
import { listMirrorKeys, readMirror, removeFromMirror, writeMirror } from '../storage/mirror';
import { QUERIES } from './queries';
import { matchesSubqueries, resolveQuery } from './resolveQuery';

// Listeners keep the identity of an unchanged document, so it is serialized at most once.
const handledDocuments = new WeakSet();

/** `references` are `{ id, revision }`. A copy older than its reference makes `cursor` unusable. */
async function readEachDocument(name, { documents: references, cursor }) {
  const results = await Promise.all(references.map(({ id }) => readMirroredQuery(name, { batchId: id })));
  const documents = results.flatMap((result) => result?.documents ?? []);
  documents.forEach((document) => handledDocuments.add(document));
  const isPartial = documents.length < references.length;
  const isCurrent =
    !isPartial && documents.every(({ revision }, index) => revision >= references[index].revision);
  return { documents, isPartial, cursor: isCurrent ? cursor : null };
}

/** Resolves to `{ documents, cursor?, isPartial?, version? }`, or undefined if the query is not mirrored. */
export async function readMirroredQuery(name, params) {
  const { mirrorEachAs } = QUERIES[name];
  const stored = await readMirror(hashKey([name, params]));
  if (!Array.isArray(stored?.documents)) return undefined;
  return mirrorEachAs ? readEachDocument(mirrorEachAs, stored) : stored;
}

async function writeEachDocument(name, documents) {
  const mirroredKeys = new Set(listMirrorKeys());
  let hasRoom = true;
  for (const document of documents.filter((candidate) => !handledDocuments.has(candidate))) {
    handledDocuments.add(document);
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
  const documents = mirrorEachAs
    ? result.documents.map(({ id, instituteId, revision }) => ({ id, instituteId, revision }))
    : result.documents;
  const isStored = await writeMirror(
    hashKey([name, params]),
    { ...result, documents },
    { group: mirrorGroup, ...options },
  );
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
    const stored = await readMirror(key);
    const restricted = {
      ...stored,
      documents: stored?.documents?.filter((document) => matchesSubqueries(document, subqueries)),
      cursor: stored?.cursor?.scopeHash === hashKey(subqueries) ? stored.cursor : null,
    };
    await writeMirror(key, restricted, { group: QUERIES[name].mirrorGroup, isPrefetched: true });
  }
}
