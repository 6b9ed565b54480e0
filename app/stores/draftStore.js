import { create } from 'zustand';

/** A draft is `{ label, route, data }`: input that its author has not submitted yet. */
export const useDraftStore = create(() => ({ draftsByKey: {} }));
