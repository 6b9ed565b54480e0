import { create } from 'zustand';

/** Content item id → `{ file, shouldPublish, progress, hasFailed? }`. */
export const useUploadStore = create(() => ({}));

/** The open form cannot be saved while its picture is uploading. */
export const usePictureUploadStore = create(() => ({ isUploading: false }));
