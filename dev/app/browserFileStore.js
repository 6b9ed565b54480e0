function ignoreNotFound(error) {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}

/** Keeps files in the browser's origin private file system. */
export function createBrowserFileStore() {
  return {
    async copyFile({ uri, sizeBytes }, fileName, onProgress) {
      const directory = await navigator.storage.getDirectory();
      const handle = await directory.getFileHandle(fileName, { create: true });
      let copiedBytes = 0;
      const progressStream = new TransformStream({
        transform(chunk, controller) {
          copiedBytes += chunk.length;
          onProgress(copiedBytes / sizeBytes);
          controller.enqueue(chunk);
        },
      });
      await (await fetch(uri)).body.pipeThrough(progressStream).pipeTo(await handle.createWritable());
    },
    async findUrl(fileName) {
      const directory = await navigator.storage.getDirectory();
      const handle = await directory.getFileHandle(fileName).catch(ignoreNotFound);
      return handle && URL.createObjectURL(await handle.getFile());
    },
    async removeFile(fileName) {
      const directory = await navigator.storage.getDirectory();
      await directory.removeEntry(fileName).catch(ignoreNotFound);
    },
  };
}
