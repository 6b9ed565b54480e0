import { LIMITS, MEGABYTE } from './limits.js';

export const UPLOAD_KINDS = {
  document: {
    maxBytes: LIMITS.documentBytes,
    extensions: ['pdf', 'doc', 'docx', 'xls', 'xlsx', 'ppt', 'pptx', 'odt', 'ods', 'odp'],
    description: 'a PDF or an office file',
  },
  video: {
    maxBytes: LIMITS.videoBytes,
    extensions: ['mp4', 'm4v', 'mov', 'webm', 'mkv', '3gp'],
    description: 'a video, such as an MP4 file',
  },
  image: {
    maxBytes: LIMITS.imageBytes,
    extensions: ['jpg', 'jpeg', 'png', 'webp', 'gif', 'heic', 'heif', 'avif'],
    description: 'a picture, such as a JPEG or PNG file',
  },
};

/** A MediaStore key is a relative path with at least one directory, such as "uploads/a.pdf". */
export function isFileKey(source) {
  return /^[\w-]+\/\S+$/.test(source ?? '');
}

export function formatFileSize(sizeBytes) {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / 1024)} KB`;
  return `${Math.ceil((sizeBytes / MEGABYTE) * 10) / 10} MB`;
}

export function findSizeError(sizeBytes, maxBytes) {
  if (sizeBytes <= maxBytes) return null;
  return `This file is ${formatFileSize(sizeBytes)}. The limit is ${formatFileSize(maxBytes)}.`;
}

/** Checks only the `name` and `sizeBytes` of a file; returns null or the message to show. */
export function findUploadError(kind, { name, sizeBytes }) {
  const { maxBytes, extensions, description } = UPLOAD_KINDS[kind];
  if (!extensions.includes(name.split('.').at(-1).toLowerCase())) return `Choose ${description}`;
  if (sizeBytes === 0) return 'This file is empty';
  return findSizeError(sizeBytes, maxBytes);
}
