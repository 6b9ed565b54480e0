import { StyleSheet, View } from 'react-native';
import { groupBy, removeDuplicates } from '@batchslate/functions/domain/collections';
import { findClashes, listDaysSharingTime, suggestFreePeriods } from '@batchslate/functions/domain/schedule';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { COLORS } from '../../constants/colors';
import { LAYOUT } from '../../constants/theme';
import { useDocuments } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { formatDayName } from '../../utils/formatDates';
import { formatDays } from '../../utils/formatSchedule';
import { formatStaffName } from '../../utils/formatText';
import { formatPeriod } from '../../utils/formatTimes';

function buildTitle(clashes, staffById) {
  const names = removeDuplicates(
    clashes.flatMap(({ kind, room, instructorIds }) =>
      kind === 'room' ? room : instructorIds.map((id) => formatStaffName(staffById, id)),
    ),
  );
  const dayNames = removeDuplicates(clashes.map(({ day }) => formatDayName(day)));
  return `${names.join(' and ')} ${names.length === 1 ? 'is' : 'are'} busy on ${dayNames.join(', ')}`;
}

function listBookings(clashes) {
  return [...groupBy(clashes, (clash) => `${clash.batchId}/${formatPeriod(clash)}`).values()].map((group) => {
    const days = removeDuplicates(group.map(({ day }) => day));
    return `${group[0].batchName} meets ${formatDays(days)}, ${formatPeriod(group[0])}.`;
  });
}

function describeSuggestions(periods, days) {
  if (periods.length === 0) return 'No time of this length is free. Try another day, instructor or room.';
  if (days.length === 1) return `Free on ${formatDayName(days[0])}:`;
  return days.length === 2 ? 'Free on both days:' : 'Free on all these days:';
}

/** Shows one notice for each set of days that share a time. `onChange` receives changed batch fields. */
export function ClashNotices({ batch, onChange }) {
  const { documents: batches } = useDocuments('batches');
  const staffById = useDocumentsById('staff');
  const groups = groupBy(findClashes(batch, batches), (clash) =>
    listDaysSharingTime(batch, clash.day).join(),
  );

  function takePeriod(day, period) {
    const override = batch.dayOverrides[day];
    onChange(
      override?.startTime
        ? { dayOverrides: { ...batch.dayOverrides, [day]: { ...override, ...period } } }
        : period,
    );
  }

  return [...groups].map(([key, clashes]) => {
    const [{ day }] = clashes;
    const periods = suggestFreePeriods(batch, batches, day);
    const lines = [...listBookings(clashes), describeSuggestions(periods, listDaysSharingTime(batch, day))];
    return (
      <Notice key={key} title={buildTitle(clashes, staffById)} lines={lines}>
        <View style={LAYOUT.wrap}>
          {periods.map((period) => (
            <Chip
              key={period.startTime}
              label={formatPeriod(period)}
              onPress={() => takePeriod(day, period)}
              style={styles.suggestion}
            />
          ))}
        </View>
      </Notice>
    );
  });
}

const styles = StyleSheet.create({ suggestion: { backgroundColor: COLORS.surface } });
