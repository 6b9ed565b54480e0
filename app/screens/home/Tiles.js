import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { countEnrolledStudents } from '@batchslate/functions/domain/rosters';
import { formatNumber } from '@batchslate/functions/domain/text';
import { InverseText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { COLORS } from '../../constants/colors';
import { LAYOUT, RADIUS, SPACING } from '../../constants/theme';
import { useDocuments } from '../../hooks/useDocuments';
import { useCurrentStaff } from '../../hooks/useSession';
import { listModules } from '../../navigation/modules';
import { openModule } from '../../navigation/openModule';

const FOUR_COLUMN_WIDTH = 350;

function Tile({ route, label, icon, gradient, count, columnCount }) {
  return (
    <Touchable
      label={count ? `${label}: ${count}` : label}
      onPress={() => openModule(route)}
      style={[styles.cell, { width: `${Math.floor(10000 / columnCount) / 100}%` }]}
    >
      <Gradient name={gradient} style={[LAYOUT.tightStack, styles.tile]}>
        <Icon name={icon} color={COLORS.textInverse} />
        {count && (
          <InverseText variant={count.length > 5 ? 'title' : 'figure'} numberOfLines={1} adjustsFontSizeToFit>
            {count}
          </InverseText>
        )}
        <InverseText variant="tag" isCentered>
          {label}
        </InverseText>
      </Gradient>
    </Touchable>
  );
}

/** A count that is not fully loaded shows as a dash, never as a smaller number. */
function formatLoadedCount(query, count) {
  return query.status === 'ready' && !query.isPartial ? formatNumber(count) : '–';
}

export function CountTiles() {
  const requests = useDocuments('pendingRequests');
  const batches = useDocuments('batches');
  const rosters = useDocuments('rosters');
  const studentCount = useMemo(() => countEnrolledStudents(rosters.documents), [rosters.documents]);
  const activeBatchCount = batches.documents.filter((batch) => batch.status === 'active').length;
  return (
    <View style={styles.row}>
      <Tile
        columnCount={3}
        route="Requests"
        label="Pending requests"
        icon="person-add"
        gradient="amber"
        count={formatLoadedCount(requests, requests.documents.length)}
      />
      <Tile
        columnCount={3}
        route="Batches"
        label="Active batches"
        icon="albums"
        gradient="cyan"
        count={formatLoadedCount(batches, activeBatchCount)}
      />
      <Tile
        columnCount={3}
        route="Students"
        label="Students"
        icon="people"
        gradient="indigo"
        count={formatLoadedCount(rosters, studentCount)}
      />
    </View>
  );
}

export function ModuleTiles() {
  const { width, fontScale } = useWindowDimensions();
  const modules = listModules(useCurrentStaff()).filter(({ gradient }) => gradient);
  const leavesSingleTile = modules.length % 4 === 1;
  const columnCount = width / fontScale >= FOUR_COLUMN_WIDTH && !leavesSingleTile ? 4 : 3;
  return (
    <View style={[styles.row, styles.grid]}>
      {modules.map((module) => (
        <Tile
          key={module.route}
          {...module}
          label={module.tileLabel ?? module.label}
          columnCount={columnCount}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', margin: -SPACING.xs },
  grid: { flexWrap: 'wrap' },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: COLORS.translucentLight,
  },
});
