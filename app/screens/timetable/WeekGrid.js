import { useMemo, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import {
  convertMinutesToTime,
  convertTimeToMinutes,
  listWeekdaysFrom,
} from '@batchslate/functions/domain/schedule';
import { MutedText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { StateMessage } from '../../components/StateMessage';
import { COLORS } from '../../constants/colors';
import { LAYOUT, SIZE, SPACING } from '../../constants/theme';
import { useInstitute, useInstituteClock } from '../../hooks/useLookups';
import { usePinnedColumn } from '../../hooks/usePinnedColumn';
import { formatShortDayName } from '../../utils/formatDates';
import { formatHour } from '../../utils/formatTimes';
import { DayColumn, HOUR_HEIGHT } from './DayColumn';
import { layOutMeetings } from './layOutMeetings';

const LANE_WIDTH = SIZE.touchTarget;
const MAX_LANE_COUNT = 16;
const DEFAULT_HOUR_RANGE = [9, 18];

/** Returns the hours from one before the first meeting to one after the last. */
function listHours(meetings) {
  const boundaries = meetings
    .flatMap(({ startTime, endTime }) => [startTime, endTime])
    .map((time) => convertTimeToMinutes(time) / 60);
  const range = boundaries.length > 0 ? boundaries : DEFAULT_HOUR_RANGE;
  const firstHour = Math.max(0, Math.floor(Math.min(...range)) - 1);
  const endHour = Math.min(24, Math.max(Math.ceil(Math.max(...range)) + 1, firstHour + 8));
  return Array.from({ length: endHour - firstHour }, (_, index) => firstHour + index);
}

/** A day widens with its overlaps, so every name stays readable; the grid then scrolls sideways. */
export function WeekGrid({ meetings, onPressSlot }) {
  const { weekStartsOn } = useInstitute();
  const today = useInstituteClock().day;
  const { scrollProps, pinnedStyle } = usePinnedColumn();
  const [viewportWidth, setViewportWidth] = useState(0);
  const columns = useMemo(
    () =>
      listWeekdaysFrom(weekStartsOn).map((day) => {
        const dayMeetings = layOutMeetings(meetings.filter((meeting) => meeting.day === day));
        return {
          day,
          meetings: dayMeetings,
          laneCount: Math.max(0, ...dayMeetings.map(({ laneCount }) => laneCount)),
        };
      }),
    [meetings, weekStartsOn],
  );
  if (columns.some(({ laneCount }) => laneCount > MAX_LANE_COUNT)) {
    return (
      <StateMessage
        icon="options-outline"
        message={`More than ${MAX_LANE_COUNT} classes run at once. Filter by instructor or room to see the week.`}
      />
    );
  }

  const hours = listHours(meetings);
  const getWidth = ({ laneCount }) =>
    Math.max(Math.max(1, laneCount) * LANE_WIDTH, (viewportWidth - SIZE.field) / columns.length);
  const gridWidth = columns.reduce((total, column) => total + getWidth(column), SIZE.field);
  const isOverflowing = viewportWidth > 0 && gridWidth > viewportWidth + 1;
  return (
    <Panel style={styles.panel} onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}>
      <Animated.ScrollView {...scrollProps}>
        <View>
          <View style={styles.row}>
            <Animated.View style={[styles.axis, pinnedStyle]} />
            {columns.map((column) => (
              <View key={column.day} style={[LAYOUT.center, styles.dayLabel, { width: getWidth(column) }]}>
                <Badge
                  label={formatShortDayName(column.day)}
                  tone={column.day === today ? 'selected' : 'neutral'}
                />
              </View>
            ))}
          </View>
          <ScrollView nestedScrollEnabled contentContainerStyle={styles.row} tabIndex={0}>
            <Animated.View style={[styles.axis, pinnedStyle]}>
              {hours.map((hour) => (
                <MutedText
                  key={hour}
                  variant="caption"
                  allowFontScaling={false}
                  isCentered
                  style={styles.hour}
                >
                  {formatHour(convertMinutesToTime(hour * 60))}
                </MutedText>
              ))}
            </Animated.View>
            {columns.map((column) => (
              <DayColumn
                key={column.day}
                {...column}
                hours={hours}
                width={getWidth(column)}
                onPressSlot={onPressSlot}
              />
            ))}
          </ScrollView>
        </View>
      </Animated.ScrollView>
      {isOverflowing && (
        <View style={[LAYOUT.row, LAYOUT.center, styles.hint]}>
          <Icon name="swap-horizontal" size="small" />
          <MutedText style={LAYOUT.shrink}>Swipe sideways for the whole week</MutedText>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, margin: SPACING.lg, padding: 0, gap: 0, overflow: 'hidden' },
  hint: { padding: SPACING.sm, borderTopWidth: 1, borderColor: COLORS.border },
  row: { flexDirection: 'row' },
  axis: { width: SIZE.field, backgroundColor: COLORS.surface },
  dayLabel: { paddingVertical: SPACING.sm },
  hour: { height: HOUR_HEIGHT },
});
