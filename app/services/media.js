import { DomainError } from '@batchslate/functions/domain/errors';
import { isFileKey } from '@batchslate/functions/domain/media';
import { reportError } from './crashReports';
import { getServices } from './registry';

export function isMediaStoreConnected() {
  return Boolean(getServices().mediaStore);
}

/** Resolves to the stored file's key. `onProgress` receives a fraction from 0 to 1. */
export async function uploadFile(file, onProgress) {
  try {
    return await getServices().mediaStore.upload(file, onProgress);
  } catch {
    throw new DomainError('upload-failed', 'The upload did not finish');
  }
}

/** Resolves a MediaStore key or an https link to a URL. */
export async function resolveMediaUrl(source) {
  if (!isFileKey(source)) return source;
  if (!isMediaStoreConnected()) throw new DomainError('not-found', 'File storage is not connected');
  const url = await getServices().mediaStore.getUrl(source);
  if (!url) throw new DomainError('not-found', 'This file cannot be found in storage');
  return url;
}

/** Removes the stored files among `sources`, which may also hold links and nulls. */
export function removeFiles(sources) {
  for (const key of sources.filter(isFileKey)) getServices().mediaStore?.remove(key).catch(reportError);
}
