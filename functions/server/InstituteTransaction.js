import { Timestamp } from 'firebase-admin/firestore';
import { indexById, splitIntoChunks } from '../domain/collections.js';
import { DomainError } from '../domain/errors.js';
import { LIMITS } from '../domain/limits.js';
import { hasRevisions } from '../domain/revisions.js';

function createNotFoundError(collection, id) {
  return new DomainError('not-found', 'This no longer exists. It may have been deleted.', { collection, id });
}

/**
 * A Firestore transaction confined to one institute: a document of another institute reads as
 * not found. Writes are buffered until `flushWrites`, so reads and writes may come in any
 * order, but a read never sees a write of the same transaction.
 */
export class InstituteTransaction {
  constructor({ firestore, transaction, instituteId }) {
    this.firestore = firestore;
    this.transaction = transaction;
    this.instituteId = instituteId;
    this.timestamp = Timestamp.now();
    this.now = this.timestamp.toDate();
    this.bufferedWrites = [];
    this.revision = null;
  }

  getReference(collection, id) {
    return this.firestore.collection(collection).doc(id);
  }

  /** Returns the documents in the order of `ids`, with null for each id that is unused. */
  async findDocuments(collection, ids) {
    if (ids.length === 0) return [];
    const snapshots = await this.transaction.getAll(...ids.map((id) => this.getReference(collection, id)));
    return snapshots.map((snapshot) => {
      const document = snapshot.data() ?? null;
      if (document && document.instituteId !== this.instituteId) {
        throw createNotFoundError(collection, snapshot.id);
      }
      return document?.isDeleted ? null : document;
    });
  }

  async findDocument(collection, id) {
    const [document] = await this.findDocuments(collection, [id]);
    return document;
  }

  async getDocuments(collection, ids) {
    const documents = await this.findDocuments(collection, ids);
    const missingIndex = documents.indexOf(null);
    if (missingIndex >= 0) throw createNotFoundError(collection, ids[missingIndex]);
    return documents;
  }

  async getDocument(collection, id) {
    const [document] = await this.getDocuments(collection, [id]);
    return document;
  }

  getInstitute() {
    return this.getDocument('institutes', this.instituteId);
  }

  /** Each of `filters` is `[field, operator, value]`. */
  async listDocuments(collection, filters = [], { limit } = {}) {
    let query = this.firestore.collection(collection).where('instituteId', '==', this.instituteId);
    for (const filter of filters) query = query.where(...filter);
    const snapshot = await this.transaction.get(limit ? query.limit(limit) : query);
    return snapshot.docs.map((document) => document.data());
  }

  /** Runs an "in" or "array-contains-any" filter of any length. */
  async listMatchingAny(collection, [field, operator, values]) {
    const pages = await Promise.all(
      splitIntoChunks(values, LIMITS.queryValues).map((chunk) =>
        this.listDocuments(collection, [[field, operator, chunk]]),
      ),
    );
    return [...indexById(pages.flat()).values()];
  }

  /**
   * Serializes the institute's transactions that acquire the same `lockName`, and resolves to a
   * number above the previous holder's. The clock keeps it rising after a backup is restored.
   */
  async acquireLock(lockName) {
    const id = `${this.instituteId}_${lockName}`;
    const previous = await this.findDocument('locks', id);
    const revision = Math.max((previous?.revision ?? 0) + 1, this.now.getTime());
    this.setDocument('locks', id, { revision });
    return revision;
  }

  /** Excludes every other write to the institute's batches and rosters until the commit. */
  async lockBatches() {
    this.revision ??= await this.acquireLock('batches');
  }

  setDocument(collection, id, fields) {
    const document = { ...fields, id, instituteId: this.instituteId };
    this.bufferedWrites.push({ method: 'set', collection, id, fields: document });
    return document;
  }

  /** Leaves `updatedAt` alone, so the change does not make an open form stale. */
  updateDocument(collection, id, fields) {
    this.bufferedWrites.push({ method: 'update', collection, id, fields });
  }

  deleteDocument(collection, id) {
    if (hasRevisions(collection)) this.setDocument(collection, id, { isDeleted: true });
    else this.bufferedWrites.push({ method: 'delete', collection, id });
  }

  async flushWrites() {
    if (this.bufferedWrites.some(({ collection }) => hasRevisions(collection))) await this.lockBatches();
    for (const { method, collection, id, fields } of this.bufferedWrites) {
      const data = hasRevisions(collection) ? { ...fields, revision: this.revision } : fields;
      this.transaction[method](this.getReference(collection, id), data);
    }
  }
}
