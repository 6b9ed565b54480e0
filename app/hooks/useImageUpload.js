import { useEffect, useRef, useState } from 'react';
import { pickUpload } from '../services/files/pickFiles';
import { removeFiles, uploadFile } from '../services/media';
import { usePictureUploadStore } from '../stores/uploadStore';
import { useAction } from './useAction';

/** Picks and uploads a picture for a form value. `onChange` receives its key, a link or null. */
export function useImageUpload(onChange) {
  const [upload, setUpload] = useState({});
  const action = useAction((error) => setUpload(({ file }) => ({ file, error })));
  // A file uploaded here and replaced before the form is saved belongs to no record.
  const unsavedKeyRef = useRef(null);

  const isUploading = upload.progress !== undefined;
  useEffect(() => {
    usePictureUploadStore.setState({ isUploading });
    return () => usePictureUploadStore.setState({ isUploading: false });
  }, [isUploading]);

  function changeSource(source, uploadedKey = null) {
    removeFiles([unsavedKeyRef.current]);
    unsavedKeyRef.current = uploadedKey;
    setUpload({});
    onChange(source);
  }

  async function uploadImage(file) {
    if (!file) return;
    setUpload({ file, progress: 0 });
    const key = await uploadFile(file, (progress) => setUpload({ file, progress }));
    changeSource(key, key);
  }

  function pickImage() {
    setUpload({});
    return action.run(async () => uploadImage(await pickUpload('image')));
  }

  return {
    ...upload,
    pickImage,
    retry: () => action.run(() => uploadImage(upload.file)),
    clearImage: () => changeSource(null),
  };
}
