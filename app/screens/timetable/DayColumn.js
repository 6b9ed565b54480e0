import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  convertMinutesToTime,
  convertTimeToMinutes,
  getDurationMinutes,
} from '@batchslate/functions/domain/schedule';
import { InverseText } from '../../components/AppText';
import { getGradientName, Gradient } from '../../components/Gradient';
import { Touchable } from '../../components/Touchable';
import { COLORS } from '../../constants/colors';
import { RADIUS, SIZE, SPACING } from '../../constants/theme';
import { formatDayName } from '../../utils/formatDates';
import { formatPeriod, formatTime } from '../../utils/formatTimes';

export const HOUR_HEIGHT = SIZE.addButton;

const FULL_NAME_WIDTH = 84;

/** Turns "Chemistry A" into "Chem A". Other scripts wrap instead, since a cut could split a letter. */
function abbreviateName(name) {
  return name.replace(/([a-z]{4})[a-z]{2,}/gi, '$1');
}

function MeetingBlock({ meeting, firstHour, columnWidth }) {
  const navigation = useNavigation();
  const { batchId, batchName, day, hasClash, laneIndex, laneCount } = meeting;
  const frame = {
    top: (convertTimeToMinutes(meeting.startTime) / 60 - firstHour) * HOUR_HEIGHT,
    height: (getDurationMinutes(meeting) / 60) * HOUR_HEIGHT,
    left: `${(laneIndex / laneCount) * 100}%`,
    width: `${100 / laneCount}%`,
  };
  return (
    <Touchable
      label={`${batchName}, ${formatDayName(day)} ${formatPeriod(meeting)}${hasClash ? ', clash' : ''}`}
      onPress={() => navigation.navigate('BatchDetail', { batchId })}
      style={[styles.frame, frame]}
    >
      <Gradient name={getGradientName(batchId)} style={[styles.block, hasClash && styles.clashing]}>
        <InverseText variant="tag" isCentered maxFontSizeMultiplier={1.2}>
          {columnWidth / laneCount < FULL_NAME_WIDTH ? abbreviateName(batchName) : batchName}
        </InverseText>
      </Gradient>
    </Touchable>
  );
}

/** `meetings` come from layOutMeetings. With `onPressSlot`, the free space of each hour is a button. */
export function DayColumn({ day, hours, meetings, width, onPressSlot }) {
  return (
    <View style={{ width }}>
      {hours.map((hour) => {
        const startTime = convertMinutesToTime(hour * 60);
        if (!onPressSlot) return <View key={hour} style={styles.slot} />;
        return (
          <Touchable
            key={hour}
            label={`New batch on ${formatDayName(day)} at ${formatTime(startTime)}`}
            onPress={() => onPressSlot({ day, startTime })}
            style={styles.slot}
          />
        );
      })}
      {meetings.map((meeting) => (
        <MeetingBlock key={meeting.id} meeting={meeting} firstHour={hours[0]} columnWidth={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { height: HOUR_HEIGHT, borderTopWidth: 1, borderLeftWidth: 1, borderColor: COLORS.border },
  frame: { position: 'absolute', padding: 1 },
  block: { flex: 1, overflow: 'hidden', paddingTop: SPACING.xs, borderRadius: RADIUS.small },
  clashing: { borderWidth: 3, borderColor: COLORS.selection },
});
