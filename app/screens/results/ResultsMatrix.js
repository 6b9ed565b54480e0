import { useNavigation } from '@react-navigation/native';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, MutedText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { VirtualList } from '../../components/VirtualList';
import { Touchable } from '../../components/Touchable';
import { COLORS } from '../../constants/colors';
import { LAYOUT, SIZE, SPACING } from '../../constants/theme';
import { usePinnedColumn } from '../../hooks/usePinnedColumn';
import { formatShortDate } from '../../utils/formatDates';
import { formatPercentage, formatScore } from '../../utils/formatMarks';
import { joinDetails } from '../../utils/formatText';
import { openSheet } from '../evaluations/sheetKeys';

const NAME_WIDTH = SIZE.scoreCell * 2 + SPACING.sm;

/** Each of `students` has `marksBySheetId` and the fields of summarizeStudent. */
export function ResultsMatrix({ sheets, students }) {
  const navigation = useNavigation();
  const { scrollProps, pinnedStyle } = usePinnedColumn();
  const cellWidth = SIZE.scoreCell * useWindowDimensions().fontScale;
  const cellStyle = [LAYOUT.center, styles.cell, { width: cellWidth }];

  function renderStudent({ item: { id, name, average, satCount, testCount, concern, marksBySheetId } }) {
    return (
      <View style={styles.row}>
        <Animated.View style={[styles.nameColumn, pinnedStyle]}>
          <Touchable
            onPress={() => navigation.navigate('StudentDetail', { studentId: id })}
            style={styles.name}
          >
            <AppText variant="label">{name}</AppText>
            <MutedText variant="caption">
              {joinDetails(formatPercentage(average), `sat ${satCount} of ${testCount}`)}
            </MutedText>
            {concern && (
              <AppText variant="tag" color={COLORS.error}>
                {concern}
              </AppText>
            )}
          </Touchable>
        </Animated.View>
        {sheets.map((sheet) => {
          const mark = marksBySheetId.get(sheet.id);
          return (
            <View key={sheet.id} style={cellStyle}>
              <AppText variant="label" color={mark?.status === 'absent' ? COLORS.warning : COLORS.text}>
                {mark ? formatScore(mark) : '–'}
              </AppText>
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <Panel style={styles.panel}>
      <Animated.ScrollView {...scrollProps}>
        <View style={{ width: NAME_WIDTH + sheets.length * cellWidth }}>
          <View style={[styles.row, styles.heading]}>
            <Animated.View style={[styles.nameColumn, styles.heading, styles.name, pinnedStyle]}>
              <AppText variant="label">Student and average</AppText>
            </Animated.View>
            {sheets.map((sheet) => (
              <Touchable key={sheet.id} onPress={() => openSheet(navigation, sheet)} style={cellStyle}>
                <AppText variant="tag" isCentered style={styles.title}>
                  {sheet.title}
                </AppText>
                <MutedText
                  variant="caption"
                  isCentered
                >{`${formatShortDate(sheet.date)}\nof ${sheet.totalMarks}`}</MutedText>
              </Touchable>
            ))}
          </View>
          <VirtualList data={students} renderItem={renderStudent} nestedScrollEnabled />
        </View>
      </Animated.ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, margin: SPACING.lg, padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: COLORS.border },
  nameColumn: {
    width: NAME_WIDTH,
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  heading: { backgroundColor: COLORS.primarySoft },
  name: { minHeight: SIZE.touchTarget, padding: SPACING.sm },
  title: { maxWidth: '100%' },
  cell: { padding: SPACING.xs },
});
