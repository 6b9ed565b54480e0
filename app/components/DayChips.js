import { StyleSheet, View } from 'react-native';
import { listWeekdaysFrom } from '@batchslate/functions/domain/schedule';
import { LAYOUT, SPACING } from '../constants/theme';
import { useInstitute } from '../hooks/useLookups';
import { formatDayName, formatShortDayName } from '../utils/formatDates';
import { Chip } from './Chip';

export function DayChips({ selectedDays, role, onPressDay }) {
  const { weekStartsOn } = useInstitute();
  return (
    <View style={[LAYOUT.wrap, styles.row]}>
      {listWeekdaysFrom(weekStartsOn).map((day) => (
        <Chip
          key={day}
          role={role}
          label={formatShortDayName(day)}
          accessibleLabel={formatDayName(day)}
          isSelected={selectedDays.includes(day)}
          onPress={() => onPressDay(day)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The widest gap at which the week fits one line of a 360-point phone.
  row: { columnGap: 3 },
  chip: { flexGrow: 1, maxWidth: '25%', paddingHorizontal: SPACING.xs },
});
