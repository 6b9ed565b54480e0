import { StyleSheet, View } from 'react-native';
import { LAYOUT, SIZE, SPACING } from '../constants/theme';
import { AppText, MutedText } from './AppText';
import { BadgeRow } from './Badge';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Touchable } from './Touchable';

/** `trailing` and `children` sit outside the pressable area, so they may hold their own controls. */
export function ListRow({ title, detail, badges, leading, trailing, onPress, onLongPress, children }) {
  const Main = onPress ? Touchable : View;
  return (
    <Panel>
      <View style={styles.row}>
        <Main {...(onPress && { onPress, onLongPress })} style={[LAYOUT.fill, styles.main]}>
          {leading}
          <View style={LAYOUT.fill}>
            <AppText variant="strong">{title}</AppText>
            {Boolean(detail) && <MutedText>{detail}</MutedText>}
            {badges && <BadgeRow badges={badges} style={styles.badges} />}
          </View>
          {onPress && !trailing && <Icon name="chevron-forward" size="small" />}
        </Main>
        {trailing}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  main: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: SIZE.touchTarget },
  badges: { marginTop: SPACING.xs },
});
