import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { formatDate } from '../../utils/formatDates';
import { formatTime, USES_24_HOUR_CLOCK } from '../../utils/formatTimes';
import { Dialog } from '../Dialog';
import { PickerBox } from './Field';

// The pickers work on local Dates. Noon, and a fixed day, keep daylight saving out of the value.
const MODES = {
  date: {
    icon: 'calendar-outline',
    pattern: 'yyyy-MM-dd',
    formatValue: formatDate,
    parseValue: (date) => parseISO(`${date}T12:00`),
  },
  time: {
    icon: 'time-outline',
    pattern: 'HH:mm',
    formatValue: formatTime,
    parseValue: (time) => parseISO(`2021-01-15T${time}`),
  },
};

export function DateTimeInput({ mode, label, value, onChange, error }) {
  const { icon, pattern, formatValue, parseValue } = MODES[mode];
  const [wheelDate, setWheelDate] = useState(null);

  function commitDate(date) {
    setWheelDate(null);
    onChange(format(date, pattern));
  }

  function openPicker() {
    if (Platform.OS !== 'android') return setWheelDate(parseValue(value));
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value),
      is24Hour: USES_24_HOUR_CLOCK,
      onValueChange: (event, date) => commitDate(date),
    });
  }

  return (
    <>
      <PickerBox label={label} text={formatValue(value)} icon={icon} error={error} onPress={openPicker} />
      {wheelDate && (
        <Dialog
          title={label}
          action={{ label: 'Done', onPress: () => commitDate(wheelDate) }}
          onClose={() => setWheelDate(null)}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            value={wheelDate}
            onValueChange={(event, date) => setWheelDate(date)}
          />
        </Dialog>
      )}
    </>
  );
}
