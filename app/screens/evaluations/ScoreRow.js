import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getEditorId } from '@batchslate/functions/domain/authoredDocuments';
import { isEntered } from '@batchslate/functions/domain/results';
import { AppText, MutedText } from '../../components/AppText';
import { NumberBadge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { COLORS } from '../../constants/colors';
import { LAYOUT, RADIUS, SPACING } from '../../constants/theme';
import { formatShortDate } from '../../utils/formatDates';
import { formatResult } from '../../utils/formatMarks';
import { formatStaffName, joinDetails } from '../../utils/formatText';
import { ScoreCell } from './ScoreCell';
import { parseEntry, rebaseEntry } from './sheetEntries';

function ConflictChoice({ store, studentId, staffById }) {
  const { entry, evaluation, values, isLocked } = useStore(store, (state) =>
    store.selectRow(state, studentId),
  );
  const ownValues = isLocked ? values : parseEntry(rebaseEntry(entry, evaluation), store.getState().sheet);
  const ownText = ownValues.error
    ? joinDetails(entry.score, entry.creative, entry.mcq)
    : formatResult(ownValues);
  const resolveConflict = (shouldKeepMine) => store.resolveConflicts([studentId], { shouldKeepMine });
  return (
    <View style={LAYOUT.wrap}>
      <Chip
        label={`Keep ${formatStaffName(staffById, getEditorId(evaluation))}’s: ${formatResult(evaluation)}`}
        onPress={() => resolveConflict(false)}
      />
      {isLocked ? (
        <MutedText>{`You typed ${ownText}. Only a teacher can change it now.`}</MutedText>
      ) : (
        <Chip label={`Use mine: ${ownText}`} onPress={() => resolveConflict(true)} />
      )}
    </View>
  );
}

function describeEditor(evaluation, isLocked, staffById) {
  const name = formatStaffName(staffById, getEditorId(evaluation));
  if (isEntered(evaluation)) return `${evaluation.correctedBy ? 'Corrected' : 'Entered'} by ${name}`;
  return joinDetails(`Left empty by ${name}`, isLocked && 'Only a teacher can enter it');
}

function describeMembership({ leftOn, joinedOn, gaps, isExpected }) {
  if (leftOn) return 'Left the batch';
  if (isExpected) return null;
  return gaps ? 'Not in the batch on this date' : `Joined on ${formatShortDate(joinedOn)}`;
}

function describeRow({ evaluation, values, isChanged, isLocked }, { member, hasParts, staffById, staffId }) {
  const isColleagues =
    evaluation && !isChanged && !evaluation.pendingSaveId && getEditorId(evaluation) !== staffId;
  return joinDetails(
    hasParts && values.status === 'scored' && `Total ${values.score}`,
    hasParts && values.status === 'absent' && 'Absent',
    values.remark,
    isColleagues && describeEditor(evaluation, isLocked, staffById),
    describeMembership(member),
  );
}

/** Subscribes only to what it shows, so that a keystroke or a save renders no row. */
export const ScoreRow = memo(function StudentScoreRow({
  store,
  focus,
  member,
  columns,
  staffById,
  onOpenRemark,
}) {
  function selectAppearance(state) {
    const row = store.selectRow(state, member.id);
    const { error, isIncomplete } = row.values;
    const isActiveRow = state.activeCell?.studentId === member.id;
    return {
      detail:
        error ??
        describeRow(row, { member, hasParts: columns.length > 1, staffById, staffId: state.staff.id }),
      isActive: isActiveRow,
      isInvalid: Boolean(error) && !(isIncomplete && isActiveRow),
      hasRemark: row.entry.remark !== '',
      hasConflict: row.hasConflict,
    };
  }
  const { detail, isActive, isInvalid, hasRemark, hasConflict } = useStore(
    store,
    useShallow(selectAppearance),
  );

  return (
    <View style={[styles.row, isActive && styles.active, hasConflict && styles.conflicting]}>
      <View style={styles.line}>
        <NumberBadge value={member.roll} />
        <View style={styles.name}>
          <AppText variant="strong">{member.name}</AppText>
          {detail !== '' && (
            <AppText
              role={isInvalid ? 'alert' : undefined}
              variant="detail"
              color={isInvalid ? COLORS.error : COLORS.textMuted}
            >
              {detail}
            </AppText>
          )}
        </View>
        <View style={styles.controls}>
          <IconButton
            icon={hasRemark ? 'chatbubble-ellipses' : 'chatbubble-outline'}
            label={`Remark and history for ${member.name}`}
            onPress={() => onOpenRemark(member)}
          />
          {columns.map((column) => (
            // The key stops the list from recycling a focused input into another student's row.
            <ScoreCell
              key={`${member.id}/${column}`}
              store={store}
              focus={focus}
              studentId={member.id}
              column={column}
              studentName={member.name}
            />
          ))}
        </View>
      </View>
      {hasConflict && <ConflictChoice store={store} studentId={member.id} staffById={staffById} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    gap: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  active: { borderColor: COLORS.primary },
  conflicting: { borderColor: COLORS.selection, backgroundColor: COLORS.warningSoft },
  controls: { flexDirection: 'row', gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  name: { flexGrow: 1, flexBasis: '32%', paddingLeft: SPACING.xs },
});
