import { create } from 'zustand';

/** Content item id → `{ file, shouldPublish, progress, hasFailed? }`. */
export const useUploadStore = create(() => ({}));
