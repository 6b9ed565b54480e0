import { listSaveChanges } from './saveTypes';

const REFERENCE_FIELDS = ['courseId', 'batchId', 'examSetId', 'itemIds'];

function listRequiredIds(save) {
  return listSaveChanges(save).flatMap(({ id, fields }) => [
    id,
    ...REFERENCE_FIELDS.flatMap((field) => fields[field] ?? []),
  ]);
}

/**
 * Returns the `saves` that can be sent, in order. A rejected save holds up only later saves
 * that write one of its documents, or that refer to a document that it creates.
 */
export function listSendableSaves(saves) {
  const heldIds = new Set();
  const uncreatedIds = new Set();
  return saves.filter((save) => {
    if (!save.rejection && heldIds.size === 0) return true;
    const changes = listSaveChanges(save);
    const isHeld =
      save.rejection ||
      changes.some(({ id }) => heldIds.has(id)) ||
      listRequiredIds(save).some((id) => uncreatedIds.has(id));
    if (!isHeld) return true;
    for (const { id, base } of changes) {
      heldIds.add(id);
      if (!base) uncreatedIds.add(id);
    }
    return false;
  });
}
