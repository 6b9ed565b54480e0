import { create } from 'zustand';

export const useOutboxStore = create(() => ({
  // In sending order. A save with a `rejection` waits for its author.
  saves: [],
  // Stored on the server, but not yet delivered by a listener.
  confirmedSaves: [],
  // Sent without an answer so far, so it may still be stored and cannot be discarded.
  inFlightSaveId: null,
  // The save in flight has had no answer for ANSWER_TIMEOUT_MS.
  isAnswerLate: false,
}));
