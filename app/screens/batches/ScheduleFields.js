import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { toggleItem } from '@batchslate/functions/domain/collections';
import { listMeetings } from '@batchslate/functions/domain/schedule';
import { DayChips } from '../../components/DayChips';
import { Field } from '../../components/form/Field';
import { SwitchField } from '../../components/form/SwitchField';
import { useSetFormValues } from '../../hooks/useSetFormValues';
import { requestConfirmation } from '../../stores/confirmationStore';
import { ClashNotices } from './ClashNotices';
import { DayOverrideFields } from './DayOverrideFields';
import { InstructorField } from './InstructorField';
import { PeriodFields } from './PeriodFields';

const RESET_CONFIRMATION = {
  title: 'Use the same times every day?',
  message: 'Each day’s own times, instructors and room will be cleared.',
  confirmLabel: 'Clear them',
};

export function ScheduleFields({ batchId }) {
  const batch = { id: batchId, ...useWatch() };
  const { errors } = useFormState();
  const setValues = useSetFormValues();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasOverrides = Object.keys(batch.dayOverrides).length > 0;
  const showsOverrides = isExpanded || hasOverrides;

  async function toggleOverrides(isEnabled) {
    if (hasOverrides && !(await requestConfirmation(RESET_CONFIRMATION))) return;
    setValues({ dayOverrides: {} });
    setIsExpanded(isEnabled);
  }

  return (
    <>
      <Field label="Days" error={errors.days?.message}>
        <DayChips
          selectedDays={batch.days}
          onPressDay={(day) => setValues({ days: toggleItem(batch.days, day).sort() })}
        />
      </Field>
      <PeriodFields period={batch} error={errors.endTime?.message} onChange={setValues} />
      <InstructorField
        batchId={batch.id}
        meetings={listMeetings(batch).filter(({ day }) => !batch.dayOverrides[day]?.instructorIds)}
        value={batch.instructorIds}
        error={errors.instructorIds?.message}
        onChange={(instructorIds) => setValues({ instructorIds })}
      />
      <SwitchField label="Different times on some days" value={showsOverrides} onChange={toggleOverrides} />
      {showsOverrides && (
        <DayOverrideFields
          batch={batch}
          errors={errors.dayOverrides}
          onChange={(dayOverrides) => setValues({ dayOverrides })}
        />
      )}
      <ClashNotices batch={batch} onChange={setValues} />
    </>
  );
}
