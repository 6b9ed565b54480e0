import { StyleSheet } from 'react-native';
import { COLORS, TONES } from '../constants/colors';
import { LAYOUT, RADIUS, SIZE } from '../constants/theme';
import { getColorStyle } from '../utils/colorStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { color: COLORS.textMuted },
  soft: TONES.info,
  translucent: { color: COLORS.textInverse, backgroundColor: COLORS.translucentLight },
};

export function IconButton({ icon, variant = 'plain', ...props }) {
  const { color, backgroundColor } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      style={[
        LAYOUT.center,
        styles.button,
        backgroundColor && getColorStyle('backgroundColor', backgroundColor),
        props.disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE.touchTarget, height: SIZE.touchTarget, borderRadius: RADIUS.round },
  disabled: { opacity: 0.35 },
});
