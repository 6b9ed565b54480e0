import { useRef } from 'react';
import { buildPeriod, getDurationMinutes } from '@batchslate/functions/domain/schedule';
import { TimeField } from '../../components/form/DateTimeField';
import { FieldPair } from '../../components/form/Field';

/** Moving the start keeps the length. `labelPrefix` tells the fields of different days apart. */
export function PeriodFields({ period, onChange, error, labelPrefix = '' }) {
  // A start that passes through late evening cuts the end off at midnight; this restores the length.
  const lastMoveRef = useRef(null);

  function moveStart(startTime) {
    const durationMinutes =
      lastMoveRef.current?.endTime === period.endTime
        ? lastMoveRef.current.durationMinutes
        : getDurationMinutes(period);
    if (durationMinutes <= 0) return onChange({ startTime, endTime: period.endTime });
    const movedPeriod = buildPeriod(startTime, durationMinutes);
    lastMoveRef.current = { endTime: movedPeriod.endTime, durationMinutes };
    onChange(movedPeriod);
  }

  return (
    <FieldPair>
      <TimeField
        label="Starts"
        accessibleLabel={`${labelPrefix}Starts`}
        value={period.startTime}
        onChange={moveStart}
      />
      <TimeField
        label="Ends"
        accessibleLabel={`${labelPrefix}Ends`}
        value={period.endTime}
        error={error}
        onChange={(endTime) => onChange({ startTime: period.startTime, endTime })}
      />
    </FieldPair>
  );
}
