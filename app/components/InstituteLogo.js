import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import markImage from '../../assets/mark.png';
import { COLORS } from '../constants/colors';
import { RADIUS, SIZE } from '../constants/theme';

/** Shows `logoUrl`, or the Batchslate mark without one. */
export function InstituteLogo({ logoUrl }) {
  return (
    <Image
      source={logoUrl ?? markImage}
      accessibilityLabel="Logo"
      contentFit="contain"
      style={[styles.logo, logoUrl && styles.backing]}
    />
  );
}

const styles = StyleSheet.create({
  logo: { width: SIZE.field, height: SIZE.field, borderRadius: RADIUS.field },
  backing: { backgroundColor: COLORS.surface },
});
