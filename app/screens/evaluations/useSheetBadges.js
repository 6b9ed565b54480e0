import { useShallow } from 'zustand/react/shallow';
import { formatCount } from '@batchslate/functions/domain/text';
import { REJECTED_BADGE, WAITING_BADGE } from '../../components/Badge';
import { countSavedRows } from '../../services/saves/saveTypes';
import { useDraftStore } from '../../stores/draftStore';
import { useOutboxStore } from '../../stores/outboxStore';
import { getSheetDraftKey } from './sheetKeys';
import { listSheetSaves } from './useSheetStore';

/** The progress bar counts what the server has, so the badge says what it leaves out. */
function describeQueuedSaves(sheet, saves) {
  if (saves.some((save) => save.rejection)) return REJECTED_BADGE;
  if (saves.length === 0) return sheet.isWaiting && WAITING_BADGE;
  return { ...WAITING_BADGE, label: `${formatCount(countSavedRows(saves), 'row')} waiting to sync` };
}

export function useSheetBadges(sheet) {
  const hasDraft = useDraftStore(({ draftsByKey }) => getSheetDraftKey(sheet) in draftsByKey);
  const queuedSaves = useOutboxStore(useShallow(({ saves }) => listSheetSaves(saves, sheet)));
  return [
    hasDraft && { label: 'Draft on this phone', tone: 'warning' },
    describeQueuedSaves(sheet, queuedSaves),
  ];
}
