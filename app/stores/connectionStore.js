import { create } from 'zustand';

export const useConnectionStore = create(() => ({ areFunctionsReachable: true, isFirestoreReachable: true }));

export function selectIsOnline(state) {
  return state.areFunctionsReachable && state.isFirestoreReachable;
}
