import { hasPermission } from '@batchslate/functions/domain/permissions';
import { selectIsOnline, useConnectionStore } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';

export function useCurrentStaff() {
  return useSessionStore((state) => state.staff);
}

export function usePermission(permission) {
  return hasPermission(useCurrentStaff(), permission);
}

export function useIsOnline() {
  return useConnectionStore(selectIsOnline);
}

/** Returns why an action that needs the server is disabled, or null. */
export function useOfflineReason() {
  return useIsOnline() ? null : 'Needs a connection';
}
