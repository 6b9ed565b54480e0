import { StyleSheet, View } from 'react-native';
import { COLORS, GRADIENTS } from '../constants/colors';
import { LAYOUT, RADIUS, SIZE } from '../constants/theme';
import { getColorStyle } from '../utils/colorStyles';
import { getInitials } from '../utils/formatText';
import { InverseText } from './AppText';
import { getGradientName } from './Gradient';
import { Icon } from './Icon';

/** Shows the initials of `name` in a circle, or `icon` in a square, in the colour of `id`. */
export function Avatar({ id, name, icon, style }) {
  const [backgroundColor] = GRADIENTS[getGradientName(id)];
  return (
    <View
      aria-hidden
      style={[
        LAYOUT.center,
        styles.avatar,
        icon && styles.square,
        getColorStyle('backgroundColor', backgroundColor),
        style,
      ]}
    >
      {icon ? (
        <Icon name={icon} color={COLORS.textInverse} />
      ) : (
        <InverseText variant="strong" allowFontScaling={false}>
          {getInitials(name)}
        </InverseText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { width: SIZE.touchTarget, height: SIZE.touchTarget, borderRadius: RADIUS.round },
  square: { borderRadius: RADIUS.field },
});
