import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { DomainError } from '@batchslate/functions/domain/errors';
import { findUploadError } from '@batchslate/functions/domain/media';
import { decodeTableFile, requireImportSize } from '../../utils/tableReader';
import { readFileBytes, readFileSize } from './localFiles';

const LOGO_PIXELS = 192;

// Each function resolves to null when the person cancels, and throws for an unsuitable file.

async function pickDocument(type) {
  // By default the picker copies the file before its size can be checked.
  const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: false, base64: false });
  if (!assets) return null;
  const [{ uri, name, mimeType, size }] = assets;
  return { uri, name, mimeType, sizeBytes: size ?? (await readFileSize(uri)) };
}

async function pickImage() {
  // "compatible" makes iOS convert HEIC, which other devices cannot all show.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    preferredAssetRepresentationMode: 'compatible',
  });
  if (!assets) return null;
  const [{ uri, fileName, mimeType, fileSize }] = assets;
  return {
    uri,
    name: fileName ?? uri.split('/').at(-1),
    mimeType,
    sizeBytes: fileSize ?? (await readFileSize(uri)),
  };
}

/** Resolves to `{ uri, name, mimeType, sizeBytes }` without reading the file. */
export async function pickUpload(kind) {
  const file = await (kind === 'image' ? pickImage() : pickDocument(kind === 'video' ? 'video/*' : '*/*'));
  const uploadError = file && findUploadError(kind, file);
  if (uploadError) throw new DomainError('invalid', uploadError);
  return file;
}

/** Resolves to `{ name, text }`. Any type can be picked, because Android gives CSV several. */
export async function pickTableFile() {
  const file = await pickDocument('*/*');
  if (!file) return null;
  requireImportSize(file.sizeBytes);
  return { name: file.name, text: decodeTableFile(await readFileBytes(file.uri)) };
}

/** Resolves to a small PNG data URL, which exports can embed without a MediaStore. */
export async function pickLogo() {
  const file = await pickUpload('image');
  if (!file) return null;
  try {
    const { width, height } = await ImageManipulator.manipulate(file.uri).renderAsync();
    const scaledSize = width >= height ? { width: LOGO_PIXELS } : { height: LOGO_PIXELS };
    const scaledImage = await ImageManipulator.manipulate(file.uri).resize(scaledSize).renderAsync();
    const { base64 } = await scaledImage.saveAsync({ format: SaveFormat.PNG, base64: true });
    return `data:image/png;base64,${base64}`;
  } catch {
    throw new DomainError('invalid', 'This picture could not be read. Choose a JPEG or PNG file.');
  }
}
