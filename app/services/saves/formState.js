import { randomUUID } from 'expo-crypto';
import { pickFields } from '@batchslate/functions/domain/fieldChanges';
import { getBaseVersion } from '@batchslate/functions/domain/versions';
import { getDraft } from '../storage/drafts';
import { listRejectedRecordSaves } from './recordSaves';

/** One draft exists per screen and parameters, however the screen was reached. */
export function getDraftKey({ name, params = {} }) {
  const definedParams = Object.entries(params).filter(([, value]) => value !== undefined && value !== null);
  return [name, ...definedParams.map(([key, value]) => `${key}=${value}`).sort()].join('&');
}

/** An origin is `{ id, base, baseValues }`: the version of the record that a form started from. */
export function buildOrigin(record, defaults, newId = randomUUID()) {
  return {
    id: record?.id ?? newId,
    base: getBaseVersion(record),
    baseValues: { ...defaults, ...pickFields(record ?? {}, Object.keys(defaults)) },
  };
}

/**
 * Returns what a form opens with: its draft, else its rejected save, else the record itself.
 * The route's `newId` param names a record that does not exist yet.
 */
export function loadFormState({ route, record, defaults }) {
  const draft = getDraft(getDraftKey(route))?.data;
  const rejectedSaves = listRejectedRecordSaves(draft?.origin.id ?? record?.id ?? route.params?.newId);
  const rejection = rejectedSaves[0]?.rejection ?? null;
  if (draft) {
    return { origin: draft.origin, values: { ...defaults, ...draft.values }, rejection, isRestored: true };
  }

  if (rejection) {
    const [{ input, baseValues }] = rejectedSaves;
    return {
      origin: { id: input.id, base: input.base, baseValues },
      values: rejectedSaves.at(-1).values,
      rejection,
    };
  }
  const origin = buildOrigin(record, defaults, route.params?.newId);
  return { origin, values: origin.baseValues, rejection };
}
