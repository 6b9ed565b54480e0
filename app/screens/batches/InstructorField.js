import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { removeDuplicates, sortByText, toggleItem } from '@batchslate/functions/domain/collections';
import {
  findOverlap,
  groupMeetingsByInstructor,
  listOtherMeetings,
} from '@batchslate/functions/domain/schedule';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { OptionPicker } from '../../components/OptionPicker';
import { LAYOUT } from '../../constants/theme';
import { useDocuments } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { formatWeeklyLoad } from '../../utils/formatSchedule';
import { formatStaffName, joinDetails } from '../../utils/formatText';

function InstructorPicker({ batchId, meetings, ...pickerProps }) {
  const { documents: batches } = useDocuments('batches');
  const { documents: allStaff } = useDocuments('staff');
  const meetingsByInstructor = useMemo(
    () => groupMeetingsByInstructor(listOtherMeetings({ id: batchId }, batches)),
    [batchId, batches],
  );

  const options = sortByText(
    allStaff.filter((staff) => staff.active),
    'name',
  ).map((staff) => {
    const taughtMeetings = meetingsByInstructor.get(staff.id) ?? [];
    const busyMeetings = taughtMeetings.filter((taught) =>
      meetings.some((meeting) => findOverlap(meeting, taught)),
    );
    const busyBatchNames = removeDuplicates(busyMeetings.map(({ batchName }) => batchName)).join(', ');
    const availability = busyBatchNames
      ? { label: 'Busy', tone: 'warning' }
      : { label: 'Free', tone: 'success' };
    return {
      value: staff.id,
      label: staff.name,
      detail: joinDetails(
        busyBatchNames && `Teaches ${busyBatchNames} then`,
        formatWeeklyLoad(taughtMeetings),
      ),
      badge: meetings.length > 0 && availability,
    };
  });
  return <OptionPicker title="Instructors" isSearchable options={options} {...pickerProps} />;
}

/** `meetings` are the times at which the chosen instructors would teach. */
export function InstructorField({ batchId, meetings, value, onChange, error, labelPrefix = '' }) {
  const staffById = useDocumentsById('staff');
  const [isOpen, setIsOpen] = useState(false);
  const toggleInstructor = (staffId) => onChange(toggleItem(value, staffId));
  return (
    <Field label="Instructors" error={error}>
      <View style={LAYOUT.wrap}>
        {value.map((staffId) => {
          const label =
            formatStaffName(staffById, staffId) +
            (staffById.get(staffId)?.active === false ? ' (deactivated)' : '');
          return (
            <Chip
              key={staffId}
              label={label}
              accessibleLabel={`${labelPrefix}Remove ${label}`}
              icon="close"
              onPress={() => toggleInstructor(staffId)}
            />
          );
        })}
        <Chip
          label="Add instructor"
          accessibleLabel={`${labelPrefix}Add instructor`}
          icon="add-circle"
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen && (
        <InstructorPicker
          batchId={batchId}
          meetings={meetings}
          selectedValues={value}
          onPressOption={toggleInstructor}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
