import { randomUUID } from 'node:crypto';
import { DomainError, STALE_MESSAGE } from '../domain/errors.js';
import { canAccessBatch, hasPermission } from '../domain/permissions.js';
import { matchesBaseVersion } from '../domain/versions.js';
import { InstituteTransaction } from './InstituteTransaction.js';

/** The transaction of one command, run on behalf of `staff`. */
export class CommandContext extends InstituteTransaction {
  constructor({ firestore, transaction, staff, saveId }) {
    super({ firestore, transaction, instituteId: staff.instituteId });
    this.staff = staff;
    this.saveId = saveId;
    this.postCommitTasks = [];
  }

  requirePermission(permission) {
    if (!hasPermission(this.staff, permission)) {
      throw new DomainError('forbidden', 'Your role does not allow this');
    }
  }

  requireBatchAccess(batchId) {
    if (!canAccessBatch(this.staff, batchId)) {
      throw new DomainError('forbidden', 'You are not assigned to this batch');
    }
  }

  /** Returns the stored record (null if new), or throws when `base` is no longer its version. */
  async loadForEdit(collection, { id, base }) {
    if (base) return this.loadExistingForEdit(collection, { id, base });
    if (await this.findDocument(collection, id)) throw new DomainError('stale', STALE_MESSAGE);
    return null;
  }

  /** Like `loadForEdit`, for records that this command cannot create. */
  async loadExistingForEdit(collection, { id, base }) {
    const stored = await this.getDocument(collection, id);
    if (!matchesBaseVersion(stored, base)) throw new DomainError('stale', STALE_MESSAGE);
    return stored;
  }

  getVersionFields() {
    return { updatedAt: this.timestamp, updatedBy: this.staff.id, saveId: this.saveId };
  }

  createRecord(collection, id, fields) {
    return this.setDocument(collection, id, {
      ...fields,
      createdAt: this.timestamp,
      ...this.getVersionFields(),
    });
  }

  /** Stores a person's edit as a new version, which makes saves based on `stored` stale. */
  updateRecord(collection, stored, fields) {
    const changedFields = { ...fields, ...this.getVersionFields() };
    this.updateDocument(collection, stored.id, changedFields);
    return { ...stored, ...changedFields };
  }

  /** Creates the record, or updates `stored`, and audits it as `label` ("the course Physics"). */
  saveRecord(collection, { id, stored, fields, label, changes = [] }) {
    this.addAuditEntry({
      action: stored ? 'update' : 'create',
      entity: collection,
      entityId: id,
      summary: `${stored ? 'edited' : 'created'} ${label}`,
      changes,
    });
    return stored ? this.updateRecord(collection, stored, fields) : this.createRecord(collection, id, fields);
  }

  deleteRecord(collection, id, label) {
    this.addAuditEntry({ action: 'delete', entity: collection, entityId: id, summary: `deleted ${label}` });
    this.deleteDocument(collection, id);
  }

  /**
   * `entry` is `{ action, entity, entityId, summary }` plus optional details. `entity` is a
   * collection name. `summary` is user-facing and follows the staff member's name.
   */
  addAuditEntry(entry) {
    this.setDocument('auditLogs', randomUUID(), { ...entry, staffId: this.staff.id, at: this.timestamp });
  }

  /**
   * Defers a side effect, because a transaction may run more than once. `runTask` receives the
   * server's services, and an object that it returns is merged into the command's result.
   */
  runAfterCommit(runTask) {
    this.postCommitTasks.push(runTask);
  }
}
