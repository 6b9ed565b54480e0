import { create } from 'zustand';

/** `staff` is the signed-in Staff record; `notice` explains a change of access to the user. */
export const useSessionStore = create(() => ({ isStarting: true, staff: null, notice: null }));

export function getCurrentStaff() {
  return useSessionStore.getState().staff;
}
