/**
 * Returns the `base` that a save of `record` must carry: null for a new record, the queued save
 * that it follows (whose `updatedAt` is not known yet), or the stored `updatedAt`.
 */
export function getBaseVersion(record) {
  if (!record) return null;
  return record.pendingSaveId ? { saveId: record.pendingSaveId } : { updatedAt: record.updatedAt };
}

/** Reports whether the `stored` document (null if absent) is still the version named by `base`. */
export function matchesBaseVersion(stored, base) {
  if (!stored || !base) return !stored && !base;
  if (base.saveId) return stored.saveId === base.saveId;
  return (
    stored.updatedAt?.seconds === base.updatedAt.seconds &&
    stored.updatedAt.nanoseconds === base.updatedAt.nanoseconds
  );
}
