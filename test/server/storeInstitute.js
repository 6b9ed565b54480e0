import { buildInstitute } from '../factories.js';
import { backend } from '../support/backend.js';

/** Stores `buildInstitute(options)`. What `addDocuments(institute)` returns is merged into the result. */
export async function storeInstitute(options, addDocuments) {
  const institute = buildInstitute(options);
  const addedDocuments = addDocuments?.(institute);
  await backend.storeDataset(institute.dataset);
  return { ...institute, ...addedDocuments };
}
