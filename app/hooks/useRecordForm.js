import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { listFieldChanges, mergeEdits } from '@batchslate/functions/domain/fieldChanges';
import { removeFiles } from '../services/media';
import { buildOrigin, getDraftKey, loadFormState } from '../services/saves/formState';
import { discardSaves } from '../services/saves/outbox';
import { listRejectedRecordSaves, submitRecordSave } from '../services/saves/recordSaves';
import { SAVE_TYPES } from '../services/saves/saveTypes';
import { getDraft, removeDraft, storeDraft } from '../services/storage/drafts';
import { showErrorToast, showSuccessToast } from '../utils/toasts';
import { useAction } from './useAction';
import { useLeaveGuard } from './useLeaveGuard';
import { useOfflineReason } from './useSession';

function buildLabel(noun, values) {
  const name = (values.name ?? values.title ?? values.question ?? '').trim();
  return name ? `${noun}: ${name}` : noun;
}

function hasEdits(origin, values) {
  return listFieldChanges(origin.baseValues, values).length > 0;
}

/**
 * The one way to edit a record: validation, a draft stored as it is typed, the save, its
 * rejection, and recovery from a stale version. Render the result with FormScreen.
 * - defaults: every form value; those of `record` replace them.
 * - noun: names the record to the user, such as "Batch".
 * - fileField: the value that holds a MediaStore key, whose unused file is removed.
 * - linkedFields: values that make sense only together, so a merge takes them all from one person.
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
  linkedFields = [],
  wrapSave,
  onSaved,
}) {
  const navigation = useNavigation();
  const { name: routeName, params } = useRoute();
  const [route] = useState({ name: routeName, params });
  const draftKey = getDraftKey(route);
  const [initialState] = useState(() => loadFormState({ route, record, defaults }));
  const ownDraftRef = useRef(getDraft(draftKey));
  const [origin, setOrigin] = useState(initialState.origin);
  const [rejection, setRejection] = useState(initialState.rejection);
  const [hasChanges, setHasChanges] = useState(hasEdits(origin, initialState.values));
  // From the hand-off of a save until its answer, the form takes no input and has nothing to discard.
  const [isSending, setIsSending] = useState(false);
  const methods = useForm({ defaultValues: initialState.values, resolver: zodResolver(schema) });
  const { subscribe, setError, getValues, reset, handleSubmit } = methods;
  const offlineReason = useOfflineReason();
  const action = useAction((message, error) => {
    setRejection({ code: error.code, message, details: error.details });
    if (!navigation.isFocused()) showErrorToast(`${noun} not saved. ${message}`);
  });

  const keepDraft = useCallback(
    (values, draftOrigin) => {
      const isChanged = hasEdits(draftOrigin, values);
      setHasChanges(isChanged);
      if (!isChanged) return removeDraft(draftKey);
      const draft = { label: buildLabel(noun, values), route, data: { origin: draftOrigin, values } };
      ownDraftRef.current = draft;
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

  const liftLeaveGuard = useLeaveGuard(hasChanges && !isSending, () => {
    removeDraft(draftKey);
    discardSaves(listRejectedRecordSaves(origin.id));
    // After a lost reply the record may already use the new file.
    if (!rejection || rejection.code) removeFiles(listChangedFiles(getValues(), origin.baseValues));
  });

  /** By the time of a slow reply, the draft may be that of a form opened since. */
  async function removeOwnDraft() {
    if (getDraft(draftKey) === ownDraftRef.current) await removeDraft(draftKey);
  }

  async function saveFields(fields) {
    const { id, base, baseValues } = origin;
    const values = { ...getValues() };
    function save(inputOverrides) {
      Keyboard.dismiss();
      setIsSending(true);
      return submitRecordSave(
        {
          name: saveName,
          input: { id, base, fields, ...inputOverrides },
          label: buildLabel(noun, values),
          route,
          baseValues,
          values,
          obsoleteFileKeys: listChangedFiles(baseValues, inputOverrides?.fields ?? fields),
        },
        removeOwnDraft,
      ).finally(() => setIsSending(false));
    }

    setRejection(null);
    const result = await (wrapSave ? wrapSave(fields, save, id) : save());
    if (!result) return;
    removeOwnDraft();
    showSuccessToast(result.isWaiting ? 'Kept on this phone. It will sync by itself.' : successMessage);
    liftLeaveGuard();
    if (!navigation.isFocused()) return;
    if (onSaved) await onSaved({ id, fields, result });
    else navigation.goBack();
  }

  /** Moves the form to the record's current version, with or without this person's edits on top. */
  function reloadRecord({ shouldKeepEdits }) {
    const nextOrigin = buildOrigin(record, defaults);
    const latest = nextOrigin.baseValues;
    const values = shouldKeepEdits
      ? mergeEdits({ base: origin.baseValues, edited: getValues(), latest }, linkedFields)
      : latest;
    reset(values);
    setOrigin(nextOrigin);
    setRejection(null);
    keepDraft(values, nextOrigin);
    if (!hasEdits(nextOrigin, values)) discardSaves(listRejectedRecordSaves(origin.id));
  }

  return {
    methods,
    origin,
    record,
    rejection,
    isRestored: Boolean(initialState.isRestored),
    isSubmitting: action.isRunning,
    isSending,
    disabledReason: SAVE_TYPES[saveName]?.isQueued ? null : offlineReason,
    submit: () => action.run(handleSubmit(saveFields)),
    reloadRecord,
  };
}
