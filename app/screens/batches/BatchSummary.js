import { StyleSheet, View } from 'react-native';
import { listInstructorIds } from '@batchslate/functions/domain/schedule';
import { BadgeRow } from '../../components/Badge';
import { getGradientName } from '../../components/Gradient';
import { IconLine } from '../../components/IconLine';
import { Meter } from '../../components/Meter';
import { GRADIENTS } from '../../constants/colors';
import { LAYOUT } from '../../constants/theme';
import { formatSchedule } from '../../utils/formatSchedule';
import { formatNames } from '../../utils/formatText';

export function BatchSummary({ batch, badges, staffById, weekStartsOn }) {
  return (
    <>
      <IconLine icon="time-outline">{formatSchedule(batch, weekStartsOn)}</IconLine>
      <View style={LAYOUT.wrap}>
        <View style={styles.instructors}>
          <IconLine icon="person-outline">
            {formatNames(listInstructorIds(batch), staffById) || 'Not assigned'}
          </IconLine>
        </View>
        <BadgeRow badges={badges} style={LAYOUT.shrink} />
      </View>
      <Meter
        value={batch.enrolledCount}
        total={batch.capacity}
        label={`${batch.enrolledCount} of ${batch.capacity} seats`}
        color={GRADIENTS[getGradientName(batch.id)][0]}
      />
    </>
  );
}

const styles = StyleSheet.create({ instructors: { flexGrow: 1, flexBasis: '55%' } });
