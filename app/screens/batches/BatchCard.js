import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { InverseText } from '../../components/AppText';
import { getGradientName, Gradient } from '../../components/Gradient';
import { Panel } from '../../components/Panel';
import { COLORS } from '../../constants/colors';
import { LAYOUT, RADIUS, SPACING } from '../../constants/theme';
import { BatchSummary } from './BatchSummary';

export const BatchCard = memo(function BatchListCard({
  batch,
  courseTitle,
  listBadges,
  staffById,
  weekStartsOn,
}) {
  const navigation = useNavigation();
  return (
    <Panel onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })} style={styles.card}>
      <Gradient name={getGradientName(batch.id)} style={[LAYOUT.row, styles.section, styles.heading]}>
        <View style={LAYOUT.fill}>
          <InverseText variant="subheading">{batch.name}</InverseText>
          <InverseText variant="detail">{courseTitle}</InverseText>
          {!batch.code && <InverseText variant="detail">Its code comes when it syncs</InverseText>}
        </View>
        {batch.code && (
          <InverseText variant="label" style={styles.code}>
            {batch.code}
          </InverseText>
        )}
      </Gradient>
      <View style={styles.section}>
        <BatchSummary
          batch={batch}
          badges={listBadges(batch)}
          staffById={staffById}
          weekStartsOn={weekStartsOn}
        />
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: SPACING.xs },
  heading: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  code: {
    letterSpacing: 1.5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: COLORS.translucentDark,
  },
});
