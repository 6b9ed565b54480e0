import { StyleSheet, Text } from 'react-native';
import { COLORS } from '../constants/colors';
import { TEXT_STYLES } from '../constants/theme';
import { getColorStyle } from '../utils/colorStyles';

export function AppText({ variant = 'body', color = COLORS.text, isCentered, style, ...props }) {
  return (
    <Text
      {...props}
      style={[TEXT_STYLES[variant], getColorStyle('color', color), isCentered && styles.centered, style]}
    />
  );
}

export function MutedText(props) {
  return <AppText variant="detail" color={COLORS.textMuted} {...props} />;
}

export function InverseText(props) {
  return <AppText color={COLORS.textInverse} {...props} />;
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
