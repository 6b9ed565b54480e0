import { useState } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { COLORS } from '../../constants/colors';
import { LAYOUT, SIZE, SPACING, TEXT_STYLES } from '../../constants/theme';
import { formatShortDate } from '../../utils/formatDates';
import { formatPercentage } from '../../utils/formatMarks';

const PLOT_INSETS = { top: SPACING.sm, bottom: SPACING.xl, left: SIZE.addButton, right: SPACING.xl };
const LABEL_PROPS = {
  fill: COLORS.textMuted,
  fontSize: TEXT_STYLES.caption.fontSize,
  fontFamily: Platform.select({ web: 'Roboto, system-ui' }),
};

function describePoint({ sheet, percentage, meanPercentage }) {
  return `${sheet.title}: ${formatPercentage(percentage) ?? 'absent'}, batch mean ${formatPercentage(meanPercentage) ?? 'not loaded'}`;
}

/** `points` come from compareWithBatch, oldest first. An absence has no dot; it is not a zero. */
export function TrendChart({ points }) {
  const [width, setWidth] = useState(SIZE.drawer);
  const percentages = points.flatMap((point) => [point.percentage ?? 100, point.meanPercentage ?? 100]);
  const lowest = Math.min(...percentages) >= 50 ? 50 : 0;
  const stepWidth = (width - PLOT_INSETS.left - PLOT_INSETS.right) / (points.length - 1);
  const labelInterval = Math.max(1, Math.ceil(SIZE.touchTarget / stepWidth));
  const getX = (index) => PLOT_INSETS.left + index * stepWidth;
  const getY = (percentage) => PLOT_INSETS.top + ((100 - percentage) / (100 - lowest)) * SIZE.chart;
  const listCoordinates = (field) =>
    points.flatMap((point, index) => (point[field] === null ? [] : [[getX(index), getY(point[field])]]));
  const height = PLOT_INSETS.top + SIZE.chart + PLOT_INSETS.bottom;

  return (
    <Panel>
      <View style={LAYOUT.wrap}>
        <AppText variant="label" style={LAYOUT.fill}>
          Progress
        </AppText>
        <AppText variant="caption" color={COLORS.primary}>
          ● Student
        </AppText>
        <AppText variant="caption" color={COLORS.cyan}>
          - - Batch mean
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={points.map(describePoint).join('; ')}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={width} height={height}>
          {[lowest, (lowest + 100) / 2, 100].map((percentage) => (
            <G key={percentage}>
              <Text {...LABEL_PROPS} x={0} y={getY(percentage) + SPACING.xs}>
                {formatPercentage(percentage)}
              </Text>
              <Line
                x1={SIZE.touchTarget}
                x2={width}
                y1={getY(percentage)}
                y2={getY(percentage)}
                stroke={COLORS.border}
              />
            </G>
          ))}
          <Polyline
            points={listCoordinates('meanPercentage').join(' ')}
            fill="none"
            stroke={COLORS.cyan}
            strokeWidth={2}
            strokeDasharray="4 4"
          />
          <Polyline
            points={listCoordinates('percentage').join(' ')}
            fill="none"
            stroke={COLORS.primary}
            strokeWidth={3}
          />
          {listCoordinates('percentage').map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={5} fill={COLORS.primary} />
          ))}
          {points.map(
            ({ sheet }, index) =>
              index % labelInterval === 0 && (
                <Text
                  key={sheet.id}
                  {...LABEL_PROPS}
                  x={getX(index)}
                  y={height - SPACING.xs}
                  textAnchor="middle"
                >
                  {formatShortDate(sheet.date)}
                </Text>
              ),
          )}
        </Svg>
      </View>
    </Panel>
  );
}
