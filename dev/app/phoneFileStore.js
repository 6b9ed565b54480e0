import { File, Paths } from 'expo-file-system';

/** Keeps files in the app's document directory. */
export function createPhoneFileStore() {
  return {
    async copyFile({ uri }, fileName, onProgress) {
      await new File(uri).copy(new File(Paths.document, fileName));
      onProgress(1);
    },
    async findUrl(fileName) {
      const file = new File(Paths.document, fileName);
      return file.exists ? file.uri : null;
    },
    async removeFile(fileName) {
      const file = new File(Paths.document, fileName);
      if (file.exists) file.delete();
    },
  };
}
