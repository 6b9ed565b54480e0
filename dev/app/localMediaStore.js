import { randomUUID } from 'expo-crypto';

const UPLOAD_PREFIX = 'local-media/';
// The seed's pictures are served from dev/public.
const DEMO_PREFIX = 'demo/';

/** A MediaStore that keeps uploads on this device only, in `fileStore`. */
export function createLocalMediaStore(fileStore, appOrigin) {
  const getFileName = (key) => key.split('/').at(-1);
  return {
    async upload(file, onProgress) {
      const fileName = `${randomUUID()}.${file.name.split('.').at(-1)}`;
      await fileStore.copyFile(file, fileName, onProgress);
      return UPLOAD_PREFIX + fileName;
    },
    async getUrl(key) {
      return key.startsWith(DEMO_PREFIX) ? `${appOrigin}/${key}` : fileStore.findUrl(getFileName(key));
    },
    async remove(key) {
      await fileStore.removeFile(getFileName(key));
    },
  };
}
