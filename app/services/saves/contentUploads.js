import { DomainError } from '@batchslate/functions/domain/errors';
import { parseInput } from '@batchslate/functions/domain/schemas/common';
import { contentFieldsSchema } from '@batchslate/functions/domain/schemas/content';
import { getBaseVersion } from '@batchslate/functions/domain/versions';
import { useUploadStore } from '../../stores/uploadStore';
import { removeFiles, uploadFile } from '../media';
import { fetchDocuments } from '../reads/serverReads';
import { runCommand } from './runCommand';

/** Returns the input of a save that applies `changedFields` to `item`. */
export function buildContentSave(item, changedFields) {
  return {
    id: item.id,
    base: getBaseVersion(item),
    fields: parseInput(contentFieldsSchema, { ...item, ...changedFields }),
  };
}

/** The item is read again, because it may have been edited during a long upload. */
async function attachFile({ id, topicId }, { file, fileKey, shouldPublish }) {
  const item = (await fetchDocuments('topicContent', { topicId })).find((candidate) => candidate.id === id);
  if (!item) throw new DomainError('not-found', 'This item has been deleted');
  if (item.fileKey === fileKey) return;
  const published = shouldPublish && item.batchIds.length > 0;
  const input = buildContentSave(item, {
    fileKey,
    fileName: file.name,
    sizeBytes: file.sizeBytes,
    published,
  });
  await runCommand('saveContentItem', input, { obsoleteFileKeys: [item.fileKey] });
}

/**
 * Uploads `upload.file` for a saved draft `item`, then attaches it and, with `shouldPublish`,
 * publishes it. On failure the item stays a draft, and the upload store offers a retry.
 */
export async function uploadContentFile(item, upload) {
  const setUpload = (fields) =>
    useUploadStore.setState({ [item.id]: fields && { ...upload, hasFailed: false, ...fields } });
  let { fileKey } = upload;
  try {
    setUpload({ progress: 0 });
    fileKey ??= await uploadFile(upload.file, (progress) => setUpload({ progress }));
    await attachFile(item, { ...upload, fileKey });
    setUpload(null);
  } catch (error) {
    // After a lost connection the stored file is kept, so that a retry need not upload it again.
    const isRejected = error instanceof DomainError;
    if (isRejected) removeFiles([fileKey]);
    setUpload({ hasFailed: true, fileKey: isRejected ? null : fileKey });
  }
}

export function forgetFailedUpload(itemId) {
  if (useUploadStore.getState()[itemId]?.hasFailed) useUploadStore.setState({ [itemId]: null });
}
