import {
  buildAuthoredDocument,
  canEditAuthoredDocument,
  containsSave,
  isCorrection,
} from '../../domain/authoredDocuments.js';
import { DomainError, STALE_MESSAGE } from '../../domain/errors.js';
import { matchesBaseVersion } from '../../domain/versions.js';

function listIds(writes) {
  return writes.map(({ change }) => change.id);
}

/**
 * Stores all changes in `input` for an entry of AUTHORED_TYPES, or none: the error's details
 * name the `staleIds` and `forbiddenIds`. Returns the ids that were corrected, for the audit.
 */
export async function saveAuthoredDocuments(context, type, input) {
  const { staff, saveId, timestamp } = context;
  const changes = type.listChanges(input);
  const storedDocuments = await context.findDocuments(
    type.collection,
    changes.map(({ id }) => id),
  );
  // A direct write leaves no receipt. It is atomic, so one document proves that it all landed.
  if (storedDocuments.some((stored) => containsSave(stored, saveId))) return { correctedIds: [] };

  const writes = changes.map((change, index) => ({ change, stored: storedDocuments[index] }));
  const staleIds = listIds(writes.filter(({ change, stored }) => !matchesBaseVersion(stored, change.base)));
  const forbiddenIds = listIds(writes.filter(({ stored }) => !canEditAuthoredDocument(type, stored, staff)));
  if (staleIds.length > 0) throw new DomainError('stale', STALE_MESSAGE, { staleIds, forbiddenIds });
  if (forbiddenIds.length > 0) {
    throw new DomainError('forbidden', 'Your role cannot change what a colleague entered', {
      staleIds,
      forbiddenIds,
    });
  }

  for (const { change, stored } of writes) {
    context.setDocument(
      type.collection,
      change.id,
      buildAuthoredDocument(type, { change, stored, staff, saveId, timestamp }),
    );
  }
  return { correctedIds: listIds(writes.filter(({ stored }) => isCorrection(type, stored, staff))) };
}
