import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { listFieldChanges } from '@batchslate/functions/domain/fieldChanges';
import { removeFiles } from '../services/media';
import { buildOrigin, getDraftKey, loadFormState } from '../services/saves/formState';
import { discardSaves } from '../services/saves/outbox';
import { listRejectedRecordSaves, submitRecordSave } from '../services/saves/recordSaves';
import { SAVE_TYPES } from '../services/saves/saveTypes';
import { removeDraft, storeDraft } from '../services/storage/drafts';
import { showErrorToast, showSuccessToast } from '../utils/toasts';
import { useAction } from './useAction';
import { useLeaveGuard } from './useLeaveGuard';
import { useOfflineReason } from './useSession';

function buildLabel(noun, values) {
  const name = (values.name ?? values.title ?? values.question ?? '').trim();
  return name ? `${noun}: ${name}` : noun;
}

/**
 * The one way to edit a record: validation, a draft stored as it is typed, the save, its
 * rejection, and recovery from a stale version. Render the result with FormScreen.
 * - defaults: every form value; those of `record` replace them.
 * - noun: names the record to the user, such as "Batch".
 * - fileField: the value that holds a MediaStore key, whose unused file is removed.
 * - wrapSave(fields, save, id): runs around the save; `save` takes overrides of its input.
 * - onSaved({ id, fields, result }): goes back by default.
 */
export function useRecordForm({
  saveName,
  schema,
  record,
  defaults,
  noun,
  successMessage = `${noun} saved`,
  fileField,
  wrapSave,
  onSaved,
}) {
  const navigation = useNavigation();
  const { name: routeName, params } = useRoute();
  const [route] = useState({ name: routeName, params });
  const draftKey = getDraftKey(route);
  const [initialState] = useState(() => loadFormState({ route, record, defaults }));
  const [origin, setOrigin] = useState(initialState.origin);
  const [rejection, setRejection] = useState(initialState.rejection);
  const [hasChanges, setHasChanges] = useState(!dequal(initialState.values, origin.baseValues));
  const methods = useForm({ defaultValues: initialState.values, resolver: zodResolver(schema) });
  const { subscribe, setError, getValues, reset, handleSubmit } = methods;
  const offlineReason = useOfflineReason();
  const action = useAction((message, error) =>
    setRejection({ code: error.code, message, details: error.details }),
  );

  const keepDraft = useCallback(
    (values, draftOrigin) => {
      const isChanged = !dequal(values, draftOrigin.baseValues);
      setHasChanges(isChanged);
      if (!isChanged) return removeDraft(draftKey);
      const draft = { label: buildLabel(noun, values), route, data: { origin: draftOrigin, values } };
      return storeDraft(draftKey, draft).catch((error) => showErrorToast(error.message));
    },
    [draftKey, noun, route],
  );

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => keepDraft(values, origin) }),
    [subscribe, keepDraft, origin],
  );

  useEffect(() => {
    for (const [field, message] of Object.entries(rejection?.details?.fieldErrors ?? {})) {
      setError(field, { message });
    }
  }, [rejection, setError]);

  const listChangedFiles = (values, otherValues) =>
    fileField && values[fileField] !== otherValues[fileField] ? [values[fileField]] : [];

  const liftLeaveGuard = useLeaveGuard(hasChanges, () => {
    removeDraft(draftKey);
    discardSaves(listRejectedRecordSaves(origin.id));
    // After a lost reply the record may already use the new file.
    if (!rejection || rejection.code) removeFiles(listChangedFiles(getValues(), origin.baseValues));
  });

  async function saveFields(fields) {
    const { id, base, baseValues } = origin;
    const values = { ...getValues() };
    const save = (inputOverrides) =>
      submitRecordSave(
        {
          name: saveName,
          input: { id, base, fields, ...inputOverrides },
          label: buildLabel(noun, values),
          route,
          baseValues,
          values,
          obsoleteFileKeys: listChangedFiles(baseValues, inputOverrides?.fields ?? fields),
        },
        () => removeDraft(draftKey),
      );

    setRejection(null);
    const result = await (wrapSave ? wrapSave(fields, save, id) : save());
    if (!result) return;
    showSuccessToast(result.isWaiting ? 'Kept on this phone. It will sync by itself.' : successMessage);
    liftLeaveGuard();
    if (!navigation.isFocused()) return;
    if (onSaved) await onSaved({ id, fields, result });
    else navigation.goBack();
  }

  /** Moves the form to the record's current version, with or without this person's edits on top. */
  function reloadRecord({ shouldKeepEdits }) {
    const nextOrigin = buildOrigin(record, defaults);
    const edits = shouldKeepEdits ? listFieldChanges(origin.baseValues, getValues()) : [];
    const values = {
      ...nextOrigin.baseValues,
      ...Object.fromEntries(edits.map(({ field, to }) => [field, to])),
    };
    reset(values);
    setOrigin(nextOrigin);
    setRejection(null);
    keepDraft(values, nextOrigin);
    if (dequal(values, nextOrigin.baseValues)) discardSaves(listRejectedRecordSaves(origin.id));
  }

  return {
    methods,
    origin,
    record,
    rejection,
    isRestored: Boolean(initialState.isRestored),
    isSubmitting: action.isRunning,
    disabledReason: SAVE_TYPES[saveName]?.isQueued ? null : offlineReason,
    submit: () => action.run(handleSubmit(saveFields)),
    reloadRecord,
  };
}
