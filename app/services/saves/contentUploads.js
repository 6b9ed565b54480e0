import { DomainError } from '@batchslate/functions/domain/errors';
import { parseInput } from '@batchslate/functions/domain/schemas/common';
import { contentFieldsSchema } from '@batchslate/functions/domain/schemas/content';
import { getBaseVersion } from '@batchslate/functions/domain/versions';
import { useUploadStore } from '../../stores/uploadStore';
import { removeFiles, uploadFile } from '../media';
import { fetchDocuments } from '../reads/serverReads';
import { removeDraft, storeDraft } from '../storage/drafts';
import { runCommand } from './runCommand';

/** Returns the input of a save that applies `changedFields` to `item`. */
export function buildContentSave(item, changedFields) {
  return {
    id: item.id,
    base: getBaseVersion(item),
    fields: parseInput(contentFieldsSchema, { ...item, ...changedFields }),
  };
}

/** The draft under this key records an unfinished upload, so that its retry is offered after a restart. */
export function getUploadDraftKey(itemId) {
  return `Upload&${itemId}`;
}

function storeUploadDraft({ id, topicId }, { file, shouldPublish }) {
  return storeDraft(getUploadDraftKey(id), {
    label: `Upload: ${file.name}`,
    route: { name: 'ContentDetail', params: { topicId, itemId: id } },
    data: { shouldPublish },
  });
}

/** The item is read again, because it may have been edited during a long upload. */
async function attachFile({ id, topicId }, { file, fileKey, shouldPublish }) {
  const item = (await fetchDocuments('topicContent', { topicId })).find((candidate) => candidate.id === id);
  if (!item) throw new DomainError('not-found', 'This item has been deleted');
  if (item.fileKey === fileKey) return;
  const published = (shouldPublish || item.published) && item.batchIds.length > 0;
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
    // A full phone must not stop the upload itself.
    storeUploadDraft(item, upload).catch(() => {});
    fileKey ??= await uploadFile(upload.file, (progress) => setUpload({ progress }));
    await attachFile(item, { ...upload, fileKey });
    removeDraft(getUploadDraftKey(item.id));
    setUpload(null);
  } catch (error) {
    // After a lost connection the stored file is kept, so that a retry need not upload it again.
    const isRejected = error instanceof DomainError;
    if (isRejected) removeFiles([fileKey]);
    setUpload({ hasFailed: true, fileKey: isRejected ? null : fileKey });
  }
}

export function forgetFailedUpload(itemId) {
  const upload = useUploadStore.getState()[itemId];
  if (upload && !upload.hasFailed) return;
  useUploadStore.setState({ [itemId]: null });
  removeDraft(getUploadDraftKey(itemId));
}
