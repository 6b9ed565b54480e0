import { View } from 'react-native';
import { useStore } from 'zustand';
import { buildHistoryEntry } from '@batchslate/functions/domain/authoredDocuments';
import { LIMITS } from '@batchslate/functions/domain/limits';
import { AppText, MutedText } from '../../components/AppText';
import { WAITING_BADGE } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/TextField';
import { LAYOUT } from '../../constants/theme';
import { useStoredDocuments } from '../../hooks/useDocuments';
import { useDocumentsById, useInstitute } from '../../hooks/useLookups';
import { formatResult } from '../../utils/formatMarks';
import { formatStaffName, joinDetails } from '../../utils/formatText';
import { formatTimestamp } from '../../utils/formatTimes';
import { useRecentRemarks } from './useRecentRemarks';
import { getSheetQuery } from './sheetKeys';

function HistoryEntry({ values, detail }) {
  return (
    <View>
      <AppText>{formatResult(values)}</AppText>
      <MutedText variant="caption">{detail}</MutedText>
    </View>
  );
}

function StoredHistory({ evaluation }) {
  const staffById = useDocumentsById('staff');
  const { timeZone } = useInstitute();
  return [...evaluation.history, buildHistoryEntry(evaluation)]
    .reverse()
    .map((version) => (
      <HistoryEntry
        key={version.saveId}
        values={version}
        detail={joinDetails(formatStaffName(staffById, version.by), formatTimestamp(version.at, timeZone))}
      />
    ));
}

export function RemarkDialog({ store, sheet, member, onClose }) {
  const storedEvaluations = useStoredDocuments(...getSheetQuery(sheet)).documents;
  const storedEvaluation = storedEvaluations.find(({ studentId }) => studentId === member.id);
  const { entry, evaluation, isLocked } = useStore(store, (state) => store.selectRow(state, member.id));
  const [recentRemarks, addRecentRemark] = useRecentRemarks(storedEvaluations.map(({ remark }) => remark));
  const changeRemark = (remark) => store.editRows([[member.id, { remark }]], `${member.id}/remark`);

  function closeDialog() {
    if (!isLocked) addRecentRemark(store.getRow(member.id).entry.remark.trim());
    onClose();
  }

  function chooseRemark(remark) {
    changeRemark(remark);
    closeDialog();
  }

  return (
    <Dialog title={member.name} closeLabel="Done" onClose={closeDialog}>
      {!isLocked && (
        <>
          <TextField
            label="Remark"
            multiline
            countLimit={LIMITS.remarkLength}
            value={entry.remark}
            onChange={changeRemark}
          />
          <View style={LAYOUT.wrap}>
            {recentRemarks.map((remark) => (
              <Chip key={remark} label={remark} onPress={() => chooseRemark(remark)} />
            ))}
          </View>
        </>
      )}
      <AppText variant="label">History</AppText>
      {!evaluation && <MutedText>Nothing has been saved for this student yet.</MutedText>}
      {evaluation?.isWaiting && <HistoryEntry values={evaluation} detail={WAITING_BADGE.label} />}
      {storedEvaluation && <StoredHistory evaluation={storedEvaluation} />}
    </Dialog>
  );
}
