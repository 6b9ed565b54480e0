import { StyleSheet, View } from 'react-native';
import { LAYOUT, SIZE, SPACING } from '../constants/theme';
import { AppText, MutedText } from './AppText';
import { BadgeRow } from './Badge';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Touchable } from './Touchable';

/** `trailing` and `children` sit outside the pressable area, so they may hold their own controls. */
export function ListRow({ title, detail, badges, leading, trailing, onPress, children }) {
  const summary = (
    <>
      {leading}
      <View style={LAYOUT.fill}>
        <AppText variant="strong">{title}</AppText>
        {Boolean(detail) && <MutedText>{detail}</MutedText>}
        {badges && <BadgeRow badges={badges} style={styles.badges} />}
      </View>
      {onPress && !trailing && <Icon name="chevron-forward" size="small" />}
    </>
  );
  if (!trailing && !children) {
    return (
      <Panel onPress={onPress} style={styles.summary}>
        {summary}
      </Panel>
    );
  }

  const SummaryContainer = onPress ? Touchable : View;
  return (
    <Panel>
      <View style={styles.row}>
        <SummaryContainer onPress={onPress} style={[LAYOUT.fill, styles.summary]}>
          {summary}
        </SummaryContainer>
        {trailing}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: SIZE.touchTarget },
  badges: { marginTop: SPACING.xs },
});
